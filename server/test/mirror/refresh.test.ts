import { FEED_FAULTS, OVERPASS_FAULTS } from '@changing-table/dev/osm/known-faults';
import { startStandIn } from '@changing-table/dev/osm/stand-in';
import { describe, expect, onTestFinished, test } from 'vitest';
import { refresh as refreshWith } from '../../src/mirror/refresh.ts';
import { around, HOUR, oldTables, SPOT, TABLE, useMirrors } from '../support/a-mirror.ts';

const aMirror = useMirrors();
const queries = (requests) => requests.flatMap(({ body }) => body?.data ?? []);
const UNHARMED = { rewrite: (body) => body };

test('the first load takes every kind of table in one query, and needs no feed', async () => {
  const { history, requests, refresh, read, served, truth } = await aMirror({ loaded: false });
  history.addNode(SPOT, { changing_table: 'no' });
  history.addWay(around(SPOT), { changing_table: 'limited' });
  history.addRelation([{ type: 'way', ref: 1, role: 'outer' }], { changing_table: 'room' });
  history.addRelation([{ type: 'relation', ref: 1, role: '' }], TABLE);
  expect(await read()).toBeNull();

  await refresh();
  const { refs, rows } = await read();
  expect(refs).toEqual(['node/1', 'node/2', 'node/3', 'relation/1', 'way/1']);
  expect(await served()).toEqual(truth());
  expect(rows.filter(({ storedAt }) => storedAt)).toEqual([]);
  expect(requests).toHaveLength(1);
});

test('a later refresh fetches and marks only what differs', async () => {
  const { history, requests, refresh, pass, read, served, truth } = await aMirror({
    elements: oldTables(100),
  });
  const before = await read();
  history.retag('node/7', { fee: 'yes' });
  history.retag('node/8', { changing_table: 'no' });
  history.remove('node/9');
  history.addNode(SPOT, TABLE);
  pass(2 * HOUR);

  expect(await refresh()).toMatchObject({ tables: 99, changed: 4 });
  expect((await read(before)).refs).toEqual(['node/101', 'node/7', 'node/8', 'node/9']);
  expect(await served()).toEqual(truth());
  expect(queries(requests).slice(1)).toEqual([
    expect.stringContaining('out:csv'),
    expect.stringContaining('(node(id:7,101,1,8,9);)'),
  ]);
  expect(await refresh()).toMatchObject({ changed: 0 });
});

test('a way whose nodes have moved is moved, but not back by a lagging snapshot', async () => {
  const { history, faults, follow, place, refresh, pass, served } = await aMirror();
  const way = history.addWay([SPOT]);
  await follow();
  history.retag(way, TABLE);
  await follow();
  pass(2 * HOUR);
  history.move('node/4', { lat: 1, lon: 1 });
  await place();

  faults.lagMs.overpass = HOUR;
  await refresh();
  expect((await served())[way]).toMatchObject({ lat: 1, lon: 1 });

  faults.clear();
  history.move('node/4', { lat: 2, lon: 2 });
  await refresh();
  expect((await served())[way]).toMatchObject({ lat: 2, lon: 2, version: 2 });
});

test('a snapshot that has lost the centres of its ways hides none of them', async () => {
  const { history, faults, follow, refresh, served } = await aMirror();
  const way = history.addWay(around(SPOT), TABLE);
  await follow();
  const rewrite = (body) =>
    String(body).replace('52.5000000\t13.4000000', '\t').replace('"center"', '"lost"');
  faults.inject(/interpreter/, { rewrite }, 2);
  await refresh();
  expect((await served())[way]).toMatchObject(SPOT);
});

test('a snapshot behind the feed rolls back no edit, deletion or new table', async () => {
  const { history, faults, follow, refresh, pass, served, truth } = await aMirror();
  pass(5 * HOUR);
  history.retag('node/1', { 'changing_table:location': 'female_toilet' });
  history.remove('node/2');
  history.addNode(SPOT, TABLE);
  await follow();

  faults.lagMs.overpass = 3 * HOUR;
  expect(await refresh()).toMatchObject({ changed: 0 });
  expect(await served()).toEqual(truth());
});

test("a table made shortly before a snapshot's date may be missing from it, and stays", async () => {
  const { history, faults, follow, refresh, pass, served } = await aMirror();
  pass(HOUR);
  const added = history.addNode(SPOT, TABLE);
  await follow();
  pass(HOUR / 4);

  faults.lagMs.overpass = HOUR / 2;
  const [real, claimed] = [history.view(HOUR / 2).timestamp, history.view().timestamp];
  faults.inject(/interpreter/, { rewrite: (body) => String(body).replace(real, claimed) }, 2);
  await refresh();
  expect(await served()).toHaveProperty(added);
});

test('what a lagging first load missed comes from the feed', async () => {
  const { history, feed, faults, follow, refresh, pass, served, truth } = await aMirror({
    loaded: false,
  });
  for (let count = 0; count < 30; count++) {
    history.addNode(SPOT, TABLE);
    feed.publish();
    pass(HOUR / 6);
  }
  feed.repeat(history.versions('node/1')[0]);
  faults.lagMs.overpass = 2 * HOUR;
  await refresh();
  await follow();
  expect(await served()).toEqual(truth());
});

