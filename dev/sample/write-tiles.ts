import { tilesIn, type Tile } from '@changing-table/server/basemap/tile-grid';
import type { Box } from '@changing-table/core/geo';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { BufferWriter, S2PMTilesWriter, TileType } from 's2-pmtiles';

export type Layers = Record<string, Feature[]>;

const MAX_ZOOM = 14;
const SHOWN_FROM_ZOOM: Record<string, number> = { building: 13, transportation_name: 12 };

/** Every tile over the box, from the whole world down to the most detailed. */
export function pyramidOver(box: Box): Tile[] {
  return Array.from({ length: MAX_ZOOM + 1 }, (_, zoom) => tilesIn(box, zoom)).flat();
}

/** Writes a PMTiles archive, whole or not at all. */
export async function writeTiles(path: string, layers: Layers, tiles: Tile[]): Promise<void> {
  const indexes = Object.entries(layers).map(([id, features]) => ({
    id,
    index: new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: MAX_ZOOM }),
  }));

  const output = new BufferWriter();
  const archive = new S2PMTilesWriter(output, TileType.Pbf);
  for (const { z, x, y } of tiles) {
    const shown = indexes.flatMap(({ id, index }) => {
      const tile = z >= (SHOWN_FROM_ZOOM[id] ?? 0) && index.getTile(z, x, y);
      return tile ? [[id, tile] as const] : [];
    });
    const bytes = fromGeojsonVt(Object.fromEntries(shown), { version: 2, extent: 4096 });
    await archive.writeTileXYZ(z, x, y, bytes);
  }
  await archive.commit({
    attribution: 'An invented town',
    vector_layers: indexes.map(({ id }) => ({ id, fields: {} })),
  });

  const draft = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(draft, output.commit());
  await rename(draft, path);
}
