import type { Point } from '@changing-table/core/geo';
import type { OsmType, Tags } from '@changing-table/core/osm';
import type { Place } from './elements.ts';
import type { Random, Weighted } from './random.ts';

const TYPES: Weighted<[type: OsmType, highestId: number]> = [
  [76, ['node', 13_000_000_000]],
  [23, ['way', 1_400_000_000]],
  [1, ['relation', 19_000_000]],
];
const LAST_EDIT_S = Date.parse('2026-06-01T00:00:00Z') / 1000;
const YEAR_S = 365 * 86_400;

export type PlaceInventor = (random: Random, point: Point, tags: Tags) => Place;

/** Gives each place a type, a history, and an id that it has given to no other. */
export function createPlaceInventor(): PlaceInventor {
  const taken = new Set<number>();

  return (random, { lat, lon }, tags) => {
    const [type, highestId] = random.weighted(TYPES);
    let id = random.whole(1_000_000, highestId);
    while (taken.has(id)) id++;
    taken.add(id);

    const editedS = LAST_EDIT_S - Math.round(Math.abs(random.normal()) * 2 * YEAR_S);
    return {
      type,
      id,
      lat,
      lon,
      version: 1 + Math.floor(Math.abs(random.normal()) * 7),
      timestamp: new Date(editedS * 1000).toISOString().replace('.000', ''),
      tags: type === 'relation' ? { ...tags, type: 'multipolygon' } : tags,
    };
  };
}
