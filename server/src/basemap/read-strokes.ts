import { CELL_ZOOM } from '@changing-table/core/cities/street-cells';
import { MAX_NAME_LENGTH, type StreetKind } from '@changing-table/core/cities/street-line';
import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { clipPolyline, type BoundingBox } from 'lineclip';
import { PbfReader } from 'pbf';
import type { Tile } from './tile-grid.ts';

/** A cell is this many units across: as fine as its sixteen most detailed tiles. */
export const CELL_UNITS = 16_384;

/** A piece of a street or bank, in the units of its cell. */
export interface Stroke {
  kind: StreetKind;
  name: string | null;
  hasBridge: boolean;
  points: [x: number, y: number][];
}

const ROADS: Record<string, StreetKind> = {
  motorway: 'main',
  trunk: 'main',
  primary: 'main',
  secondary: 'main',
  tertiary: 'street',
  minor: 'street',
  pedestrian: 'street',
  service: 'path',
  track: 'path',
  path: 'path',
};

/** For each OpenMapTiles layer that a walker needs, the classes that they need of it. */
const LAYERS = Object.entries<Record<string, StreetKind>>({
  transportation_name: ROADS,
  transportation: ROADS,
  water: { ocean: 'water', lake: 'water', river: 'water', dock: 'water' },
  waterway: { river: 'water', canal: 'water' },
}).map(([name, kinds]) => ({ name, kinds: new Map<unknown, StreetKind>(Object.entries(kinds)) }));

/** What a tile shows of the given parts of its own square. */
export function readStrokes(bytes: Uint8Array, tile: Tile, parts: Tile[]): Stroke[] {
  const { layers } = new VectorTile(new PbfReader(bytes));
  const [left, top, right] = squareOf(tile);
  const squares = parts.map(squareOf);
  const strokes: Stroke[] = [];

  for (const { name: layerName, kinds } of LAYERS) {
    const layer = layers[layerName];
    for (let index = 0; layer && index < layer.length; index++) {
      const feature = layer.feature(index);
      const { class: group, subclass, brunnel } = feature.properties;
      const kind = kinds.get(subclass === 'pedestrian' ? subclass : group);
      if (!kind || isOutOfSight(feature)) continue;

      const name = kind === 'water' ? null : nameOf(feature);
      const scale = (right - left) / layer.extent;
      for (const line of feature.loadGeometry()) {
        const whole = line.map(({ x, y }): [number, number] => [left + x * scale, top + y * scale]);
        for (const points of squares.flatMap((square) => clipPolyline(whole, square))) {
          strokes.push({ kind, name, hasBridge: brunnel === 'bridge', points });
        }
      }
    }
  }
  return strokes;
}

/** Tunnels, corridors, driveways and parking aisles. */
function isOutOfSight({ properties: { brunnel, indoor, service } }: VectorTileFeature): boolean {
  return brunnel === 'tunnel' || Boolean(indoor) || (Boolean(service) && service !== 'alley');
}

/** The local name, as it is on the street's signs. */
function nameOf({ properties }: VectorTileFeature): string | null {
  const name = String(properties.name || properties['name:latin'] || '');
  return name.trim().slice(0, MAX_NAME_LENGTH) || null;
}

function squareOf({ z, x, y }: Tile): BoundingBox {
  const across = 2 ** (z - CELL_ZOOM);
  const side = CELL_UNITS / across;
  const [left, top] = [(x % across) * side, (y % across) * side];
  return [left, top, left + side, top + side];
}
