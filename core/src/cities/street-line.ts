import { z } from 'zod';
import { STEPS_PER_DEGREE } from '../wire/format.ts';

/** What a map with room for few lines draws first comes first. */
export const STREET_KINDS = ['main', 'water', 'street', 'path'] as const;
export type StreetKind = (typeof STREET_KINDS)[number];

export const MAX_NAME_LENGTH = 255;

/** What SQLite spends on a line's key and box. */
const ROW_BYTES = 48;

export type Position = [lon: number, lat: number];

export const streetLineSchema = z.object({
  kind: z.enum(STREET_KINDS),
  name: z.string().max(MAX_NAME_LENGTH).nullable(),
  path: z
    .array(z.int32())
    .min(4)
    .refine((steps) => steps.length % 2 === 0)
    .describe('Longitude and latitude in 100,000ths of a degree, each counted from the last.'),
});
export type StreetLine = z.infer<typeof streetLineSchema>;

export function pathOf(positions: Position[]): StreetLine['path'] {
  const steps = positions.flat().map((degrees) => Math.round(degrees * STEPS_PER_DEGREE));
  return steps.map((step, index) => step - (steps[index - 2] ?? 0));
}

export function positionsOf(path: StreetLine['path']): Position[] {
  const positions: Position[] = [];
  for (let index = 0, lon = 0, lat = 0; index < path.length; index += 2) {
    lon += path[index] ?? 0;
    lat += path[index + 1] ?? 0;
    positions.push([lon / STEPS_PER_DEGREE, lat / STEPS_PER_DEGREE]);
  }
  return positions;
}

/** In the path's own steps. */
export function boundsOf(path: StreetLine['path']) {
  let [south, west, north, east] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0, lon = 0, lat = 0; index < path.length; index += 2) {
    lon += path[index] ?? 0;
    lat += path[index + 1] ?? 0;
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
  }
  return { south, west, height: north - south, width: east - west };
}

/** The room that the lines take on a device. They travel compressed, in far less. */
export function storedBytesOf(lines: StreetLine[]): number {
  // A name is kept for drawing, and again for searching.
  const bytesOf = ({ name, path }: StreetLine) =>
    ROW_BYTES + path.join().length + 2 * (name?.length ?? 0);
  return lines.reduce((sum, line) => sum + bytesOf(line), 0);
}
