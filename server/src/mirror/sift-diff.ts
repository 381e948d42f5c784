import { parseRef, type OsmElement, type TableRef } from '@changing-table/core/osm';
import { hasTable } from '@changing-table/core/tags/read-table';
import { placeBy } from './place.ts';
import type { KnownIds } from './rows.ts';
import { sight, type Sighting } from './sighting.ts';

const NODE_SLOTS = 65_536;

/**
 * Keeps the few entries of a diff that concern the mirror, and adds new tables to `known`. An entry
 * says nothing of the version before it, so a removed table is recognised only by its id.
 */
export async function siftDiff(diff: AsyncIterable<OsmElement[]>, known: KnownIds) {
  const sightings: Sighting[] = [];
  const nodes = createRecentNodes();
  for await (const elements of diff) {
    for (const element of elements) {
      if (element.type === 'node') nodes.add(element);
      if (hasTable(element.tags)) known[element.type].add(element.id);
      if (!known[element.type].has(element.id)) continue;
      // A copy, since each parsed string keeps the whole chunk that it was cut from in memory.
      sightings.push(structuredClone(sight(element, placeBy(nodes.find))));
    }
  }
  return sightings;
}

/** Fixed in size. New nodes come last and have consecutive ids, so they are the ones that stay. */
function createRecentNodes() {
  const slots = new Float64Array(3 * NODE_SLOTS);
  const slotOf = (id: number) => 3 * (id % NODE_SLOTS);
  return {
    add({ id, lat, lon }: Extract<OsmElement, { type: 'node' }>): void {
      slots.set([id, lat, lon], slotOf(id));
    },
    find: (ref: TableRef): OsmElement | undefined => {
      const key = parseRef(ref);
      if (key?.osmType !== 'node') return undefined;
      const [id, lat = NaN, lon = NaN] = slots.subarray(slotOf(key.osmId));
      if (id !== key.osmId) return undefined;
      return { type: 'node', id, lat, lon, version: 0, timestamp: '', tags: {} };
    },
  };
}
