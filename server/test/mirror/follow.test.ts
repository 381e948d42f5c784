import { FEED_FAULTS } from '@changing-table/dev/osm/known-faults';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { HOUR, SPOT, TABLE, useMirrors } from '../support/a-mirror.ts';
import { eventually } from '../support/a-server.ts';

const aMirror = useMirrors();

test('new tables, changed tags, moves, removed tags and deletions all arrive', async () => {
  const { history, follow, served } = await aMirror();
  const added = history.addNode(SPOT, { ...TABLE, name: `Zoë's <"Café"> & 🍼\n'); --` });
  history.retag('node/1', { 'changing_table:location': 'male_toilet' });
  history.move('node/1', SPOT);
  history.retag('node/2', { changing_table: null });
  history.remove('node/3');
  await follow();

  const tables = await served();
  expect(Object.keys(tables).sort()).toEqual(['node/1', added]);
  expect(tables[added].tags.name).toBe(`Zoë's <"Café"> & 🍼\n'); --`);
  expect(tables['node/1']).toMatchObject({
    ...SPOT,
    version: 3,
    tags: { 'changing_table:location': 'male_toilet' },
  });
});

test('a deletion needs no coordinates, and can be undone', async () => {
  const { history, faults, follow, served } = await aMirror();
  faults.deletesKeepPosition = false;
  history.remove('node/1');
  await follow();
  expect(await served()).not.toHaveProperty('node/1');

  history.restore('node/1');
  await follow();
  expect((await served())['node/1']).toMatchObject({ version: 3, lat: 48, lon: 11 });
});

test('only what changes for a user is marked', async () => {
  const { history, follow, read } = await aMirror();
  history.retag('node/1', { changing_table: 'no' });
  await follow();
  const before = await read();

  history.retag('node/1', { name: 'Still no table' });
  history.addNode(SPOT, { amenity: 'bench' });
  history.remove(history.addNode(SPOT, TABLE));
  history.retag('node/2', { fee: 'no' });
  await follow();
  expect((await read(before)).refs).toEqual(['node/2']);
});

test('a way and a node with one id are two objects, and ids may pass 32 bits', async () => {
  const { history, follow, served } = await aMirror();
  history.commit([
    { type: 'way', id: 1, nodes: [], tags: {} },
    { type: 'way', id: 1, nodes: [], tags: {}, visible: false },
    { type: 'node', id: 2 ** 40, ...SPOT, tags: TABLE },
  ]);
  await follow();
  expect(await served()).toMatchObject({ 'node/1': { version: 1 }, [`node/${2 ** 40}`]: SPOT });
});

test('a repeated old version, with its backward timestamp, turns nothing back', async () => {
  const { history, feed, follow, read } = await aMirror();
  history.remove('node/1');
  await follow();
  const before = await read();

  feed.repeat(history.versions('node/1')[0]);
  await follow();
  expect(await read(before)).toMatchObject({ refs: [], asOf: before.asOf });
});

test.each(Object.entries(FEED_FAULTS))(
  '%s changes nothing and is not skipped',
  async (_, fault) => {
    const { history, feed, faults, follow, dump, served, truth } = await aMirror();
    await follow();
    const before = await dump();
    history.remove('node/1');
    feed.publish();
    history.addNode(SPOT, TABLE);

    faults.inject(...fault);
    await expect(follow()).rejects.toThrow(/^Diff \d+: .|state file/);
    expect(await dump()).toEqual(before);
    await follow();
    expect(await served()).toEqual(truth());
  },
);

test('a diff of 60,000 objects applies whole or not at all', async () => {
  const { history, faults, follow, dump, served, truth } = await aMirror();
  await follow();
  const before = await dump();
  history.remove('node/1');
  for (let count = 0; count < 60_000; count++) history.addNode(SPOT, count % 5000 ? {} : TABLE);

  faults.inject(...FEED_FAULTS['a gzip file without its checksum']);
  await expect(follow()).rejects.toThrow('cut short');
  expect(await dump()).toEqual(before);
  await follow();
  expect(await served()).toEqual(truth());
});

test('a diff that arrives already inflated is read all the same', async () => {
  const { history, faults, follow, served } = await aMirror();
  faults.inject(/osc\.gz/, { rewrite: gunzipSync }, Infinity);
  history.remove('node/1');
  await follow();
  expect(Object.keys(await served())).toHaveLength(2);
});

test('a diff is not read before the head announces it', async () => {
  const { history, feed, faults, follow, served } = await aMirror();
  await follow();
  const body = `sequenceNumber=${feed.head()}\ntimestamp=2026-01-01T00\\:00\\:00Z\n`;
  history.remove('node/1');
  feed.publish();
  faults.inject(/minute\/state\.txt/, { status: 200, body });
  await follow();
  expect(await served()).toHaveProperty('node/1');
});

test('the as-of time follows the feed, and stands still while it is stalled', async () => {
  const { history, faults, follow, pass, read } = await aMirror();
  const time = pass(HOUR);
  history.addNode(SPOT, { amenity: 'bench' });
  await follow();
  expect((await read()).asOf).toEqual(new Date(time));

  faults.lagMs.feed = Infinity;
  pass(HOUR);
  history.remove('node/1');
  await follow();
  expect((await read()).asOf).toEqual(new Date(time));
});

test('no change is stored before an as-of time that lacked it, whatever the clocks do', async () => {
  const { history, mirror, follow, pass, read } = await aMirror();
  // The database's clock is set back by two days, and the feed's runs a week ahead.
  await mirror.pool.query(`UPDATE mirror SET written_at = now() + '2 days'`);
  pass(7 * 24 * HOUR);
  await follow();
  const before = await read();

  history.remove('node/1');
  await follow();
  const [removal] = (await read(before)).rows;
  expect(removal.storedAt.getTime()).toBeGreaterThanOrEqual(before.asOf.getTime());
});

test('a diff that a refresh overtakes is read again, for the tables that the refresh brought', async () => {
  const { history, faults, mirror, follow, refresh, pass, served, truth, waitingWriters } =
    await aMirror();
  // A table that the feed never mentioned, until its removal.
  const unheardOf = history.addNode(SPOT, TABLE);
  history.edits.pop();
  await follow();
  pass(HOUR);
  history.remove(unheardOf);
  faults.lagMs.overpass = HOUR / 2;

  const obstacle = await mirror.pool.connect();
  await obstacle.query('BEGIN; SELECT FROM mirror FOR UPDATE');
  const refreshing = refresh();
  await eventually(waitingWriters).toBe(1);
  const following = follow();
  await eventually(waitingWriters).toBe(2);
  obstacle.release(true);
  await Promise.all([refreshing, following]);
  expect(await served()).toEqual(truth());
});
