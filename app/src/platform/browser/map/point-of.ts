import { wrapLon, type Point } from '@changing-table/core/geo';
import type { LngLat } from 'maplibre-gl';

/** MapLibre's longitudes run on past the date line, into its copies of the world. */
export function pointOf({ lat, lng }: LngLat): Point {
  return { lat, lon: wrapLon(lng) };
}
