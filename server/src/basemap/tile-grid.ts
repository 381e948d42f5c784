import type { Position } from '@changing-table/core/cities/street-line';
import { splitAtDateLine, type Box } from '@changing-table/core/geo';

/** A square of the web's Mercator map. Rows count from the north. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

export function quartersOf({ z, x, y }: Tile): Tile[] {
  return [0, 1].flatMap((down) =>
    [0, 1].map((across) => ({ z: z + 1, x: 2 * x + across, y: 2 * y + down })),
  );
}

export function tilesIn(box: Box, z: number): Tile[] {
  const index = (share: number) => Math.max(0, Math.min(2 ** z - 1, Math.floor(share * 2 ** z)));
  const column = (lon: number) => index(lon / 360 + 0.5);
  const row = (lat: number) =>
    index(0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI));

  const tiles: Tile[] = [];
  for (const [south, west, north, east] of splitAtDateLine(box)) {
    for (let y = row(north); y <= row(south); y++) {
      for (let x = column(west); x <= column(east); x++) tiles.push({ z, x, y });
    }
  }
  return tiles;
}

/** The north-west corner, or with fractions any point of a tile. */
export function positionOf({ z, x, y }: Tile): Position {
  const lat = Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z)));
  return [(x / 2 ** z - 0.5) * 360, (lat * 180) / Math.PI];
}
