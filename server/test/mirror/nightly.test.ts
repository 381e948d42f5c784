import { OVERPASS_FAULTS } from '@changing-table/dev/osm/known-faults';
import { expect, onTestFinished, test, vi } from 'vitest';
import { refreshIfDue } from '../../src/mirror/nightly.ts';
import { HOUR, useMirrors } from '../support/a-mirror.ts';
import { eventually } from '../support/a-server.ts';
import { spawnCommand } from '../support/spawn-command.ts';

const aMirror = useMirrors();

/** Its first pause is an hour, which no test outlasts. */
async function anEmptyMirror() {
  const made = await aMirror({ loaded: false });
  made.mirror.settings.pollSeconds = 1800;
  return {
    ...made,
    hoursToWait: () => refreshIfDue(made.mirror).catch(({ pauseMs }) => Math.round(pauseMs / HOUR)),
    waitADay: () =>
      made.mirror.pool.query(`UPDATE overpass_pauses SET since = since - interval '24 hours'`),
  };
}

test.each([
  ['2026-03-01T12:00:00Z', '2026-03-02T02:42:00Z', false],
  ['2026-03-01T12:00:00Z', '2026-03-02T02:43:00Z', true],
  ['2026-03-02T02:43:00.5Z', '2026-03-02T23:59:00Z', false],
  ['2026-02-20T02:44:00Z', '2026-03-02T15:00:00Z', true],
])('after a refresh at %s, one is due at %s: %s', async (last, now, isDue) => {
  vi.setSystemTime(now);
  onTestFinished(() => void vi.useRealTimers());
  const { mirror, requests } = await aMirror();
  await mirror.pool.query('UPDATE mirror SET refreshed_at = $1', [last]);
  await refreshIfDue(mirror);
  expect(requests.length > 1).toBe(isDue);
});

test('pauses double up to four hours, and start afresh after a refresh', async () => {
  const { mirror, faults, refresh, hoursToWait, waitADay } = await anEmptyMirror();
  faults.inject(...OVERPASS_FAULTS['status 504'], 4);
  for (const hours of [1, 2, 4, 4]) {
    await waitADay();
    expect(await hoursToWait()).toBe(hours);
  }

  await refresh();
  await mirror.pool.query(`UPDATE mirror SET refreshed_at = now() - interval '2 days'`);
  faults.inject(...OVERPASS_FAULTS['status 504']);
  expect(await hoursToWait()).toBe(1);
});

test.each([
  [{ status: 400 }, 24],
  [{ status: 429, headers: { 'retry-after': '21600' } }, 6],
])('after %j Overpass is left alone for %i hours', async (fault, hours) => {
  const { mirror, faults, requests, hoursToWait } = await anEmptyMirror();
  faults.inject(/interpreter/, fault);
  expect(await hoursToWait()).toBe(hours);
  await expect(refreshIfDue(mirror)).rejects.toThrow(`HTTP ${fault.status}`);
  expect(requests).toHaveLength(1);
});

test('a newly added Overpass server is asked at once', async () => {
  const { mirror, env, faults, requests, hoursToWait, served, truth } = await anEmptyMirror();
  faults.inject(...OVERPASS_FAULTS['status 400']);
  await hoursToWait();
  mirror.settings.overpassUrls.push(`${env.OVERPASS_URL}?other`);
  await refreshIfDue(mirror);
  expect(requests.map(({ url }) => url)).toEqual(['/api/interpreter', '/api/interpreter?other']);
  expect(await served()).toEqual(truth());
});

test('a server that is killed while it asks Overpass does not ask again when it starts', async () => {
  const { env, faults, requests } = await anEmptyMirror();
  const start = () => spawnCommand('start', { ...env, POLL_SECONDS: '1800' });
  faults.inject(/interpreter/, { hang: 'before' });
  const first = start();
  await eventually(() => requests).toHaveLength(1);
  first.child.kill('SIGKILL');
  await first.ended;

  const { printed } = start();
  await eventually(() => printed.stdout).toContain('The last try was broken off.');
  expect(requests).toHaveLength(1);
});
