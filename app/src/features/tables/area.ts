import { splitAtDateLine, type Box, type Point } from '@changing-table/core/geo';
import { formatBbox } from '@changing-table/core/wire/bbox';

const AREA_DEGREES = 2;

const edgeBelow = (degrees: number) => Math.floor(degrees / AREA_DEGREES) * AREA_DEGREES;

/**
 * The square of the 2° grid that holds a point, as a `bbox`. Only this one is asked for: to ask for
 * a neighbour too would tell the server that the point is near their common edge.
 */
export function areaOf({ lat, lon }: Point): string {
  const [south, west] = [edgeBelow(Math.min(lat, 89)), edgeBelow(Math.min(lon, 179))];
  return formatBbox([south, west, south + AREA_DEGREES, west + AREA_DEGREES]);
}

export function areasCover(areas: ReadonlyMap<string, unknown>, box: Box): boolean {
  for (const [south, west, north, east] of splitAtDateLine(box)) {
    for (let lat = edgeBelow(south); lat <= north; lat += AREA_DEGREES) {
      for (let lon = edgeBelow(west); lon <= east; lon += AREA_DEGREES) {
        if (!areas.has(areaOf({ lat, lon }))) return false;
      }
    }
  }
  return true;
}
