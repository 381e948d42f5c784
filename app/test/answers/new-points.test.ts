import { WORLD } from '@changing-table/core/geo';
import { refOf } from '@changing-table/core/osm';
import { answerWheelchair } from '@changing-table/core/questions/wheelchair';
import { offset } from '@changing-table/dev/sample/offset';
import { expect, test } from 'vitest';
import { LOCATION, node, openSignedIn, startOsm } from '../support/open-editing.ts';
import { HOME, openWithWorld } from '../support/open-finding.ts';

test('a new point shows once when the mirror brings it, and its old ref still finds it', async () => {
  const osm = await startOsm([]);
  const app = await openSignedIn(osm);
  const draft = refOf((await app.addToilets()).target);
  osm.faults.inject(/node\/create/, { drop: 'after' });
  osm.faults.inject(/changeset\/2\.json/, { status: 500 });
  await app.send();
  expect(app.states()).toEqual(['sending']);

  const { tables, overlay } = await openWithWorld([osm.tableOf('node/1')!]);
  overlay.setState(app.store.getState() as never);
  expect(await tables.inBox(WORLD)).toHaveLength(1);
  expect(await tables.table(draft)).toMatchObject({ status: 'found' });

  await app.send();
  overlay.setState(app.store.getState() as never);
  expect(await tables.inBox(WORLD)).toMatchObject([{ osmId: 1, pending: false }]);
  expect(await tables.table(draft)).toMatchObject({ status: 'found', table: { osmId: 1 } });
});

test("a sent point shows until the mirror has passed it by OpenStreetMap's clock", async () => {
  const osm = await startOsm([], () => Date.parse('2031-03-01T12:00:00Z'));
  const app = await openSignedIn(osm);
  await app.addToilets();
  await app.send();

  expect(app.pin('node/1', null, '2031-03-01T11:59:00Z')).toMatchObject({ room: 'unisex' });
  expect(app.pin('node/1', null, '2031-03-01T12:01:00Z')).toBeNull();
});

test('a sent point gives way to the mirror, though its user left its changeset open', async () => {
  let now = Date.parse('2031-03-01T12:00:00Z');
  const osm = await startOsm([], () => now);
  const app = await openSignedIn(osm);
  osm.faults.inject(/close/, { status: 500 });
  await app.addToilets();
  await app.send();
  await app.account.signOut();
  await app.send();
  expect(app.pin('node/1', null, '2031-03-01T11:59:00Z')).toMatchObject({ room: 'unisex' });

  now += 61 * 60_000;
  await app.send();
  expect(app.pin('node/1', null, '2031-03-01T13:02:00Z')).toBeNull();
});

test('a question that was open while its point got an id reaches that node', async () => {
  const osm = await startOsm([]);
  const app = await openSignedIn(osm);
  const point = app.pin(refOf((await app.addToilets()).target))!;
  await app.send();
  await app.answer(app.user(), point, answerWheelchair(point.tags, 'no'));
  await app.send();

  expect(osm.tagsOf('node/1').wheelchair).toBe('no');
});

test('a lagging copy makes a new point neither missing nor unwritten', async () => {
  const osm = await startOsm([]);
  const app = await openSignedIn(osm);
  const point = app.pin(refOf((await app.addToilets()).target))!;
  osm.faults.lagMs.api = 3_600_000;
  osm.faults.inject(/node\/create/, { drop: 'after' });
  await app.send();
  expect(app.states()).toEqual(['sending']);
  osm.faults.clear();
  await app.send();

  osm.faults.lagMs.api = 3_600_000;
  await app.answer(app.user(), point, answerWheelchair(point.tags, 'no'));
  await app.send();
  expect([app.states(), osm.liveNodes().length]).toEqual([['sent', 'queued'], 1]);
});

test('a create that the network repeats unasked leaves one node', async () => {
  const osm = await startOsm([]);
  const app = await openSignedIn(osm);
  app.device.fetch = async (url, init) => {
    if (url.endsWith('node/create')) await fetch(url, init);
    return fetch(url, init);
  };
  await app.addToilets();
  await app.send();

  expect(osm.liveNodes().map(({ id }) => id)).toEqual([app.list()[0]!.target.osmId]);
});

test('a point that proves to be a mapped place tags that place, and later answers follow', async () => {
  const toilets = { amenity: 'toilets', fee: 'no' };
  const osm = await startOsm([node(1, toilets, offset(HOME, 40, 0))]);
  const app = await openSignedIn(osm);
  const { id, target } = await app.addToilets(HOME, 'WC');
  const point = app.pin(refOf(target))!;
  await app.answer(app.user(), point, answerWheelchair(point.tags, 'yes'));
  await app.send();
  expect([app.states(), osm.written()]).toEqual([['queued', 'queued'], []]);

  await app.decide(id, (app.list()[0]!.progress as any).lookalikes[0]);
  await app.send();
  expect(osm.liveNodes().map(({ tags }) => tags)).toEqual([
    { ...toilets, changing_table: 'yes', [LOCATION]: 'unisex_toilet', wheelchair: 'yes' },
  ]);
  expect(app.store.getState().moved.get(refOf(target))).toBe('node/1');
});

test('the user is not asked again about a place that they were offered', async () => {
  const osm = await startOsm([node(1, { amenity: 'toilets' })]);
  const app = await openSignedIn(osm);
  const declined = await app.venuesAround(HOME);
  await app.addPlace(
    app.user(),
    { ...HOME, kind: 'amenity=toilets', name: '', declined },
    { room: 'both' },
  );
  await app.send();

  expect(app.states()).toEqual(['sent']);
});

test('the same point added twice offline is caught as a duplicate of the first', async () => {
  const osm = await startOsm([]);
  const app = await openSignedIn(osm);
  await app.addToilets();
  await app.addToilets(offset(HOME, 3, 0));
  await app.send();

  expect([app.states(), osm.liveNodes().length]).toEqual([['sent', 'queued'], 1]);
});

test('a mall drawn as a relation is offered at its true centre, and can be tagged', async () => {
  const osm = await startOsm([]);
  const app = await openSignedIn(osm);
  osm.history.addWay([HOME, offset(HOME, 0, 40)]);
  osm.history.addWay([offset(HOME, 600, 0), offset(HOME, 600, 40)]);
  const members = [1, 2].map((ref) => ({ type: 'way', ref, role: 'outer' }) as const);
  osm.history.addRelation(members, { type: 'multipolygon', shop: 'mall' });
  const [mall] = await app.venuesAround(HOME);
  await app.addToVenue(app.user(), mall!, { room: 'dedicated_room' });
  await app.send();

  expect(app.states()).toEqual(['sent']);
});

test('places across the date line are offered', async () => {
  const osm = await startOsm([node(1, { amenity: 'cafe' }, { lat: -16.8, lon: -179.9998 })]);
  const app = await openSignedIn(osm);
  expect(await app.venuesAround({ lat: -16.8, lon: 179.9998 })).toHaveLength(1);
});
