import type { OsmElement, TableRef } from './osm.ts';

export function refOfElement({ type, id }: Pick<OsmElement, 'type' | 'id'>): TableRef {
  return `${type}/${id}`;
}

/** The nodes of a way, or the members of a relation. */
export function partRefsOf(element: OsmElement): TableRef[] {
  if (element.type === 'node') return [];
  return element.type === 'way'
    ? element.nodes.map((id) => refOfElement({ type: 'node', id }))
    : element.members.map(({ type, ref }) => refOfElement({ type, id: ref }));
}
