import { partRefsOf, refOfElement } from '@changing-table/core/element-refs';
import { boxHolds, WORLD, type Point } from '@changing-table/core/geo';
import type { OsmElement, TableRef, Tags } from '@changing-table/core/osm';
import { hasTable } from '@changing-table/core/tags/read-table';

export interface Placing {
  position: Point | null;
  /** When the position held, by OpenStreetMap's clock. Null while one is yet to be fetched. */
  placedAt: number | null;
}

/** One version of an object, as some source showed it. The mirror stores the best of each. */
export interface Sighting extends Placing {
  ref: TableRef;
  version: number;
  editedAt: number;
  /** Null if it has no table, which makes a stored sighting a tombstone. */
  tags: Tags | null;
  /** The nodes of a way, or the members of a relation. */
  parts: string;
}

export const UNPLACED: Placing = { position: null, placedAt: null };

/** About 10 cm: two sources may round one centre differently. */
const SAME_SPOT_DEGREES = 1e-6;

export function sight(element: OsmElement, place: (element: OsmElement) => Placing): Sighting {
  const { version, tags } = element;
  const ref = refOfElement(element);
  const editedAt = Date.parse(element.timestamp);
  if (!(editedAt >= 0)) throw new Error(`${ref} has no valid timestamp`);
  if (!hasTable(tags)) return { ref, version, editedAt, tags: null, parts: '', ...UNPLACED };

  const { position, placedAt } = place(element);
  if (position && !(boxHolds(WORLD, position) && Number.isFinite(position.lat))) {
    throw new Error(`${ref} has no valid position`);
  }
  return { ref, version, editedAt, tags, parts: partRefsOf(element).join(), position, placedAt };
}

export function isSameSpot(a: Point | null, b: Point | null): boolean {
  if (!a || !b) return a === b;
  return Math.max(Math.abs(a.lat - b.lat), Math.abs(a.lon - b.lon)) < SAME_SPOT_DEGREES;
}
