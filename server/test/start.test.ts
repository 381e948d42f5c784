import { expect, test } from 'vitest';
import { oldTables } from './support/a-mirror.ts';
import { aWorld, clientOf, eventually } from './support/a-server.ts';
import { spawnCommand } from './support/spawn-command.ts';

test('the start command serves tables, logs no box, and ends cleanly on SIGTERM', async () => {
  const { env } = await aWorld(oldTables(3));
  const { child, printed, ended } = spawnCommand('start', { ...env, LOG_LEVEL: 'info' });
  await eventually(() => printed.stdout).toContain('Listening');
  const server = clientOf(/"url":"(.*?)"/.exec(printed.stdout)![1]);
  await server.loaded();

  expect(await server.tables('47.98765,10,49,12')).toHaveLength(3);
  child.kill('SIGTERM');

  expect((await ended).code).toBe(0);
  expect(printed.stdout).toContain('"route":"/tables","status":200');
  expect(printed.stdout).not.toContain('47.98765');
});

test('a port in use ends the start command with one line', async () => {
  const { env, standIn } = await aWorld(oldTables(3));
  const { printed, ended } = spawnCommand('start', { ...env, PORT: new URL(standIn.url).port });

  expect((await ended).code).toBe(1);
  expect(printed.stderr).toMatch(/^.*address already in use.*\n$/);
  expect(standIn.requests).toEqual([]);
});
