import pg from 'pg';
import { expect, test } from 'vitest';
import { aWorld, eventually } from '../support/a-server.ts';

const CAFE = {
  amenity: 'cafe',
  changing_table: 'yes',
  name: 'Café Linde',
  'addr:street': 'Bergmannstraße',
  'addr:housenumber': '5',
};
const place = (id, tags, at = { lat: 52.5, lon: 13.4 }) => ({
  type: 'node' as const,
  id,
  version: 1,
  timestamp: '2020-01-01T00:00:00Z',
  ...at,
  tags,
});
const path = (text) => `/search?q=${encodeURIComponent(text)}`;
const labels = (server, text) => async () =>
  (await server.json(path(text))).map(({ label }) => label);

test('the first search of a new server finds places, and bad text gets 400 with the cause', async () => {
  const server = await (await aWorld([place(1, CAFE)])).start();
  expect((await server.json(path('be')))[0]).toEqual({
    label: 'Berlin, Germany',
    name: 'Berlin',
    lat: 52.52,
    lon: 13.405,
    bbox: [52.33, 13.09, 52.71, 13.72].map((edge) => expect.closeTo(edge)),
    kind: 'town',
  });

  for (const [request, message] of [
    [path(' b '), 'at least 2 characters'],
    [path('😀'), 'at least 2 characters'],
    [path('b'.repeat(201)), 'at most 200 characters'],
    ['/search', 'given once'],
    ['/search?q=be&q=rn', 'given once'],
  ]) {
    const reply = await server.request(request);
    expect(reply.status).toBe(400);
    expect((await reply.json()).message).toContain(message);
  }
  for (const request of [path('東'.repeat(200)), '/search?q=%00%00', '/search?q=%ff%']) {
    expect(await server.json(request)).toEqual([]);
  }
});

test('a table is found by its name, a word of it, its town and its address', async () => {
  const inMunich = place(2, { ...CAFE, 'addr:street': 'Tal' }, { lat: 48.14, lon: 11.58 });
  const server = await (await aWorld([place(1, CAFE), inMunich])).startLoaded();
  const label = 'Café Linde, Bergmannstraße 5, Kreuzberg, Berlin, Germany';

  await eventually(labels(server, 'cafe linde')).toHaveLength(2);
  expect(await server.json(path('Linde Berlin'))).toMatchObject([
    { label, name: 'Café Linde', kind: 'table', tableRef: 'node/1', lat: 52.5, lon: 13.4 },
  ]);
  expect(await labels(server, 'Linde Bergmannstr')()).toEqual([label]);
  expect((await server.json(path('Bergmannstr. 5')))[0]).toMatchObject({
    kind: 'address',
    lat: 52.5,
  });
});

test('search follows the mirror on every server, and holds only listed tables', async () => {
  const world = await aWorld([
    place(1, CAFE),
    place(2, { ...CAFE, name: 'Café Privat', access: 'private' }),
    place(3, { ...CAFE, name: 'Café Ohne', changing_table: 'no' }),
  ]);
  const [first, second] = await Promise.all([world.startLoaded(), world.startLoaded()]);
  const names = async () => (await second.json(path('cafe'))).map(({ name }) => name);
  await eventually(names).toEqual(['Café Linde']);

  const markup = 'Café <img src=x onerror=alert(1)> & "Söhne"';
  world.standIn.history.retag('node/1', { name: markup });
  await eventually(names).toEqual([markup]);

  await first.stop();
  world.standIn.history.retag('node/1', { changing_table: 'no' });
  world.standIn.history.retag('node/2', { access: null });
  await eventually(names).toEqual(['Café Privat']);
});

test('edits keep arriving while many searches are stuck', async () => {
  const { standIn, database, startLoaded } = await aWorld([place(1, CAFE)]);
  const server = await startLoaded();
  await eventually(labels(server, 'Germany')).toContain('Germany');
  const obstacle = new pg.Client(database.url);
  await obstacle.connect();
  await obstacle.query('BEGIN; LOCK TABLE place_names');

  const searches = Array.from({ length: 30 }, () => server.request(path('Berlin')));
  const stuck = `SELECT FROM pg_locks WHERE relation = 'place_names'::regclass AND NOT granted`;
  await eventually(async () => (await obstacle.query(stuck)).rowCount).toBeGreaterThanOrEqual(5);
  standIn.history.remove('node/1');
  await eventually(server.tables).toEqual([]);

  await obstacle.end();
  await Promise.all(searches);
});
