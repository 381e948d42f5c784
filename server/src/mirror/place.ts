import { centreOf } from '@changing-table/core/centre';
import { partRefsOf, refOfElement } from '@changing-table/core/element-refs';
import type { OsmElement, TableRef } from '@changing-table/core/osm';
import { UNPLACED, type Placing } from './sighting.ts';

/** Places an element by the others that came with it, provided that all its nodes are among them. */
export function placeAmong(elements: OsmElement[]): (element: OsmElement) => Placing {
  // Built on demand, as nearly no diff has a way to place.
  let byRef: Map<TableRef, OsmElement> | undefined;

  function withParts(element: OsmElement | undefined): (OsmElement | undefined)[] {
    if (!element || element.type === 'node') return [element];
    const known = (byRef ??= new Map(elements.map((one) => [refOfElement(one), one])));
    // Like Overpass and the editing API, leave member relations out.
    const refs = partRefsOf(element).filter((ref) => !ref.startsWith('relation'));
    return [element, ...refs.flatMap((ref) => withParts(known.get(ref)))];
  }

  return (element) => {
    const parts = withParts(element);
    if (!parts.every((part) => part !== undefined)) return UNPLACED;
    const nodes = parts.filter((part) => part.type === 'node');
    const lostANode = element.type !== 'node' && nodes.some(({ lat }) => Number.isNaN(lat));
    if (lostANode) return UNPLACED;
    const times = parts.map(({ timestamp }) => Date.parse(timestamp) || 0);
    return {
      position: element.type === 'node' ? { lat: element.lat, lon: element.lon } : centreOf(nodes),
      placedAt: times.reduce((a, b) => Math.max(a, b)),
    };
  };
}
