import { middleOf } from '@changing-table/core/cities/city-box';
import { distanceM } from '@changing-table/core/geo';
import { refOf } from '@changing-table/core/osm';
import { MAX_RESULTS, spotResult, type SearchResult } from '@changing-table/core/search/result';
import { keyOf, spellingsOf, wordsOf } from '@changing-table/core/search/text';
import type { CitiesFeature } from '../cities/cities.ts';
import { titleOf } from '../language/kinds.ts';
import type { LocationFeature } from '../location/location.ts';
import { resultOfPlace, type PlacesFeature } from '../places/places.ts';
import type { TablesFeature } from '../tables/tables.ts';
import type { Geocoder } from './geocoder.ts';

/** Enough that the best are among them, as the stores do not rank. */
const CANDIDATES = 500;
const NEARBY_M = 50_000;
const MOST_WORDS = 6;

interface Dependencies {
  tables: Pick<TablesFeature, 'findByName'>;
  places: Pick<PlacesFeature, 'store'>;
  cities: Pick<CitiesFeature, 'store' | 'findStreets'>;
  location: Pick<LocationFeature, 'store'>;
}

/** Searches what is on the device. Nothing leaves it, so what is nearby can come first. */
export function createLocalGeocoder({ tables, places, cities, location }: Dependencies): Geocoder {
  async function find(key: string): Promise<SearchResult[]> {
    const candidates = [
      ...places.store.getState().places.map(resultOfPlace),
      ...cities.store.getState().cities.map(({ label, name, bbox }): SearchResult => ({
        label,
        name,
        ...middleOf(bbox),
        bbox,
        kind: 'town',
      })),
      ...(await cities.findStreets(key, CANDIDATES)).map((street) =>
        spotResult('street', street, [street.name, street.city]),
      ),
      ...(await tables.findByName(key, CANDIDATES)).map((table) => ({
        ...spotResult('table', table, [titleOf(table), table.street]),
        tableRef: refOf(table),
      })),
    ];
    const { picked, fix } = location.store.getState();
    const origin = picked ?? fix;
    return candidates
      .map((result) => ({
        result,
        fit: fitOf(result, key),
        metres: origin ? distanceM(origin, result) : 0,
      }))
      .filter(({ fit }) => fit > 0)
      .sort(
        (a, b) =>
          Number(a.metres > NEARBY_M) - Number(b.metres > NEARBY_M) ||
          b.fit - a.fit ||
          a.metres - b.metres,
      )
      .map(({ result }) => result)
      .filter(isFirstOfItsTable)
      .slice(0, MAX_RESULTS);
  }

  return {
    async search(text) {
      for (const key of attemptsAt(text)) {
        const results = await find(key);
        if (results.length > 0) return results;
      }
      return [];
    },
  };
}

/** The device holds no house numbers, so "8 Marienplatz München" comes down to its street. */
function attemptsAt(text: string): Set<string> {
  const words = wordsOf(text);
  const named = words.filter((word) => !/\d/.test(word)).slice(0, MOST_WORDS);
  const shorter = named.map((_, dropped) => named.slice(0, named.length - dropped));
  return new Set([words, ...shorter].map((each) => each.join('')).filter(Boolean));
}

/** The whole name beats its start, which beats any other part of the label. */
function fitOf({ name, label }: SearchResult, key: string): number {
  const names = spellingsOf(name).map(keyOf);
  if (names.includes(key)) return 3;
  if (names.some((each) => each.startsWith(key))) return 2;
  return spellingsOf(label).some((each) => keyOf(each).includes(key)) ? 1 : 0;
}

/** A saved table is also among the tables. */
function isFirstOfItsTable({ tableRef }: SearchResult, at: number, all: SearchResult[]): boolean {
  return !tableRef || all.findIndex((other) => other.tableRef === tableRef) === at;
}
