import { toOsmChange, toOsmFile } from '@changing-table/dev/osm/xml';
import { basename, dirname } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { aFile } from '../support/a-file.ts';
import { around, HOUR, oldTables, SPOT, TABLE, useMirrors } from '../support/a-mirror.ts';
import { aWorld, eventually } from '../support/a-server.ts';
import { spawnCommand } from '../support/spawn-command.ts';

const aMirror = useMirrors();

const aMapFile = (contents, name = 'all tables.osm') => aFile(name, contents);

test('beside a running server it refuses a great loss, and takes it with --force', async () => {
  const { standIn, env, startLoaded } = await aWorld(oldTables(100));
  const server = await startLoaded();
  standIn.faults.lagMs.feed = Infinity;
  for (let id = 1; id <= 60; id++) standIn.history.remove(`node/${id}`);

  expect(await spawnCommand('refresh', env).ended).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(/^Took nothing from .*lacks 60 of the 100 .*--force\.\n$/),
  });
  expect(await spawnCommand('refresh', env, ['--force']).ended).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('Tables: 40. Changed: 60.'),
  });
  await eventually(server.tables).toHaveLength(40);
});

test('a first load from a week-old file catches up from the feed, without Overpass', async () => {
  const { env, history, feed, requests, pass, follow, served, truth } = await aMirror({
    loaded: false,
    hoursAgo: 8 * 24,
  });
  history.addWay(around(SPOT), TABLE);
  history.addRelation([{ type: 'way', ref: 1, role: 'outer' }], TABLE);
  history.addNode(SPOT, { changing_table: 'no' });
  const file = await aMapFile(gzipSync(toOsmFile(history.view().all())), 'tables.osm.gz');
  for (let day = 0; day < 7; day++) {
    history.addNode(SPOT, TABLE);
    feed.publish();
    pass(24 * HOUR);
  }
  history.remove('node/1');

  const calledFrom = { ...env, INIT_CWD: dirname(file) };
  const { stdout } = await spawnCommand('refresh', calledFrom, ['--file', basename(file)]).ended;
  expect(stdout).toContain('Tables: 5. Changed: 5.');
  await follow();
  expect(await served()).toEqual(truth());
  expect(requests.filter(({ url }) => url.startsWith('/api'))).toEqual([]);
});

test('a file that was saved on Windows gives the same tables', async () => {
  const { history, refresh, served, truth } = await aMirror({ loaded: false });
  const file = await aMapFile(`\uFEFF${toOsmFile(history.view().all()).replaceAll('\n', '\r\n')}`);
  await refresh({ file });
  expect(await served()).toEqual(truth());
});

test('an Overpass reply that was saved elsewhere gives the same tables', async () => {
  const { history, refresh, served, truth } = await aMirror({ loaded: false });
  const reply = {
    osm3s: { timestamp_osm_base: history.view().timestamp },
    elements: [...oldTables(3), { type: 'count', id: 0, tags: { total: '3' } }],
  };
  await refresh({ file: await aMapFile(`\uFEFF${JSON.stringify(reply)}`, 'export.JSON') });
  expect(await served()).toEqual(truth());
});

test('of a file with every version of each object, only the last counts', async () => {
  const { history, refresh, served, truth } = await aMirror({ elements: [], loaded: false });
  history.remove(history.addNode(SPOT, TABLE));
  history.retag(history.addNode(SPOT, TABLE), { changing_table: 'no' });
  history.retag(history.addNode(SPOT, TABLE), { fee: 'no' });
  await refresh({ file: await aMapFile(toOsmFile(history.edits)) });
  expect(await served()).toEqual(truth());
});

test.each([
  ['is cut short', (xml) => aMapFile(xml.slice(0, -20)), 'It is cut short or not XML'],
  ['is empty', () => aMapFile(''), 'It is cut short or not XML'],
  ['is a diff', () => aMapFile(toOsmChange([])), 'It begins with <osmChange>, not <osm>'],
  ['is PBF', () => aMapFile('', 'planet.osm.pbf'), 'osmium tags-filter'],
  ['has no versions', (xml) => aMapFile(xml.replaceAll(' version="1"', '')), 'no valid version'],
  ['has no tables', (xml) => aMapFile(xml.replaceAll('yes', 'no')), 'It holds no changing tables'],
  ['is not there', async () => `${await aMapFile('')}.gone`, 'no such file'],
])('a file that %s is refused', async (_, write, reason) => {
  const { history, refresh, read } = await aMirror({ loaded: false });
  const file = await write(toOsmFile(history.view().all()));
  await expect(refresh({ file })).rejects.toThrow(reason);
  expect(await read()).toBeNull();
});
