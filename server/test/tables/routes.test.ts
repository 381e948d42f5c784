import { boxHolds, type Box } from '@changing-table/core/geo';
import { formatBbox, widenBox } from '@changing-table/core/wire/bbox';
import { generateTables } from '@changing-table/dev/sample/generate-tables';
import { loadSample } from '@changing-table/dev/sample/load-sample';
import { tablesIn } from '@changing-table/dev/sample/tables-in';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { asPacked } from '../../../core/test/support/as-packed.ts';
import { hasRealData, realData } from '../../../core/test/support/real-data.ts';
import { clockAt } from '../../src/tables/clock.ts';
import { aWorld, inOrder } from '../support/a-server.ts';

const TABLE_PATHS = ['/tables?bbox=52,12,54,14', '/world', '/world/changes/2026-05-01'];

function aNode(id: number, lat: number, lon: number, tags = {}) {
  const stamp = { version: 4, timestamp: '2024-05-01T10:00:00Z' };
  return {
    type: 'node' as const,
    id,
    lat,
    lon,
    ...stamp,
    tags: { changing_table: 'yes', ...tags },
  };
}

test('a record says what the tags do, with the clock to read its hours by', async () => {
  const tags = {
    'changing_table:location': 'male_toilet',
    highchair: 'yes',
    opening_hours: '24/7',
  };
  const server = await (
    await aWorld([aNode(12_345_678_901, 35.6812345, 139.7671, tags)])
  ).startLoaded();

  expect(await server.tables('35,139,36,140')).toMatchObject([
    {
      osmType: 'node',
      osmId: 12_345_678_901,
      lat: 35.6812345,
      lon: 139.7671,
      version: 4,
      editedAt: '2024-05-01T10:00:00Z',
      name: null,
      room: 'male',
      wheelchair: null,
      playCorner: false,
      highChair: true,
      hours: { text: '24/7', timeZone: 'Asia/Tokyo', country: 'jp' },
    },
  ]);
});

test('any box gives exactly the tables in it, at the date line and the poles too', async () => {
  const [lats, lons] = [
    [-90, -17.5, 0, 52, 52.5, 90],
    [-180, -179.5, 0, 13.5, 179.5, 180],
  ];
  const nodes = lats.flatMap((lat, row) =>
    lons.map((lon, column) => aNode(10 * row + column + 1, lat, lon, { opening_hours: '24/7' })),
  );
  const server = await (await aWorld(nodes)).startLoaded();
  const all = inOrder(tablesIn(nodes, clockAt));

  const lat = fc.oneof(fc.constantFrom(...lats), fc.double({ min: -90, max: 90, noNaN: true }));
  const lon = fc.oneof(fc.constantFrom(...lons), fc.double({ min: -180, max: 180, noNaN: true }));
  await fc.assert(
    fc.asyncProperty(lat, lon, lat, lon, async (a, west, b, east) => {
      const exact: Box = [Math.min(a, b), west, Math.max(a, b), east];
      for (const box of [exact, widenBox(exact)]) {
        expect(await server.tables(formatBbox(box))).toEqual(
          all.filter((table) => boxHolds(box, table)),
        );
      }
    }),
  );
});

test('every encoding carries the same tables, by box and as the world', async () => {
  const elements = generateTables(2500, 1);
  const server = await (await aWorld(elements)).startLoaded();
  const all = await server.tables();
  const refs = (tables: typeof all) => tables.map(({ osmId }) => osmId);
  expect(refs(all)).toEqual(refs(inOrder(tablesIn(elements))));

  for (const encoding of ['br', 'gzip', 'identity']) {
    const headers = { 'accept-encoding': encoding };
    expect(await server.tables('-90,-180,90,180', headers)).toEqual(all);
    expect(await server.tables('-89,-180,89,180', headers)).toEqual(all);
    expect((await server.pack('/world', headers)).tables).toEqual(all.map(asPacked));
  }
});

test('before the first load, table requests say "not ready" and never "no tables"', async () => {
  const world = await aWorld([aNode(1, 52.5, 13.4)]);
  world.standIn.faults.inject(/interpreter/, { hang: 'before' }, Infinity);
  const server = await world.start();

  for (const path of [...TABLE_PATHS, '/health']) {
    const reply = await server.request(path);
    expect(reply.status).toBe(503);
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      'retry-after': '5',
      'cache-control': 'no-store',
    });
    expect(await reply.json()).toEqual({ message: expect.stringContaining('Not ready') });
  }
});

test('a bad box or day gets 400 and the cause', async () => {
  const server = await (await aWorld([aNode(1, 52.5, 13.4)])).start();
  const messages = {
    '/tables': 'bbox must be four numbers: south,west,north,east.',
    '/tables?bbox=1,2,3,4&bbox=1,2,3,4': 'bbox must be four numbers: south,west,north,east.',
    '/tables?bbox=1,2,91,4': 'bbox must have its north edge between -90 and 90.',
    '/world/changes/2026-02-30': 'day must be a date such as 2026-05-31.',
  };
  for (const [path, message] of Object.entries(messages)) {
    const reply = await server.request(path);
    expect([reply.status, await reply.json()]).toEqual([400, { message }]);
  }
});

test('a CDN may keep table replies, and learns cheaply that they still hold', async () => {
  const world = await aWorld([aNode(1, 52.5, 13.4)]);
  world.standIn.faults.inject(/osc\.gz/, { hang: 'before' }, Infinity);
  const server = await world.startLoaded();

  for (const path of TABLE_PATHS) {
    const { headers } = await server.request(path);
    expect(headers.get('cache-control')).toMatch(/^public, .*s-maxage=\d+/);
    expect(headers.get('vary')).toBe('accept-encoding');
    expect((await server.request(path, { 'if-none-match': headers.get('etag') })).status).toBe(304);
  }
});

test('the rate limit covers tables and spares the health check', async () => {
  const server = await (await aWorld([aNode(1, 52.5, 13.4)])).startLoaded({ RATE_LIMIT: '2' });
  const statuses = [];
  for (const path of [...TABLE_PATHS, '/health'])
    statuses.push((await server.request(path)).status);
  expect(statuses).toEqual([200, 200, 429, 200]);
});

test('the OpenAPI document describes the routes, their parameters and the record', async () => {
  const server = await (await aWorld([aNode(1, 52.5, 13.4)])).start();
  const { paths } = await server.json('/openapi.json');

  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining(['/world', '/world/changes/{day}', '/health']),
  );
  const { parameters, responses } = paths['/tables'].get;
  expect(parameters).toMatchObject([{ name: 'bbox', required: true, schema: { type: 'string' } }]);
  expect(responses[200].content['application/json'].schema.items.required).toContain('room');
});

test.runIf(hasRealData)(
  'the real world takes at most 21 bytes a table, and a big city at most 100 KB',
  async () => {
    const server = await (await aWorld((await loadSample(realData())).elements)).startLoaded();
    const { tables } = await server.json('/health');
    const [berlin, london] = ['52,12,54,14', '50,-2,52,2'];

    expect(tables).toBeGreaterThan(3000);
    for (const encoding of ['br', 'gzip']) {
      expect((await server.bytesOnWire('/world', encoding)) / tables).toBeLessThanOrEqual(21);
      for (const city of [berlin, london]) {
        expect(await server.bytesOnWire(`/tables?bbox=${city}`, encoding)).toBeLessThan(100_000);
      }
    }
  },
);
