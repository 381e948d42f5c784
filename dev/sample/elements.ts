import type { Point } from '@changing-table/core/geo';
import type { OsmElement, OsmType, Tags } from '@changing-table/core/osm';

/** An object of which only the centre is known. */
export interface Place extends Point {
  type: OsmType;
  id: number;
  version: number;
  timestamp: string;
  tags: Tags;
}

/** Above every id in OpenStreetMap. */
const FIRST_OUTLINE_ID = 20_000_000_000;
const HALF_SIDE = 0.0001;
const CORNERS = [
  [-1, -1],
  [-1, 1],
  [1, 1],
  [1, -1],
] as const;

/** Whole objects: a way or relation gets an outline whose box has the centre as its midpoint. */
export function elementsOf(places: Place[]): OsmElement[] {
  let nextId = FIRST_OUTLINE_ID;

  return places.flatMap(({ type, id, version, timestamp, tags, lat, lon }): OsmElement[] => {
    const own = { id, version, timestamp, tags };
    if (type === 'node') return [{ type, ...own, lat: stored(lat), lon: stored(lon) }];

    const part = () => ({ id: nextId++, version: 1, timestamp, tags: {} });
    const corners = CORNERS.map(([north, east]): OsmElement => {
      const corner = { lat: stored(lat + north * HALF_SIDE), lon: stored(lon + east * HALF_SIDE) };
      return { type: 'node', ...part(), ...corner };
    });
    const nodes = [...corners, ...corners.slice(0, 1)].map((corner) => corner.id);
    if (type === 'way') return [...corners, { type, ...own, nodes }];

    const outline: OsmElement = { type: 'way', ...part(), nodes };
    const members = [{ type: outline.type, ref: outline.id, role: 'outer' }];
    return [...corners, outline, { type, ...own, members }];
  });
}

/** OpenStreetMap keeps seven decimals. */
function stored(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}
