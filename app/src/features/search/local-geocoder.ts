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
      .slice(0, MAX_RESULTS)
      .map(({ result }) => result);
  }

  return {
    async search(text) {
      // The device holds no house numbers, so "Marienplatz 8, München" is next tried as a street.
      const street = wordsOf(text.replace(/(\p{L}.*?)[,\d].*/u, '$1')).filter(
        (word) => !/\d/.test(word),
      );
      for (const attempt of new Set([keyOf(text), street.join('')])) {
        const results = attempt ? await find(attempt) : [];
        if (results.length > 0) return results;
      }
      return [];
    },
  };
}

/** The whole name beats its start, which beats any other part of the label. */
function fitOf({ name, label }: SearchResult, key: string): number {
  const names = spellingsOf(name).map(keyOf);
  if (names.includes(key)) return 3;
  if (names.some((each) => each.startsWith(key))) return 2;
  return spellingsOf(label).some((each) => keyOf(each).includes(key)) ? 1 : 0;
}
