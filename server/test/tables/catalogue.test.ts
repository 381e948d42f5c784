import { TAG_RULES_VERSION } from '@changing-table/core/tags/read-table';
import { unpack } from '@changing-table/core/wire/unpack';
import { expect, test } from 'vitest';
import { openCatalogue } from '../../src/tables/catalogue.ts';

function aRow(osmId: number, storedAt: string | null, tags: object | null = {}) {
  const key = { osmType: 'node' as const, osmId, version: 1 };
  const spot = { lat: 52.5, lon: 13.4, editedAt: '2020-01-01T00:00:00Z' };
  const place = tags && { ...key, ...spot, tags: { changing_table: 'yes', ...tags } };
  return { ...key, storedAt: storedAt ? new Date(storedAt) : null, place };
}

function aReading(revision: number, time: string, rows = [], failure?: Error) {
  async function* batches() {
    if (rows.length > 0) yield rows;
    if (failure) throw failure;
  }
  const asOf = new Date(time);
  return { epoch: 'one', revision, asOf, refreshedAt: asOf, whole: false, batches: batches() };
}

async function contentsOf(reply) {
  const { slices, removed, ...header } = unpack(String((await reply).body('identity')).split('\n'));
  const ids = (keys) => keys.map(({ osmId }) => osmId);
  return { ...header, tables: ids([...slices].flat()), removed: ids(removed) };
}

test('a day of changes begins at midnight UTC, and never holds the first load', async () => {
  const rows = [
    aRow(1, null),
    aRow(2, '2026-05-01T23:59:59.999Z'),
    aRow(3, '2026-05-02T00:00:00Z'),
    aRow(4, '2026-05-03T08:00:00Z'),
  ];
  const catalogue = await openCatalogue(aReading(1, '2026-05-03T09:00:00Z', rows));
  const since = async (day) => (await contentsOf(catalogue.changesSince(day))).tables;

  expect(await since('2026-05-01')).toEqual([2, 3, 4]);
  expect(await since('2026-05-02')).toEqual([3, 4]);
  expect(await since('2026-05-04')).toEqual([]);
});

test('a table that is deleted, closed down or made private is a removal', async () => {
  const time = '2026-05-01T10:00:00Z';
  const catalogue = await openCatalogue(
    aReading(
      1,
      time,
      [1, 2, 3, 4].map((id) => aRow(id, null)),
    ),
  );
  const gone = [
    aRow(1, time, null),
    aRow(2, time, { 'disused:amenity': 'cafe' }),
    aRow(3, time, { access: 'private' }),
  ];
  await catalogue.take(aReading(2, time, gone));
  await catalogue.renewWorld();

  const changes = await contentsOf(catalogue.changesSince('2026-05-01'));
  expect(changes).toMatchObject({ tables: [], removed: [1, 2, 3] });
  expect((await contentsOf(catalogue.world())).tables).toEqual([4]);
});

test('after more than 30 days the app is told to start over, with a world it can follow', async () => {
  const catalogue = await openCatalogue(
    aReading(1, '2026-05-01T10:00:00Z', [aRow(1, '2026-05-01T00:00:00Z')]),
  );
  await catalogue.take(aReading(2, '2026-05-31T23:59:59Z'));
  expect(await contentsOf(catalogue.changesSince('2026-05-01'))).toMatchObject({ tables: [1] });

  await catalogue.take(aReading(3, '2026-06-01T00:00:00Z'));
  await catalogue.renewWorld();
  expect((await contentsOf(catalogue.changesSince('2026-05-01'))).kind).toBe('start-over');
  const { asOf } = await contentsOf(catalogue.world());
  expect((await contentsOf(catalogue.changesSince(asOf.slice(0, 10)))).kind).toBe('changes');
});

test('a diff without tables freshens the as-of time, and leaves the world as it was', async () => {
  const catalogue = await openCatalogue(aReading(1, '2026-05-01T10:00:00Z', [aRow(1, null)]));
  const [world, before] = [catalogue.world(), await catalogue.changesSince('2026-05-01')];
  await catalogue.take(aReading(2, '2026-05-01T10:01:00Z'));
  await catalogue.renewWorld();

  const after = await catalogue.changesSince('2026-05-01');
  expect(await contentsOf(after)).toMatchObject({ asOf: '2026-05-01T10:01:00.000Z', tables: [] });
  expect(after.version).not.toBe(before.version);
  expect(catalogue.world().version).toBe(world.version);
});

test('a change that lands while the world is being packed is in the next world', async () => {
  const time = '2026-05-01T10:00:00Z';
  const catalogue = await openCatalogue(aReading(1, time, [aRow(1, null)]));
  await catalogue.take(aReading(2, time, [aRow(2, time)]));

  const packing = catalogue.renewWorld();
  await catalogue.take(aReading(3, time, [aRow(1, time, null)]));
  expect((await contentsOf(catalogue.world())).tables).toEqual([1]);
  await packing;
  await catalogue.renewWorld();
  expect((await contentsOf(catalogue.world())).tables).toEqual([2]);
});

test('a reading that breaks off does not move the as-of time past what it missed', async () => {
  const [evening, morning] = ['2026-05-01T23:00:00.000Z', '2026-05-02T06:00:00.000Z'];
  const catalogue = await openCatalogue(aReading(1, evening));
  const rows = [aRow(1, evening), aRow(2, evening)];

  const broken = aReading(2, morning, rows.slice(0, 1), new Error('Connection terminated'));
  await expect(catalogue.take(broken)).rejects.toThrow('terminated');
  expect((await contentsOf(catalogue.changesSince('2026-05-01'))).asOf).toBe(evening);

  await catalogue.take(aReading(2, morning, rows));
  const changes = await contentsOf(catalogue.changesSince('2026-05-01'));
  expect(changes).toMatchObject({ asOf: morning, tables: [1, 2] });
});

test('the epoch names both the database and the tag rules', async () => {
  const catalogue = await openCatalogue(aReading(1, '2026-05-01T10:00:00Z'));
  expect((await contentsOf(catalogue.world())).epoch).toBe(`one.${TAG_RULES_VERSION}`);
});
