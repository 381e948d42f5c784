import { middleOf } from '@changing-table/core/cities/city-box';
import { refOf } from '@changing-table/core/osm';
import { MAX_RESULTS, spotResult, type SearchResult } from '@changing-table/core/search/result';
import { keyOf, spellingsOf, wordsOf } from '@changing-table/core/search/text';
import type { CitiesFeature } from '../cities/cities.ts';
import { titleOf } from '../language/kinds.ts';
import { resultOfPlace, type PlacesFeature } from '../places/places.ts';
import type { TablesFeature } from '../tables/tables.ts';
import type { Geocoder } from './geocoder.ts';

/** Enough that the best are among them, as the stores do not rank. */
const CANDIDATES = 200;
const MOST_WORDS = 6;

interface Dependencies {
  tables: Pick<TablesFeature, 'findByName'>;
  places: Pick<PlacesFeature, 'store'>;
  cities: Pick<CitiesFeature, 'store' | 'findStreets'>;
}

/** Searches what is on the device. */
export function createLocalGeocoder({ tables, places, cities }: Dependencies): Geocoder {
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
    return candidates
      .map((result, order) => ({ result, order, fit: fitOf(result, key) }))
      .filter(({ fit }) => fit > 0)
      .sort((a, b) => b.fit - a.fit || a.order - b.order)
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
