import fastifyStatic from '@fastify/static';
import { VectorTile } from '@mapbox/vector-tile';
import fc from 'fast-check';
import Fastify from 'fastify';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import { expect, onTestFinished, test } from 'vitest';
import { MAX_TILE_BYTES, unzip } from '../../src/basemap/archive.ts';
import { aBasemap, aLine, aPath, roadLayers, serveBasemap } from '../support/a-basemap.ts';

const TILE = '/tiles/12/2200/1343.pbf';
const withStreet = (name: string) =>
  aBasemap(roadLayers(aLine({ class: 'minor', name }, [0, 0], [500, 0])));
const streetIn = (tile: Buffer) =>
  new VectorTile(new PbfReader(tile)).layers.transportation_name!.feature(0).properties.name;

test('the TileJSON leads to the tiles from whatever address it was fetched', async () => {
  const get = await serveBasemap(await withStreet('Mill Lane'));
  const { tiles, maxzoom } = (await get('/tiles.json')).json();
  const address = new URL(
    tiles[0].replace('{z}/{x}/{y}', '12/2200/1343'),
    'https://a.test/tiles.json',
  );

  expect(maxzoom).toBe(14);
  expect(streetIn((await get(address.pathname)).rawPayload)).toBe('Mill Lane');
});

test('a tile goes out as stored to a client that takes gzip, and unpacked to any other', async () => {
  const get = await serveBasemap(await withStreet('Mill Lane'));
  const packed = await get(TILE, { 'accept-encoding': 'br, gzip' });
  const plain = await get(TILE, { 'accept-encoding': 'br, gzip;q=0' });

  expect(packed.headers['content-encoding']).toBe('gzip');
  expect(plain.headers['content-encoding']).toBeUndefined();
  expect(gunzipSync(packed.rawPayload)).toEqual(plain.rawPayload);
});

test('a tile that the archive lacks is no content', async () => {
  const get = await serveBasemap(await withStreet('Mill Lane'));
  expect((await get('/tiles/12/5/5.pbf')).statusCode).toBe(204);
  expect((await get('/tiles/20/5/5.pbf')).statusCode).toBe(204);
});

test('any tile number gets a tile, no content, or a refusal that names the number', async () => {
  const get = await serveBasemap(await withStreet('Mill Lane'));
  const number = fc.oneof(fc.nat(30), fc.integer(), fc.double(), fc.stringMatching(/^\w{1,12}$/));
  await fc.assert(
    fc.asyncProperty(number, number, number, async (z, x, y) => {
      const reply = await get(`/tiles/${z}/${x}/${y}.pbf`);
      expect([200, 204, 400]).toContain(reply.statusCode);
      if (reply.statusCode === 400) expect(reply.json().message).toMatch(/^[zxy] .*must be/);
    }),
  );
});

test('without BASEMAP the reply says so', async () => {
  const get = await serveBasemap(undefined);
  for (const path of ['/tiles.json', TILE, '/streets/2200/1343']) {
    const reply = await get(path);
    expect([reply.statusCode, reply.json().message]).toEqual([
      404,
      expect.stringMatching(/BASEMAP/),
    ]);
  }
});

test('a file that is missing, is no archive or has another schema stops the start', async () => {
  const path = await aPath();
  await expect(serveBasemap(path)).rejects.toThrow(/BASEMAP.*no such file/);
  await writeFile(path, 'SQLite format 3');
  await expect(serveBasemap(path)).rejects.toThrow(/BASEMAP.*PMTiles/);
  await expect(serveBasemap(await aBasemap({ roads: [] }))).rejects.toThrow(/OpenMapTiles/);
});

test('a file that is replaced is served without a restart, as a new edition', async () => {
  const path = await withStreet('Mill Lane');
  const get = await serveBasemap(path);
  const edition = async () => (await get('/streets?bbox=52.5,13.4,52.51,13.41')).json().edition;
  const first = await edition();

  await rename(await withStreet('Baker Row'), path);
  expect(streetIn((await get(TILE)).rawPayload)).toBe('Baker Row');
  expect(await edition()).not.toBe(first);
  expect((await get('/streets/2200/1343')).json().lines[0].name).toBe('Baker Row');
});

test('an archive at an address is read in ranges, and again once its host is back', async () => {
  let isDown = true;
  const host = Fastify({ forceCloseConnections: true });
  host.addHook('onRequest', async (_request, reply) =>
    isDown ? reply.code(503).send() : undefined,
  );
  await host.register(fastifyStatic, { root: dirname(await withStreet('Mill Lane')) });
  const url = await host.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => host.close());
  const get = await serveBasemap(`${url}/map.pmtiles`);

  const failed = await get(TILE);
  expect([failed.statusCode, failed.headers['cache-control']]).toEqual([502, 'no-store']);
  isDown = false;
  expect(streetIn((await get(TILE)).rawPayload)).toBe('Mill Lane');
});

test('an archive that is damaged or cut short gives the right streets or a 502', async () => {
  const path = await withStreet('Mill Lane');
  const whole = await readFile(path);
  const get = await serveBasemap(path);
  const right = (await get('/streets/2200/1343')).body;
  const nearEnd = fc.integer({ min: whole.length - 1500, max: whole.length - 1 });

  await fc.assert(
    fc.asyncProperty(nearEnd, fc.option(fc.nat(255)), async (at, byte) => {
      await writeFile(path, byte === null ? whole.subarray(0, at) : whole.with(at, byte));
      const { statusCode, body } = await get('/streets/2200/1343');
      expect([right, 502]).toContain(statusCode === 200 ? body : statusCode);
    }),
    { numRuns: 25 },
  );
});

test('a tile that unpacks to more than the limit is refused', async () => {
  await expect(unzip(gzipSync(Buffer.alloc(MAX_TILE_BYTES + 1)))).rejects.toThrow(/larger than/);
});
