import type { Point } from '@changing-table/core/geo';
import type { OsmElement, Tags } from '@changing-table/core/osm';
import { offset } from '@changing-table/dev/sample/offset';

/** Where each test's user stands, unless it moves them. */
export const HOME: Point = { lat: 52.52, lon: 13.405 };

export const north = (metres: number, from = HOME) => offset(from, 0, metres);
export const east = (metres: number, from = HOME) => offset(from, metres, 0);

export function geolocationOf({ lat, lon }: Point, accuracy = 10) {
  return { latitude: lat, longitude: lon, accuracy };
}

/** The object `node/<id>`. */
export function place(id: number, { lat, lon }: Point, tags: Tags): OsmElement {
  return { type: 'node', id, version: 1, timestamp: '2026-05-01T10:00:00Z', lat, lon, tags };
}

/** Public toilets with a table. `room` is a `changing_table:location`, or null for a grey pin. */
export function table(id: number, at: Point, room: string | null, tags: Tags = {}): OsmElement {
  return place(id, at, {
    amenity: 'toilets',
    changing_table: 'yes',
    ...(room && { 'changing_table:location': room }),
    ...tags,
  });
}
