import { wrapLon, type Point } from '@changing-table/core/geo';

const METRES_PER_DEGREE = 111_195;

export function offset(from: Point, eastM: number, northM: number): Point {
  const width = METRES_PER_DEGREE * Math.cos((from.lat * Math.PI) / 180);
  return { lat: from.lat + northM / METRES_PER_DEGREE, lon: wrapLon(from.lon + eastM / width) };
}
