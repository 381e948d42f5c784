import { centreOf } from '@changing-table/core/centre';
import { partRefsOf } from '@changing-table/core/element-refs';
import type { OsmElement, TableRef } from '@changing-table/core/osm';
import { UNPLACED, type Placing } from './sighting.ts';

/** Places an element by those that came with it, provided that all its nodes are among them. */
export function placeBy(find: (ref: TableRef) => OsmElement | undefined) {
  function withParts(element: OsmElement | undefined): (OsmElement | undefined)[] {
    if (!element) return [undefined];
    // Like Overpass and the editing API, leave member relations out.
    const refs = partRefsOf(element).filter((ref) => !ref.startsWith('relation'));
    return [element, ...refs.flatMap((ref) => withParts(find(ref)))];
  }

  return (element: OsmElement): Placing => {
    const parts = withParts(element);
    if (!parts.every((part) => part !== undefined)) return UNPLACED;
    const placedAt = newestEditOf(parts);
    if (element.type === 'node')
      return { position: { lat: element.lat, lon: element.lon }, placedAt };
    const nodes = parts.filter((part) => part.type === 'node');
    const hasDeletedNode = nodes.some(({ lat }) => Number.isNaN(lat));
    return hasDeletedNode ? UNPLACED : { position: centreOf(nodes), placedAt };
  };
}

export function newestEditOf(elements: OsmElement[]): number {
  return elements.reduce((time, { timestamp }) => Math.max(time, Date.parse(timestamp) || 0), 0);
}
