import { boxOf, type Point } from '@changing-table/core/geo';
import { fromGrid, GRID_ZOOM, toGrid } from '../../src/features/tables/grid.ts';

/** What a map of this size in points shows. */
export function viewportAt({ lat, lon }: Point, zoom: number, [width, height] = [390, 780]) {
  const { x, y } = toGrid({ lat, lon });
  const half = 2 ** (GRID_ZOOM - zoom) / 2;
  const first = fromGrid({ x: x - width * half, y: y + height * half });
  const last = fromGrid({ x: x + width * half, y: y - height * half });
  return { lat, lon, zoom, box: boxOf(first.lat, first.lon, last.lat, last.lon) };
}
