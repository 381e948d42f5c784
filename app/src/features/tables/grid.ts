import { latOfNorthing, northingOf, type Box, type Point } from '@changing-table/core/geo';

/** A position in whole points of the map at `GRID_ZOOM`, from its top left corner. */
export interface GridPoint {
  x: number;
  y: number;
}

/** The closest that every map can zoom. A point is then 30 cm at the equator. */
export const GRID_ZOOM = 18;

const SIZE = 512 * 2 ** GRID_ZOOM;

export function toGrid({ lat, lon }: Point): GridPoint {
  const step = (share: number) => Math.min(SIZE - 1, Math.max(0, Math.floor(share * SIZE)));
  return { x: step(0.5 + lon / 360), y: step(0.5 - northingOf(lat) / 360) };
}

export function fromGrid({ x, y }: GridPoint): Point {
  return { lat: latOfNorthing((0.5 - y / SIZE) * 360), lon: (x / SIZE - 0.5) * 360 };
}

/** Turns the parameter that `rectanglesOf` makes into rows. */
export const RECTANGLES = `rectangles (x0, x1, y0, y1) AS MATERIALIZED (
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?))`;

/** A box widened to whole squares of side 2^shift: one rectangle, or two across the date line. */
export function rectanglesOf([south, west, north, east]: Box, shift = 0): string {
  const [first, last] = [toGrid({ lat: north, lon: west }), toGrid({ lat: south, lon: east })];
  const rest = 2 ** shift - 1;
  const [left, right] = [first.x & ~rest, last.x | rest];
  const between = (x0: number, x1: number) => [x0, x1, first.y & ~rest, last.y | rest];
  return JSON.stringify(
    west <= east
      ? [between(left, right)]
      : [between(0, right), between(Math.max(left, right + 1), SIZE)],
  );
}
