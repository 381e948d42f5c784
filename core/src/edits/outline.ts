import { partRefsOf, refOfElement } from '../element-refs.ts';
import type { Point } from '../geo.ts';
import type { OsmElement } from '../osm.ts';
import type { TaggedPlace } from '../tags/read-table.ts';

/** Gives the points that draw an object, as far as these elements hold them. */
export function outlinesIn(elements: OsmElement[]): (element: OsmElement) => Point[] {
  const byRef = new Map(elements.map((element) => [refOfElement(element), element]));

  return function outlineOf(element): Point[] {
    if (element.type === 'node') return [element];
    return partRefsOf(element).flatMap((ref) => {
      const part = byRef.get(ref);
      // The mirror's positions leave member relations out too.
      return part && part.type !== 'relation' ? outlineOf(part) : [];
    });
  };
}

export function placeOf(element: OsmElement, { lat, lon }: Point): TaggedPlace {
  const { type, id, version, timestamp, tags } = element;
  return { osmType: type, osmId: id, lat, lon, version, editedAt: timestamp, tags };
}
