import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { openFeatures } from '../../src/features/open-features.ts';
import { editingDevice, LOCATION, node, startOsm } from '../support/open-editing.ts';
import { HOME, MENS, WOMENS } from '../support/open-finding.ts';

const CAFE = { amenity: 'cafe', changing_table: 'yes' };

async function deviceOfVersion1(token = 'unused') {
  const device = editingDevice();
  const dump = readFileSync(new URL('user-1.0.sql', import.meta.url), 'utf8');
  const statements = dump.split('\n').filter((line) => line.endsWith(';'));
  await device.databases.user.transaction(statements.map((sql) => [sql]));
  device.keychain.set(
    'session',
    `{"token":"${token}","user":{"id":1001,"displayName":"dad"},"signedInAt":"2027-01-07T21:12:56.154Z"}`,
  );
  return device;
}

function open(device, url = 'http://127.0.0.1') {
  return openFeatures({
    ...device,
    network: device,
    otherTabs: device.newTab(),
    config: { serverUrl: url, osmApiUrl: url },
    locale: () => ({ languageTags: ['en'], usesMetric: true }),
  });
}

test('the settings, places and cities of version 1.0 are read as they were stored', async () => {
  const { settings, places, cities } = await open(await deviceOfVersion1());

  expect(settings.store.getState()).toMatchObject({
    view: 'mum',
    filters: { accessible: true, includingLimited: true, playCorner: true, highChair: true },
    hasCentralKey: true,
    navApp: 'organic',
    lastViewport: { ...HOME, zoom: 15 },
    language: 'de',
    deviceUnits: true,
    backgroundRefresh: true,
  });
  expect(places.store.getState().places).toMatchObject([
    { ...HOME, label: 'Café', tableRef: 'node/1' },
  ]);
  expect(cities.store.getState().cities).toMatchObject([
    { name: 'Berlin', label: 'Berlin, Germany', bbox: [52.4, 13.2, 52.6, 13.6], clipped: false },
  ]);
});

test('the answers of version 1.0 go on from every state, under its sign-in', async () => {
  const osm = await startOsm([
    { ...node(1, { ...CAFE, ...MENS }), version: 2 },
    { ...node(2, { ...CAFE, ...WOMENS }), version: 2 },
    node(3, CAFE),
    node(4, CAFE),
  ]);
  osm.changesets.open(osm.accounts.user('dad'), {});
  const { answers, tables } = await open(
    await deviceOfVersion1(osm.accounts.grant('dad').token),
    osm.url,
  );
  const list = () => answers.store.getState().answers;
  const states = () => list().map(({ progress }) => progress.state);
  expect(states()).toEqual(['sent', 'conflict', 'failed', 'queued', 'sending', 'queued']);
  expect(await tables.table('node/-976548316992863')).toMatchObject({
    table: { ...HOME, room: 'unisex', pending: true },
  });

  const [undoneAlready, , failed, newPoint] = list();
  await answers.takeBack(undoneAlready!.id);
  await answers.retry(failed!.id);
  await answers.decide(newPoint!.id, newPoint!.progress.lookalikes[0]);
  await answers.send();

  expect(states()).toEqual(['sent', 'conflict', 'sent', 'sent', 'sent', 'sent']);
  expect(osm.written().map(({ id, tags }) => [id, tags[LOCATION]])).toEqual([
    [3, 'male_toilet'],
    [2, 'female_toilet;unisex_toilet'],
    [4, 'male_toilet'],
    [1, undefined],
  ]);
});

test('a database of version 1.0 is migrated to the schema that a fresh install gets', async () => {
  async function schemaOf(device) {
    const { storage } = await open(device);
    const rows = await storage.user.query<{ sql: string }>(
      'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name',
    );
    return rows.map(({ sql }) => sql.replace(/\s/g, ''));
  }
  expect(await schemaOf(await deviceOfVersion1())).toEqual(await schemaOf(editingDevice()));
});