test('a refresh carries the follower over a hole in the feed', async () => {
  const { history, feed, faults, follow, refresh, pass, served, truth } = await aMirror();
  history.remove('node/1');
  const hole = new RegExp(`${String(feed.publish()).slice(-3)}\\.`);
  faults.inject(hole, FEED_FAULTS['a missing diff'][1], Infinity);
  for (let count = 0; count < 4; count++) {
    pass(HOUR);
    history.addNode(SPOT, TABLE);
    feed.publish();
  }
  await expect(follow()).rejects.toThrow('HTTP 404');

  await refresh();
  history.remove('node/2');
  await follow();
  expect(await served()).toEqual(truth());
});

test('a manifest that is older than the reply after it makes the follower skip nothing', async () => {
  const { history, feed, faults, follow, refresh, pass, served, truth } = await aMirror();
  let body;
  faults.inject(/interpreter/, { rewrite: (manifest) => (body = manifest) });
  await refresh();
  history.remove('node/2');
  for (let count = 0; count < 4; count++) {
    feed.publish();
    pass(HOUR);
  }

  faults.inject(/interpreter/, { status: 200, body });
  await refresh();
  await follow();
  expect(await served()).toEqual(truth());
});

test('a table that one snapshot lacked in error comes back with the next', async () => {
  const { mirror, history, follow, refresh, pass, served, truth } = await aMirror();
  const damaged = await startStandIn({ elements: oldTables(2), now: history.now });
  onTestFinished(damaged.stop);
  const overpassUrls = [damaged.env.OVERPASS_URL];
  pass(HOUR);
  await refreshWith({ ...mirror, settings: { ...mirror.settings, overpassUrls } });
  await follow();
  expect(await served()).not.toHaveProperty('node/3');

  pass(HOUR);
  await refresh();
  expect(await served()).toEqual(truth());
});

test('the next server is tried when one fails', async () => {
  const { mirror, url, served, truth } = await aMirror({ loaded: false });
  mirror.settings.overpassUrls.unshift(`${url}/nothing/here`);
  await refreshWith(mirror);
  expect(await served()).toEqual(truth());
});

describe('nothing changes', () => {
  describe.each(Object.entries(OVERPASS_FAULTS))('after %s', (_, fault) => {
    test.each([
      ['the first load', false, 0],
      ['the manifest', true, 0],
      ['the query by id', true, 1],
    ])('in %s', async (_, loaded, goodReplies) => {
      const { history, faults, refresh, dump } = await aMirror({ loaded });
      const before = await dump();
      history.addNode(SPOT, TABLE);
      faults.inject(/interpreter/, UNHARMED, goodReplies);
      faults.inject(...fault);
      await expect(refresh()).rejects.toThrow(/HTTP \d+|cut short|error page|connection/);
      expect(await dump()).toEqual(before);
    });
  });

  test.each([
    ['is over a day old', 30 * HOUR, 'over a day ago'],
    ['is older than the last one', HOUR, 'before that of the last refresh'],
    ['is from the future', -30 * HOUR, 'lies in the future'],
  ])('if a snapshot %s', async (_, lagMs, reason) => {
    const { faults, refresh, dump } = await aMirror();
    const before = await dump();
    faults.lagMs.overpass = lagMs;
    await expect(refresh({ force: true })).rejects.toThrow(reason);
    expect(await dump()).toEqual(before);
  });

  test.each([true, false])('if a snapshot is empty (loaded before: %s)', async (loaded) => {
    const { history, refresh, dump } = await aMirror({ elements: oldTables(1), loaded });
    const before = await dump();
    history.remove('node/1');
    await expect(refresh({ force: true })).rejects.toThrow('It holds no changing tables');
    expect(await dump()).toEqual(before);
  });

  test.each([
    ['does not match its count', 3, 'The reply counts 3 but holds 2'],
    ['leaves out a table that is still there', 2, 'Its two replies disagree about node/3'],
  ])('if a manifest %s', async (_, count, reason) => {
    const { faults, refresh, dump } = await aMirror();
    const before = await dump();
    faults.inject(/interpreter/, {
      rewrite: (body) => String(body).replace(/node\t3[^]*/, `count\t0\t\t\t\t${count}\n`),
    });
    await expect(refresh()).rejects.toThrow(reason);
    expect(await dump()).toEqual(before);
  });

  test('if too many tables would vanish, until the operator insists', async () => {
    const { history, refresh, dump, served, truth } = await aMirror({ elements: oldTables(200) });
    const before = await dump();
    for (let id = 1; id <= 51; id++) history.remove(`node/${id}`);
    await expect(refresh()).rejects.toThrow('It lacks 51 of the 200 stored tables');
    expect(await dump()).toEqual(before);

    await refresh({ force: true });
    expect(await served()).toEqual(truth());
  });
});
