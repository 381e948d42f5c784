import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { oldTables } from './support/a-mirror.ts';
import { aWorld, clientOf, eventually } from './support/a-server.ts';

const START = fileURLToPath(new URL('../src/commands/start.ts', import.meta.url));

function run(env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', START], {
    env: { ...process.env, ...env },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const output = { out: '', errors: '' };
  child.stdout.on('data', (text) => (output.out += text));
  child.stderr.on('data', (text) => (output.errors += text));
  return { child, output, exitCode: once(child, 'close').then(([code]) => code) };
}

test('the start command serves tables, logs no box, and ends cleanly on SIGTERM', async () => {
  const { env } = await aWorld(oldTables(3));
  const { child, output, exitCode } = run({ ...env, LOG_LEVEL: 'info' });
  await eventually(() => output.out).toContain('Listening');
  const server = clientOf(/"url":"(.*?)"/.exec(output.out)![1]);
  await server.loaded();

  expect(await server.tables('47.98765,10,49,12')).toHaveLength(3);
  child.kill('SIGTERM');

  expect(await exitCode).toBe(0);
  expect(output.out).toContain('"route":"/tables","status":200');
  expect(output.out).not.toContain('47.98765');
});

test('a port in use ends the start command with one line', async () => {
  const { env, standIn } = await aWorld(oldTables(3));
  const { output, exitCode } = run({ ...env, PORT: new URL(standIn.url).port });

  expect(await exitCode).toBe(1);
  expect(output.errors).toMatch(/^.*address already in use.*\n$/);
  expect(standIn.requests).toEqual([]);
});
