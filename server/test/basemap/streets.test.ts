import { bytesOf, streetCellSchema } from '@changing-table/core/cities/street-cells';
import { positionsOf, storedBytesOf } from '@changing-table/core/cities/street-line';
import { boxAround, distanceM } from '@changing-table/core/geo';
import { loadSample } from '@changing-table/dev/sample/load-sample';
import { offset } from '@changing-table/dev/sample/offset';
import { pyramidOver } from '@changing-table/dev/sample/write-tiles';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { hasRealData, realData } from '../../../core/test/support/real-data.ts';
import { openArchive } from '../../src/basemap/archive.ts';
import { createStreets, MAX_WAITING_CELLS, TooManyCellsError } from '../../src/basemap/streets.ts';
import { aBasemap, aLine, MIDDLE, roadLayers, serveBasemap } from '../support/a-basemap.ts';

async function cut(...basemap: Parameters<typeof aBasemap>) {
  const get = await serveBasemap(await aBasemap(...basemap));
  return streetCellSchema.parse((await get('/streets/2200/1343')).json()).lines;
}

const endsOf = ({ path }) =>
  positionsOf(path)
    .filter((_, index, all) => index === 0 || index === all.length - 1)
    .map(([lon, lat]) => ({ lat, lon }))
    .sort((a, b) => a.lon - b.lon);

const highStreet = aLine({ class: 'primary', name: 'High Street' }, [-2000, 300], [2000, 300]);

test('a street across several tiles is one named line, in its place', async () => {
  const lines = await cut(roadLayers(highStreet));
  expect(lines).toMatchObject([{ kind: 'main', name: 'High Street' }]);
  const [west, east] = endsOf(lines[0]!);
  expect(distanceM(west!, offset(MIDDLE, -2000, 300))).toBeLessThan(2);
  expect(distanceM(east!, offset(MIDDLE, 2000, 300))).toBeLessThan(2);
});

test('pavements, driveways, tunnels and rails are left out', async () => {
  const lines = await cut(
    roadLayers(
      highStreet,
      aLine({ class: 'path' }, [100, 308], [900, 308]),
      aLine({ class: 'service', service: 'driveway' }, [100, 500], [900, 500]),
      aLine({ class: 'motorway', brunnel: 'tunnel' }, [100, 600], [900, 600]),
      aLine({ class: 'rail', name: 'Main Line' }, [100, 700], [900, 700]),
      aLine({ class: 'constructor' }, [100, 800], [900, 800]),
    ),
  );
  expect(lines.map(({ name }) => name)).toEqual(['High Street']);
});

test('a park path, a footbridge, a short named alley, a nameless street and a river stay', async () => {
  const lines = await cut({
    ...roadLayers(
      aLine({ class: 'path' }, [100, 100], [400, 200]),
      aLine({ class: 'path', brunnel: 'bridge' }, [500, 880], [500, 920]),
      aLine({ class: 'path', name: 'Cat Alley' }, [100, 500], [120, 500]),
      aLine({ class: 'minor' }, [100, 700], [160, 700]),
    ),
    waterway: [aLine({ class: 'river' }, [100, 900], [900, 900])],
  });
  expect(lines.map(({ kind }) => kind)).toEqual(['water', 'street', 'path', 'path', 'path']);
});

test('a lake over many tiles gives its bank, and not the borders of the tiles', async () => {
  const bank = aLine({ class: 'lake' }, [-1900, -1900], [1900, -1900], [0, 1900], [-1900, -1900]);
  const geometry = { type: 'Polygon', coordinates: [(bank.geometry as any).coordinates] } as const;
  const lines = await cut({ transportation: [], water: [{ ...bank, geometry }] });

  const lengthOf = (positions) =>
    positions
      .map(([lon, lat]) => ({ lat, lon }))
      .reduce((sum, point, index, all) => sum + distanceM(point, all[index - 1] ?? point), 0);
  const drawn = lines.reduce((sum, { path }) => sum + lengthOf(positionsOf(path)), 0);
  expect(drawn / lengthOf(geometry.coordinates[0])).toBeCloseTo(1, 2);
});

test('where detailed tiles end, coarser ones carry the street on', async () => {
  const tiles = pyramidOver(boxAround(MIDDLE, 2500)).filter(
    ({ z, x }) => z <= 12 || x === 4400 || x === 8800,
  );
  const lines = await cut(roadLayers(highStreet), tiles);
  const total = lines.map(endsOf).reduce((sum, [west, east]) => sum + distanceM(west!, east!), 0);
  expect(total).toBeCloseTo(4000, -1);
});

test('a place without streets has no cells, with or without a basemap', async () => {
  for (const basemap of [undefined, await aBasemap(roadLayers(highStreet))]) {
    const get = await serveBasemap(basemap);
    for (const bbox of ['48,11,48.2,11.3', '-17,179.9,-16.8,-179.9', '89.9,-180,90,180']) {
      expect((await get(`/streets?bbox=${bbox}`)).json().cells).toEqual([]);
    }
  }
});

test('a box over 50 km is refused', async () => {
  const get = await serveBasemap(undefined);
  for (const bbox of ['52,13,53,13.1', '52,13,52.1,14', '52,13.1,52.1,13']) {
    const reply = await get(`/streets?bbox=${bbox}`);
    expect([reply.statusCode, reply.json().message]).toEqual([400, expect.stringMatching(/50 km/)]);
  }
});

test('more cells than can be cut in time are turned away, and the rest are cut', async () => {
  const archive = openArchive(await aBasemap(roadLayers(highStreet)));
  const description = await archive.describe();
  // Without a read before each cell, all of them arrive in the same instant.
  const streets = createStreets({ ...archive, describe: async () => description });
  const outcomes = await Promise.all(
    Array.from({ length: 200 }, (_, x) => streets.gzippedCell({ x, y: 0 }).catch((error) => error)),
  );
  const turnedAway = outcomes.filter((outcome) => outcome instanceof TooManyCellsError);
  expect(outcomes.filter((outcome) => Buffer.isBuffer(outcome))).toHaveLength(MAX_WAITING_CELLS);
  expect(turnedAway).toHaveLength(200 - MAX_WAITING_CELLS);
});

test.for(['generated', ...(hasRealData ? ['real'] : [])])(
  'the %s Berlin downloads in under a quarter of the bytes of its tiles, near its estimate',
  async (sample) => {
    const { basemap } = await loadSample(sample === 'real' ? realData() : sample);
    const box = boxAround(MIDDLE, 25_000);
    const get = await serveBasemap(basemap);
    const { cells } = (await get(`/streets?bbox=${box.join()}`)).json();

    let [sent, stored, tiles] = [0, 0, 0];
    for (const { x, y } of cells) {
      const { rawPayload } = await get(`/streets/${x}/${y}`, { 'accept-encoding': 'gzip' });
      sent += rawPayload.length;
      stored += storedBytesOf(
        streetCellSchema.parse(JSON.parse(String(gunzipSync(rawPayload)))).lines,
      );
    }
    const archive = openArchive(basemap);
    for (const tile of pyramidOver(box)) tiles += await archive.sizeOf(tile);

    expect(sent).toBeLessThan(tiles / 4);
    expect(Math.abs(bytesOf(cells) / stored - 1)).toBeLessThan(0.3);
  },
);
