import { OVERPASS_FAULTS } from '@changing-table/dev/osm/known-faults';
import { expect, onTestFinished, test } from 'vitest';
import { startMirror } from '../../src/mirror/start-mirror.ts';
import { SPOT, TABLE, useMirrors } from '../support/a-mirror.ts';
import { clientOf, eventually } from '../support/a-server.ts';
import { spawnCommand } from '../support/spawn-command.ts';

const aMirror = useMirrors();
const MIRRORS = 'This process now mirrors OpenStreetMap';

function start(mirror) {
  const running = startMirror(mirror);
  onTestFinished(running.stop);
  return running;
}

test('a first load that fails is tried again, and the log says why', async () => {
  const { mirror, faults, logged, served, truth } = await aMirror({ loaded: false });
  faults.inject(...OVERPASS_FAULTS['a timeout remark'], 2);
  start(mirror);
  await eventually(served).toEqual(truth());
  const failures = logged.filter(({ msg }) => msg === 'Cannot refresh the tables');
  expect(failures).toHaveLength(2);
  expect(failures[0].reason).toContain('Query timed out');
});

test('edits keep arriving while Overpass is silent, and a stop does not wait for it', async () => {
  const { mirror, history, faults, requests, served, truth } = await aMirror();
  await mirror.pool.query(`UPDATE mirror SET refreshed_at = now() - interval '2 days'`);
  faults.inject(/interpreter/, { hang: 'before' });
  const running = start(mirror);
  await eventually(() => requests.filter(({ method }) => method === 'POST')).toHaveLength(2);
  history.addNode(SPOT, TABLE);
  await eventually(served).toEqual(truth());
  await running.stop();
});

test('the mirror carries on after all its database connections are cut', async () => {
  const { mirror, history, logged, served, truth } = await aMirror();
  const turns = () => logged.filter(({ msg }) => msg === MIRRORS);
  start(mirror);
  await eventually(turns).toHaveLength(1);
  await mirror.pool.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()`);

  await eventually(turns).toHaveLength(2);
  history.remove('node/1');
  await eventually(served).toEqual(truth());
});

test('a restored database starts a new epoch', async () => {
  const { mirror, read } = await aMirror();
  const before = await read();
  await mirror.pool.query(`ALTER TABLE mirror RENAME TO dumped;
    CREATE TABLE mirror (LIKE dumped INCLUDING ALL);
    INSERT INTO mirror TABLE dumped; DROP TABLE dumped`);
  const after = await read(before);
  expect(after.epoch).not.toBe(before.epoch);
  expect(after).toMatchObject({ whole: true, refs: before.refs });
});

test('of two servers one mirrors, and the other takes over when it is killed in mid-diff', async () => {
  const { env, mirror, history, faults, requests, served, truth, waitingWriters } = await aMirror();
  async function spawnServer() {
    const { child, printed, ended } = spawnCommand('start', env);
    const url = () => /"url":"([^"]+)"/.exec(printed.stdout)?.[1];
    await eventually(url).toBeDefined();
    const versions = async () =>
      (await clientOf(url()).tables()).map(({ osmId, version }) => `${osmId}v${version}`);
    return { child, ended, versions, mirrors: () => printed.stdout.includes(MIRRORS) };
  }

  const first = await spawnServer();
  await eventually(first.mirrors).toBe(true);
  const second = await spawnServer();
  history.retag('node/1', { fee: 'no' });
  await eventually(first.versions).toEqual(['1v2', '2v1', '3v1']);
  await eventually(second.versions).toEqual(['1v2', '2v1', '3v1']);
  expect(second.mirrors()).toBe(false);

  // The first process gets half of a diff into the database, and then waits for this row.
  const obstacle = await mirror.pool.connect();
  await obstacle.query(`BEGIN; SELECT FROM osm_objects WHERE ref = 'node/3' FOR UPDATE`);
  history.remove('node/2');
  history.retag('node/3', { fee: 'no' });
  history.addNode(SPOT, TABLE);
  await eventually(waitingWriters).toBe(1);
  first.child.kill('SIGKILL');
  await first.ended;
  expect(await second.versions()).toEqual(['1v2', '2v1', '3v1']);
  obstacle.release(true);
  await eventually(second.versions).toEqual(['1v2', '3v2', '4v1']);
  expect(second.mirrors()).toBe(true);

  // The second is killed in turn, with half of a diff downloaded.
  const third = await spawnServer();
  faults.inject(/osc\.gz/, { hang: 'mid-body' });
  requests.length = 0;
  history.remove('node/3');
  await eventually(() => requests.at(-1)?.url).toMatch(/^\/planet.*osc\.gz$/);
  second.child.kill('SIGKILL');
  await eventually(third.versions).toEqual(['1v2', '4v1']);
  expect(await served()).toEqual(truth());
}, 180_000);
