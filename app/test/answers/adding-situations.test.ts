import { refOf } from '@changing-table/core/osm';
import { answerWheelchair } from '@changing-table/core/questions/wheelchair';
import { offset } from '@changing-table/dev/sample/offset';
import { expect, test } from 'vitest';
import {
  building,
  CAFE,
  editingDevice,
  LOCATION,
  never,
  noConnection,
  node,
  openEditing,
  openSignedIn,
  startOsm,
} from '../support/open-editing.ts';
import { HOME } from '../support/open-finding.ts';

test('a point whose reply is lost is created exactly once', async () => {
  const osm = await startOsm([]);
  const app = await openSignedIn(osm);
  osm.faults.inject(/node\/create/, { drop: 'after' });
  await app.addToilets();
  await app.send();

  expect(app.states()).toEqual(['sent']);
  expect(osm.liveNodes()).toHaveLength(1);
});

test('a point is created exactly once when the app is killed before the reply', async () => {
  const osm = await startOsm([]);
  const killed = await openSignedIn(osm);
  await killed.addToilets();
  await new Promise((kill) => {
    killed.device.fetch = (url, init) =>
      url.endsWith('node/create') ? fetch(url, init).then(kill).then(never) : fetch(url, init);
    void killed.send();
  });

  const { databases, secrets } = killed.device;
  const app = await openEditing(osm, { ...editingDevice(), databases, secrets });
  expect(app.states()).toEqual(['sending']);
  await app.send();

  expect(app.states()).toEqual(['sent']);
  expect(osm.liveNodes().map(({ id }) => id)).toEqual([app.list()[0]!.target.osmId]);
});

test('a table added inside a mapped café tags the café, and makes no new node', async () => {
  const osm = await startOsm(building(7, { amenity: 'cafe', name: 'Café Linde' }));
  const app = await openSignedIn(osm);
  const offered = await app.venuesAround(offset(HOME, 5, 5));
  expect(offered.map(refOf)).toEqual(['way/7']);

  await app.addToVenue(app.user(), offered[0]!, { room: 'both', highchair: 'yes' });
  expect(app.pin('way/7')).toMatchObject({ room: 'unisex', highChair: true, pending: true });
  await app.send();

  expect(osm.written().map(({ type, tags }) => [type, tags])).toEqual([
    ['way', { ...CAFE, [LOCATION]: 'female_toilet;male_toilet', highchair: 'yes' }],
  ]);
});

test('a table added on top of an unrelated shop is never merged by distance alone', async () => {
  const shop = { shop: 'shoes', name: 'Schuhe' };
  const osm = await startOsm([node(1, shop)]);
  const app = await openSignedIn(osm);
  const { id } = await app.addToilets();
  await app.send();
  expect(app.list()[0]!.progress).toMatchObject({ state: 'queued', lookalikes: [{ osmId: 1 }] });
  expect(osm.written()).toEqual([]);

  await app.decide(id, null);
  await app.send();
  expect(osm.liveNodes().map(({ tags }) => tags)).toEqual([
    shop,
    { amenity: 'toilets', changing_table: 'yes', [LOCATION]: 'unisex_toilet' },
  ]);
});

test('a supermarket is offered, and the car park that shares its name is not', async () => {
  const osm = await startOsm([
    ...building(7, { shop: 'supermarket', name: 'Frisch' }),
    ...building(8, { amenity: 'parking', name: 'Frisch' }, 60),
  ]);
  const app = await openSignedIn(osm);
  expect((await app.venuesAround(HOME)).map(refOf)).toEqual(['way/7']);
});

test('a point added offline and its wheelchair answer are sent in order, to one node', async () => {
  const osm = await startOsm([]);
  const app = await openSignedIn(osm);
  app.device.fetch = noConnection;
  const point = app.pin(refOf((await app.addToilets()).target))!;
  await app.answer(app.user(), point, answerWheelchair(point.tags, 'limited'));
  await app.send();
  app.device.fetch = fetch;
  await app.send();

  expect(app.states()).toEqual(['sent', 'sent']);
  expect(osm.written().map(({ id, version, tags }) => [id, version, tags.wheelchair])).toEqual([
    [1, 1, undefined],
    [1, 2, 'limited'],
  ]);
});
