import { wrapLon, type Point } from './geo.ts';

/** The middle of the points' bounding box, which is what Overpass calls a centre. */
export function centreOf(points: Point[]): Point | null {
  const [first] = points;
  if (!first) return null;
  // Measuring from one of the points keeps a building on the date line in one piece.
  const eastward = middleOf(points.map(({ lon }) => wrapLon(lon - first.lon)));
  return {
    lat: toOsmPrecision(middleOf(points.map(({ lat }) => lat))),
    lon: toOsmPrecision(wrapLon(first.lon + eastward)),
  };
}

function middleOf(values: number[]): number {
  const lowest = values.reduce((a, b) => Math.min(a, b));
  const highest = values.reduce((a, b) => Math.max(a, b));
  return (lowest + highest) / 2;
}

export function toOsmPrecision(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}
