export interface Point {
  lat: number;
  lon: number;
}

/** West above east wraps the date line. */
export type Box = readonly [south: number, west: number, north: number, east: number];

export const WORLD: Box = [-90, -180, 90, 180];

export const DIRECTIONS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type Direction = (typeof DIRECTIONS)[number];

const EARTH_RADIUS_M = 6_371_000;
const RADIAN = Math.PI / 180;

export function distanceM(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIAN) / 2) ** 2 +
    Math.cos(from.lat * RADIAN) *
      Math.cos(to.lat * RADIAN) *
      Math.sin(((to.lon - from.lon) * RADIAN) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Degrees clockwise from north, at the start of the shortest way. */
export function bearing(from: Point, to: Point): number {
  const [start, end, across] = [from.lat * RADIAN, to.lat * RADIAN, (to.lon - from.lon) * RADIAN];
  const east = Math.sin(across) * Math.cos(end);
  const north =
    Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(across);
  return (Math.atan2(east, north) / RADIAN + 360) % 360;
}

export function directionOf(degrees: number): Direction {
  return DIRECTIONS[Math.round(degrees / 45)] ?? 'n';
}

export function wrapLon(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

/** A box from edges that may run past the poles or around the world, as a map's do. */
export function boxOf(south: number, west: number, north: number, east: number): Box {
  const [bottom, top] = [Math.max(-90, south), Math.min(90, north)];
  return east - west >= 360
    ? [bottom, -180, top, 180]
    : [bottom, wrapLon(west), top, wrapLon(east)];
}

/** The smallest box that holds every point within the radius. */
export function boxAround({ lat, lon }: Point, radiusM: number): Box {
  const angle = radiusM / EARTH_RADIUS_M;
  const height = angle / RADIAN;
  const holdsPole = Math.abs(lat) + height >= 90;
  const width = holdsPole ? 180 : Math.asin(Math.sin(angle) / Math.cos(lat * RADIAN)) / RADIAN;
  return boxOf(lat - height, lon - width, lat + height, lon + width);
}

/** One box, or its two halves where it wraps: indexes know nothing of the date line. */
export function splitAtDateLine(box: Box): Box[] {
  const [south, west, north, east] = box;
  if (west <= east) return [box];
  return [
    [south, west, north, 180],
    [south, -180, north, east],
  ];
}

export function boxHolds([south, west, north, east]: Box, { lat, lon }: Point): boolean {
  if (lat < south || lat > north) return false;
  return west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
}

/** How far up a Mercator map a latitude lies, measured in degrees of longitude. */
export function northingOf(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIAN)) / RADIAN;
}

export function latOfNorthing(northing: number): number {
  return Math.atan(Math.sinh(northing * RADIAN)) / RADIAN;
}
