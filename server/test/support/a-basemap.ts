import { boxAround } from '@changing-table/core/geo';
import { offset } from '@changing-table/dev/sample/offset';
import { pyramidOver, writeTiles, type Layers } from '@changing-table/dev/sample/write-tiles';
import type { Feature } from 'geojson';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { basemapRoutes } from '../../src/basemap/routes.ts';
import { createApi } from '../../src/http/create-api.ts';
import { createLog } from '../../src/log.ts';

/** In the middle of the cell 2200/1343, which reaches 3 km each way. */
export const MIDDLE = { lat: 52.5095, lon: 13.4033 };

/** A line through points that are so many metres east and north of `MIDDLE`. */
export function aLine(properties: object, ...points: [number, number][]): Feature {
  const coordinates = points
    .map(([east, north]) => offset(MIDDLE, east, north))
    .map(({ lon, lat }) => [lon, lat]);
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

/** As tiles hold roads: all of them without a name, and the named ones once more. */
export function roadLayers(...roads: Feature[]): Layers {
  return {
    transportation: roads.map((road) => ({
      ...road,
      properties: { ...road.properties, name: '' },
    })),
    transportation_name: roads.filter(({ properties }) => properties!.name),
  };
}

export async function aPath() {
  const folder = await mkdtemp(join(tmpdir(), 'basemap-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return join(folder, 'map.pmtiles');
}

export async function aBasemap(layers: Layers, tiles = pyramidOver(boxAround(MIDDLE, 2500))) {
  const path = await aPath();
  await writeTiles(path, layers, tiles);
  return path;
}

export async function serveBasemap(basemap: string | undefined, log = createLog('silent')) {
  const api = await createApi({ rateLimit: 0, trustProxy: [] }, log);
  await api.register(basemapRoutes, { basemap, log });
  onTestFinished(() => api.close());
  return (url: string, headers = {}) => api.inject({ url, headers });
}
