import { API_FAULTS } from '@changing-table/dev/osm/known-faults';
import { expect, test } from 'vitest';
import { createPlacer } from '../../src/mirror/placer.ts';
import { around, HOUR, SPOT, TABLE, useMirrors } from '../support/a-mirror.ts';

const aMirror = useMirrors();
const ELSEWHERE = { lat: 40, lon: -3 };
const apiCalls = (requests) => requests.filter(({ url }) => url.startsWith('/api/0.6')).length;

/** A building that was mapped first and got its table later, so that its diff has no nodes. */
async function withUnplacedWay() {
  const mirror = await aMirror();
  const way = mirror.history.addWay(around(SPOT), { building: 'yes' });
  mirror.feed.publish();
  mirror.pass(HOUR);
  mirror.history.retag(way, TABLE);
  await mirror.follow();
  return { ...mirror, way };
}

test('a way that comes with its nodes is placed without the editing API', async () => {
  const { history, requests, follow, place, served } = await aMirror();
  const way = history.addWay([...around(SPOT), { lat: 52.5009, lon: 13.4009 }], TABLE);
  await follow();
  await place();
  expect((await served())[way]).toMatchObject(SPOT);
  expect(apiCalls(requests)).toBe(0);
});

test('a building on the date line is placed there', async () => {
  const { history, follow, served } = await aMirror();
  const corners = [179.999, -179.997].map((lon) => ({ lat: -16.8, lon }));
  const way = history.addWay(corners, TABLE);
  await follow();
  expect((await served())[way]).toMatchObject({ lat: -16.8, lon: -179.999 });
});

test('a way without its nodes is hidden until one call has placed it', async () => {
  const { way, history, requests, follow, place, served } = await withUnplacedWay();
  expect(await served()).not.toHaveProperty(way);
  await place();
  history.retag(way, { fee: 'no' });
  await follow();
  await place();
  expect((await served())[way]).toMatchObject({ ...SPOT, version: 3 });
  expect(apiCalls(requests)).toBe(1);
});

test('a redrawn way has its new tags at once, and its old position until it is placed', async () => {
  const { way, history, follow, place, served } = await withUnplacedWay();
  await place();
  history.commit([{ type: 'way', id: 1, nodes: [1], tags: { ...TABLE, fee: 'no' } }]);
  await follow();
  expect((await served())[way]).toMatchObject({ ...SPOT, tags: { fee: 'no' } });
  await place();
  expect((await served())[way]).toMatchObject({ lat: 48, lon: 11 });
});

test('a relation is placed by its members, and one of relations alone stays hidden', async () => {
  const { history, requests, follow, place, served } = await withUnplacedWay();
  const mall = history.addRelation([{ type: 'way', ref: 1, role: 'outer' }], TABLE);
  const chain = history.addRelation([{ type: 'relation', ref: 1, role: '' }], TABLE);
  await follow();
  await place();
  await place();
  expect((await served())[mall]).toMatchObject(SPOT);
  expect(await served()).not.toHaveProperty(chain);
  expect(apiCalls(requests)).toBe(2);
});

test("a version newer than the diff's is taken, and the diffs that follow leave it be", async () => {
  const { way, history, follow, place, read, served } = await withUnplacedWay();
  history.retag(way, { fee: 'yes' });
  history.redraw(way, around(ELSEWHERE));
  await place();
  expect((await served())[way]).toMatchObject({ ...ELSEWHERE, version: 4 });

  const before = await read();
  await follow();
  expect((await read(before)).refs).toEqual([]);
});

test('an editing API that is behind the feed is asked again', async () => {
  const { way, faults, place, served } = await withUnplacedWay();
  faults.lagMs.api = HOUR / 2;
  await expect(place()).rejects.toThrow('way/1: The editing API is behind the feed');
  faults.clear();
  await place();
  expect(await served()).toHaveProperty(way);
});

test.each(Object.entries(API_FAULTS))('after %s the way is still placed', async (_, fault) => {
  const { way, faults, place, served } = await withUnplacedWay();
  faults.inject(...fault);
  await expect(place()).rejects.toThrow('way/1: ');
  expect(await served()).not.toHaveProperty(way);
  await place();
  expect((await served())[way]).toMatchObject(SPOT);
});

test('a way that cannot be placed holds up neither the feed nor other ways', async () => {
  const { way, history, feed, faults, mirror, follow, refresh, served } = await withUnplacedWay();
  const other = history.addWay(around(ELSEWHERE));
  feed.publish();
  history.retag(other, TABLE);
  faults.inject(/way\/1\/full/, { status: 500 }, Infinity);
  const place = createPlacer({ ...mirror, settings: { ...mirror.settings, pollSeconds: 60 } });

  await expect(place()).rejects.toThrow('HTTP 500');
  await follow();
  await place();
  expect((await served())[other]).toMatchObject(ELSEWHERE);

  await refresh();
  expect((await served())[way]).toMatchObject(SPOT);
});

test('a way that is deleted while it waits is not asked for again', async () => {
  const { way, history, requests, follow, place } = await withUnplacedWay();
  history.remove(way);
  await expect(place()).rejects.toThrow('HTTP 410');
  await follow();
  await place();
  expect(apiCalls(requests)).toBe(1);
});
