import type { Point } from '@changing-table/core/geo';
import type { OsmElement, Tags } from '@changing-table/core/osm';
import { pointOf, pointsOf } from './bend.ts';
import type { House } from './houses.ts';
import type { Road } from './lay-out.ts';
import { centreOf } from './plot.ts';

/** The town's streets and house numbers, as an OpenStreetMap extract would hold them. */
export function addressesOf(roads: Road[], houses: House[]): OsmElement[] {
  const history = { version: 1, timestamp: '2026-01-01T00:00:00Z' };
  const nodes: OsmElement[] = [];
  const addNode = (point: Point, tags: Tags = {}) =>
    nodes.push({ type: 'node', id: nodes.length + 1, ...history, ...point, tags });

  const lastNumbers = new Map<string, number>();
  for (const { plot, street } of houses) {
    const number = (lastNumbers.get(street) ?? 0) + 1;
    lastNumbers.set(street, number);
    addNode(pointOf(centreOf(plot)), {
      'addr:street': street,
      'addr:housenumber': String(number),
      'addr:city': 'Berlin',
    });
  }

  const ways = roads.map((road, index): OsmElement => {
    const tags = { highway: road.class === 'minor' ? 'residential' : road.class, name: road.name };
    const ids = pointsOf(road.ends).map((point) => addNode(point));
    return { type: 'way', id: index + 1, ...history, tags, nodes: ids };
  });
  return [...nodes, ...ways];
}
