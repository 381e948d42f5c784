import { refOf } from '@changing-table/core/osm';
import { answerGone } from '@changing-table/core/questions/gone';
import { answerWheelchair } from '@changing-table/core/questions/wheelchair';
import { offset } from '@changing-table/dev/sample/offset';
import { expect, test } from 'vitest';
import { CAFE, LOCATION, node, openSignedIn, startOsm, type Osm } from '../support/open-editing.ts';
import { HOME } from '../support/open-finding.ts';

test('undoing an unsent answer discards it, and OpenStreetMap never hears of it', async () => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  osm.requests.length = 0;
  await app.takeBack((await app.answerMens()).id);
  await app.send();

  expect([app.list(), osm.requests]).toEqual([[], []]);
});

test.for([
  ['node/1.json', 0],
  ['changeset/create', 0],
  ['node/1', 2],
  ['close', 2],
] as const)(
  'an undo during the request for %s leaves the tags as they were',
  async ([ending, writes]) => {
    const osm = await startOsm();
    const app = await openSignedIn(osm);
    const { id } = await app.answerMens();
    app.device.fetch = async (url, init) => {
      if (url.endsWith(ending)) await app.takeBack(id);
      return fetch(url, init);
    };
    await app.send();

    expect(osm.tagsOf('node/1')).toEqual(CAFE);
    expect([osm.written().length, app.list().length]).toEqual([writes, writes]);
    expect(osm.changesets.list().filter(osm.changesets.isOpen)).toEqual([]);
  },
);

test("undoing a write that turns out not to have arrived spares someone else's same answer", async () => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  const { id } = await app.answerMens();
  osm.faults.inject(/PUT .*(node\/1|close)/, { status: 502 }, 2);
  await app.send();
  await app.takeBack(id);
  osm.history.retag('node/1', { [LOCATION]: 'male_toilet' });
  await app.send();

  expect([app.list(), osm.written()]).toEqual([[], []]);
});

test('undoing a removal brings back the pin and every tag, also those never shown', async () => {
  const tags = { ...CAFE, [LOCATION]: 'male_toilet', 'changing_table:fee': 'no', diaper: 'yes' };
  const osm = await startOsm([node(1, tags)]);
  const app = await openSignedIn(osm);
  const table = osm.tableOf('node/1')!;
  const { id } = await app.answer(app.user(), table, answerGone(table.tags));
  await app.send();
  await app.takeBack(id);
  expect(app.pin('node/1', null, '2100-01-01T00:00:00Z')).toMatchObject({ room: 'male' });

  await app.send();
  expect(osm.tagsOf('node/1')).toEqual(tags);
});

test('an undo leaves a value alone that someone has corrected since', async () => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  const { id } = await app.answerMens();
  await app.send();
  osm.history.retag('node/1', { [LOCATION]: 'unisex_toilet' });
  await app.takeBack(id);
  await app.send();

  expect(app.states()).toEqual(['sent', 'conflict']);
  expect(osm.tagsOf('node/1')[LOCATION]).toBe('unisex_toilet');
});

test("undoing a new point deletes it, after undoing the user's later answers about it", async () => {
  const osm = await startOsm([]);
  const app = await openSignedIn(osm);
  const { id, target } = await app.addToilets({ lat: 52.123456789, lon: 13.987654321 });
  const point = app.pin(refOf(target))!;
  await app.answer(app.user(), point, answerWheelchair(point.tags, 'yes'));
  await app.send();
  await app.takeBack(id);
  expect(app.pin('node/1', osm.tableOf('node/1'))).toBeNull();
  await app.send();

  expect([app.states(), osm.liveNodes()]).toEqual([['sent', 'sent', 'sent', 'sent'], []]);
});

test.for([
  ['tagged', (osm: Osm) => osm.history.retag('node/1', { fee: 'no' }), 'conflict'],
  ['nudged', (osm: Osm) => osm.history.move('node/1', offset(HOME, 2, 0)), 'conflict'],
  [
    'joined to a way',
    (osm: Osm) => osm.history.commit([{ type: 'way', id: 1, nodes: [1], tags: {} }]),
    'failed',
  ],
] as const)('a new point that someone has %s since is not deleted', async ([, rival, state]) => {
  const osm = await startOsm([]);
  const app = await openSignedIn(osm);
  const { id } = await app.addToilets();
  await app.send();
  rival(osm);
  await app.takeBack(id);
  await app.send();

  expect([app.states(), osm.liveNodes().length]).toEqual([['sent', state], 1]);
});
