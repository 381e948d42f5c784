import { distanceM, type Point } from '@changing-table/core/geo';
import type { OsmElement } from '@changing-table/core/osm';
import { elementsOf, type Place } from './elements.ts';
import { createPlaceInventor, type PlaceInventor } from './invent-place.ts';
import { inventTableTags } from './invent-tags.ts';
import { offset } from './offset.ts';
import { createRandom, type Random } from './random.ts';
import { REGIONS } from './regions.ts';

/** From 26,000 tables up, a seed gives the same 900 here, and no others within 100 km. */
export const STEADY_CITY: Point = { lat: 52.52, lon: 13.405 };

const LARGEST_CITY = 900;
const KEEP_CLEAR_M = 140_000;

/** Exactly `count` listed tables, with the nodes and ways that outline some of them. */
export function generateTables(count: number, seed: number): OsmElement[] {
  const [random, invent] = [createRandom(seed), createPlaceInventor()];
  const size = Math.min(LARGEST_CITY, Math.ceil(count * 0.035));
  return elementsOf([
    ...inventCity(random, invent, STEADY_CITY, size),
    ...inventRestOfWorld(random, invent, count - size),
  ]);
}

export function inventRestOfWorld(random: Random, invent: PlaceInventor, count: number): Place[] {
  const largest = Math.min(LARGEST_CITY, Math.ceil(count / 10));
  const places: Place[] = [];
  while (places.length < count) {
    const [lat, lon, spreadKm] = random.weighted(REGIONS);
    const centre = scatter(random, { lat, lon }, spreadKm * 1000);
    if (distanceM(centre, STEADY_CITY) < KEEP_CLEAR_M) continue;

    // Zipf's law: a town with twice the tables is half as common.
    const size = Math.floor(1 / random.between(1 / (largest + 1), 1));
    places.push(...inventCity(random, invent, centre, Math.min(size, count - places.length)));
  }
  return places;
}

function inventCity(random: Random, invent: PlaceInventor, centre: Point, size: number): Place[] {
  const spreadM = 200 * Math.sqrt(size);
  return Array.from({ length: size }, () => {
    const point = scatter(random, centre, spreadM * random.between(0.2, 1));
    return invent(random, point, inventTableTags(random));
  });
}

function scatter(random: Random, centre: Point, spreadM: number): Point {
  return offset(centre, random.normal() * spreadM, random.normal() * spreadM);
}
