import { boxAround } from '@changing-table/core/geo';
import { expect, test } from 'vitest';
import { rowOf } from '../../src/features/tables/rows.ts';
import { HOME, MENS, openFinding, openWithWorld, tableAt } from '../support/open-finding.ts';
import { noConnection, tableSource } from '../support/table-source.ts';

const TOWN = boxAround(HOME, 1000);

test('a shared link on a fresh install is only missing once the world says so', async () => {
  const source = tableSource([tableAt(7), { ...tableAt(7, MENS), osmType: 'way' }]);
  const { tables } = await openFinding(source);
  expect(await tables.table('way/7')).toEqual({ status: 'loading' });

  source.fault = noConnection;
  await expect(tables.whenWorldStored()).rejects.toMatchObject({ failure: 'unreachable' });
  expect(await tables.table('way/7')).toEqual({ status: 'unavailable' });

  source.fault = undefined;
  await tables.whenWorldStored();
  expect(await tables.table('way/7')).toMatchObject({ table: { room: 'male' } });
  expect(await tables.table('node/7')).toMatchObject({ table: { room: 'unknown' } });
  expect(await tables.table('relation/7')).toEqual({ status: 'missing' });
});

test('answers show in every read, and outlast a new download of the world', async () => {
  const [answered, gone] = [
    tableAt(100, { name: 'Café Linde' }),
    tableAt(200, { name: 'Lindner' }),
  ];
  const app = await openWithWorld([answered, gone, tableAt(300), tableAt(5000)]);
  expect(await app.tables.coverage(TOWN)).toEqual({ total: 3, known: 0 });

  app.answer({ ...answered, room: 'male' });
  app.answer(gone, null);
  app.answer({ ...tableAt(400, MENS), osmId: -1 });
  app.source.epoch = 'second';
  await app.tables.sync();

  expect(await app.tables.table('node/100')).toMatchObject({
    table: { room: 'male', pending: true },
  });
  expect(await app.tables.table('node/200')).toEqual({ status: 'missing' });
  expect(await app.tables.coverage(TOWN)).toEqual({ total: 3, known: 2 });
  expect(await app.tables.nearestGrey(TOWN, HOME)).toMatchObject({ osmId: 300 });
  expect(await app.tables.findByName('lind', 5)).toMatchObject([{ osmId: 100, room: 'male' }]);
});

test('an answer sees the stored record and the time up to which it is complete', async () => {
  const app = await openWithWorld([tableAt(100)]);
  const describe = (stored, asOf) => ({ ...stored, name: `${stored.version} ${asOf}` });
  app.overlay.setState({ overlay: new Map([['node/100', describe]]) });
  app.source.put({ ...tableAt(100), version: 2 });
  app.source.asOf = '2027-01-07T11:00:00Z';
  await app.tables.sync();
  expect(await app.tables.inBox(TOWN)).toMatchObject([{ name: '2 2027-01-07T11:00:00Z' }]);
});

test('an added point shows once while it gets its real id, and its old ref still finds it', async () => {
  const app = await openWithWorld([tableAt(100, MENS)]);
  app.answer({ ...tableAt(100, MENS), osmId: -5 });
  expect(await app.ids()).toEqual([100]);
  expect((await app.tables.table('node/-5')).status).toBe('found');

  app.overlay.setState({ overlay: new Map(), moved: new Map([['node/-5', 'node/100']]) });
  expect(await app.tables.table('node/-5')).toMatchObject({ table: { osmId: 100 } });
});

test('tables are found by name or street however it is typed, the best match first', async () => {
  const { tables } = await openWithWorld([
    tableAt(1, { name: 'Drogerie Müller' }),
    tableAt(2, { name: 'Müller' }),
    tableAt(3, { 'addr:street': 'Sendlinger Straße' }),
  ]);
  const find = async (text: string, limit = 5) =>
    (await tables.findByName(text, limit)).map(({ osmId }) => osmId);
  expect(await find('MULLER')).toEqual([2, 1]);
  expect(await find('mueller', 1)).toEqual([2]);
  expect(await find('sendlingerstrasse')).toEqual([3]);
  expect(await find("%' --")).toEqual([]);
});

test('rows keep the layout that installed apps hold, until a migration empties them', () => {
  const table = tableAt(100, { ...MENS, name: 'Zoo', wheelchair: 'limited', highchair: 'yes' });
  expect(rowOf({ ...table, osmType: 'way', lat: 52.52 }).join(' ')).toMatchInlineSnapshot(
    `"401 72106610 44017396 52.52 13.405 male 9 zoo ["way",100,52.52,13.405,1,"2026-05-01T00:00:00Z","Zoo","amenity=toilets",null,null,"male",["male_toilet"],null,false,false,"limited","limited",false,false,true,true,null,null,false,null,{"changing_table":"yes","changing_table:location":"male_toilet","wheelchair":"limited"}]"`,
  );
});
