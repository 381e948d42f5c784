import { wrapLon, type Point } from '@changing-table/core/geo';
import type { Camera } from '../../ui/map-view.ts';
import type { MapTarget } from '../frame/routes.ts';

export const WORLD_VIEW: Camera = { lat: 35, lon: 5, zoom: 0.8 };
/** A few minutes' walk in each direction. */
export const STREET_ZOOM = 14.5;
export const DOOR_ZOOM = 16;

const WORLD_POINTS = 512;

const degreesPerPoint = (zoom: number) => 360 / (WORLD_POINTS * 2 ** zoom);
const shrinkAt = (lat: number) => Math.cos((lat * Math.PI) / 180);

/** Shows all of a target's box, if it has one. */
export function cameraFor(
  { lat, lon, bbox }: MapTarget,
  window: { width: number; height: number },
): Camera {
  if (!bbox) return { lat, lon, zoom: STREET_ZOOM };
  const [south, west, north, east] = bbox;
  const needed = Math.max(
    Math.abs(wrapLon(east - west)) / window.width,
    (north - south) / shrinkAt(lat) / window.height,
  );
  return { lat, lon, zoom: Math.min(DOOR_ZOOM, Math.log2(degreesPerPoint(0) / needed)) };
}

/** Puts a point some way above the middle of the map. */
export function cameraBelow({ lat, lon }: Point, points: number, zoom: number): Camera {
  return { lat: lat - points * degreesPerPoint(zoom) * shrinkAt(lat), lon, zoom };
}

/** Maps report the camera that they were given with small errors. */
export function differs(one: Camera, other: Camera): boolean {
  const apart = Math.hypot(one.lat - other.lat, wrapLon(one.lon - other.lon));
  return Math.abs(one.zoom - other.zoom) > 0.05 || apart > 4 * degreesPerPoint(one.zoom);
}
