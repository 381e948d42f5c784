import { answerAnotherRoom } from '@changing-table/core/questions/another-room';
import { answerWheelchair } from '@changing-table/core/questions/wheelchair';
import { offset } from '@changing-table/dev/sample/offset';
import { expect, test } from 'vitest';
import { CAFE, LOCATION, openSignedIn, startOsm, type Osm } from '../support/open-editing.ts';
import { HOME } from '../support/open-finding.ts';

const retag = (changes) => (osm: Osm) => osm.history.retag('node/1', changes);
const moveNorth = (metres) => (osm: Osm) => osm.history.move('node/1', offset(HOME, 0, metres));

test.for([
  ['named another room', retag({ [LOCATION]: 'female_toilet' }), 'changed', 'female'],
  ['named the same room', retag({ [LOCATION]: 'male_toilet' }), 'same', 'male'],
  ['found no table', retag({ changing_table: 'no' }), 'changed', undefined],
  ['found only a makeshift one', retag({ changing_table: 'limited' }), 'changed', 'unknown'],
  ['moved the place 31 m', moveNorth(31), 'moved', 'unknown'],
  ['deleted the place', (osm: Osm) => osm.history.remove('node/1'), 'deleted', undefined],
] as const)(
  "when someone %s first, nothing is written and the pin takes the server's value",
  async ([, rival, conflict, room]) => {
    const osm = await startOsm();
    const app = await openSignedIn(osm);
    const old = osm.tableOf('node/1');
    await app.answerMens();
    rival(osm);
    await app.send();

    expect(app.list()[0]!.progress).toEqual({ state: 'conflict', conflict });
    expect(osm.changesets.list()).toEqual([]);
    expect(app.pin('node/1', old)?.room).toBe(room);
  },
);

test.for([
  ['moved the place 29 m', moveNorth(29)],
  ['answered the wheelchair question', retag({ wheelchair: 'no' })],
] as const)('a room answer is still sent when someone %s', async ([, rival]) => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  await app.answerMens();
  rival(osm);
  const { lat, tags } = osm.history.latest('node/1') as any;
  await app.send();

  expect(osm.written()).toMatchObject([
    { lat: expect.closeTo(lat, 7), tags: { ...tags, [LOCATION]: 'male_toilet' } },
  ]);
});

test('a rival who gets in between the read and the write is not overwritten', async () => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  app.device.fetch = (url, init) => {
    if (url.endsWith('node/1')) osm.history.retag('node/1', { [LOCATION]: 'female_toilet' });
    return fetch(url, init);
  };
  await app.answerMens();
  await app.send();

  expect([app.states(), osm.written()]).toEqual([['conflict'], []]);
});

test('a sent answer shows no green pin on a place that has meanwhile become private', async () => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  const old = osm.tableOf('node/1');
  await app.answerMens();
  osm.history.retag('node/1', { access: 'private' });
  await app.send();

  expect([app.states(), app.pin('node/1', old)]).toEqual([['sent'], null]);
});

test("a queued answer gives way as soon as the mirror brings someone else's", async () => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  await app.answerMens();
  osm.history.retag('node/1', { [LOCATION]: 'female_toilet' });

  expect(app.pin('node/1', osm.tableOf('node/1'))?.room).toBe('female');
});

test('a relation keeps its members, and one that has moved is a conflict', async () => {
  const osm = await startOsm([]);
  const app = await openSignedIn(osm);
  const outline = osm.history.addWay([HOME, offset(HOME, 40, 40)]);
  const members = [{ type: 'way', ref: 1, role: 'outer' } as const];
  const ref = osm.history.addRelation(members, { ...CAFE, type: 'multipolygon' });
  await app.answerMens(osm.tableOf(ref)!);
  await app.send();
  expect(osm.written()).toMatchObject([{ type: 'relation', members }]);

  const table = osm.tableOf(ref)!;
  await app.answer(app.user(), table, answerWheelchair(table.tags, 'yes'));
  osm.history.redraw(outline, [offset(HOME, 100, 0), offset(HOME, 140, 40)]);
  await app.send();
  expect(app.list()[1]!.progress).toEqual({ state: 'conflict', conflict: 'moved' });
});

test("a copy that lags behind the user's own last write causes no conflict", async () => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  const old = osm.tableOf('node/1');
  await app.answerMens();
  const mens = app.pin('node/1', old)!;
  await app.answer(app.user(), mens, answerAnotherRoom(mens.tags, 'female_toilet'));
  osm.faults.lagMs.api = 3_600_000;
  await app.send();
  expect([app.states(), app.pause()]).toEqual([['sent', 'queued'], 'busy']);

  osm.faults.clear();
  await app.send();
  expect(osm.tagsOf('node/1')[LOCATION]).toBe('female_toilet;male_toilet');
});

test('an answer that builds on a failed one waits for it, and another question does not', async () => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  const { id } = await app.answerMens();
  const mens = app.pin('node/1', osm.tableOf('node/1'))!;
  await app.answer(app.user(), mens, answerAnotherRoom(mens.tags, 'female_toilet'));
  await app.answer(app.user(), mens, answerWheelchair(mens.tags, 'yes'));
  osm.faults.inject(/PUT .*node/, { status: 400 });
  await app.send();
  expect(app.states()).toEqual(['failed', 'queued', 'sent']);

  await app.retry(id);
  await app.send();
  expect(app.states()).toEqual(['sent', 'sent', 'sent']);
});

test('a failed answer that was given again holds up nothing, and is discarded alone', async () => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  const { id } = await app.answerMens();
  osm.faults.inject(/PUT .*node/, { status: 400 });
  await app.send();
  await app.answerMens();
  const mens = app.pin('node/1', osm.tableOf('node/1'))!;
  await app.answer(app.user(), mens, answerAnotherRoom(mens.tags, 'female_toilet'));
  await app.send();
  await app.takeBack(id);

  expect(app.states()).toEqual(['sent', 'sent']);
});
