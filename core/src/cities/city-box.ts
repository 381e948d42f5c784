import { boxOf, distanceM, wrapLon, type Box, type Point } from '../geo.ts';

const MAX_CITY_SIDE_M = 50_000;

const METRES_PER_DEGREE = distanceM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });
const MAX_HEIGHT = MAX_CITY_SIDE_M / METRES_PER_DEGREE;
/** A box made to be 50 km wide is not clipped for how it was measured or rounded. */
const SLACK = 1.01;

/** The box itself, or else the 50 × 50 km of it that lie around the centre. */
export function clipToCity(box: Box, centre: Point): Box {
  if (fitsACity(box)) return box;
  const [south, west, north] = box;
  const width = widthOf(box);
  const middle = west + width / 2;
  const lon = middle + wrapLon(centre.lon - middle);

  const [bottom, top] = windowAround(centre.lat, MAX_HEIGHT, south, north);
  const [left, right] = windowAround(lon, maxWidthBetween(bottom, top), west, west + width);
  return boxOf(bottom, left, top, right);
}

export function fitsACity(box: Box): boolean {
  const [south, , north] = box;
  return (
    north - south <= MAX_HEIGHT * SLACK && widthOf(box) <= maxWidthBetween(south, north) * SLACK
  );
}

export function middleOf(box: Box): Point {
  const [south, west, north] = box;
  return { lat: (south + north) / 2, lon: wrapLon(west + widthOf(box) / 2) };
}

function widthOf([, west, , east]: Box): number {
  return west <= east ? east - west : east - west + 360;
}

function maxWidthBetween(south: number, north: number): number {
  return MAX_HEIGHT / Math.cos((((south + north) / 2) * Math.PI) / 180);
}

function windowAround(centre: number, size: number, low: number, high: number): [number, number] {
  const start = Math.max(low, Math.min(centre - size / 2, high - size));
  return [start, Math.min(high, start + size)];
}
