import { distanceM } from '@changing-table/core/geo';
import { MAX_RESULTS } from '@changing-table/core/search/result';
import type { Pool } from 'pg';
import { allKeysOf, lastKeyWith } from '../keys.ts';
import type { PlaceMatch } from '../match.ts';
import { namesArea } from '../query/area.ts';
import type { Reading } from '../query/readings.ts';
import { countryKeys } from './countries.ts';
import type { Place, PlaceName } from './place.ts';

const MOST_NAMESAKES = 5;

type Row = Place & PlaceName;

/** The places that some words stand for, the likeliest first. */
export type PlacesCalled = (words: string[]) => Place[];

export async function findPlaces(pool: Pool, readings: Reading[]) {
  const wholeKeys = readings.flatMap(({ key, area }) => [
    key,
    ...splitsOf(area).map(([key]) => key),
  ]);
  const prefixes = readings.filter(canBeUnfinished).map(({ key }) => key);
  const { rows, byKey } = await selectNames(pool, wholeKeys, prefixes);

  const known = new Map<string, Place[]>();
  const placesCalled: PlacesCalled = (words) => {
    const places =
      known.get(words.join(' ')) ??
      splitsOf(words)
        .flatMap(([key, area]) => (byKey.get(key) ?? []).filter(liesIn({ area, leads: true })))
        .sort((a, b) => b.weight - a.weight)
        .slice(0, MOST_NAMESAKES);
    known.set(words.join(' '), places);
    return places;
  };

  const matches = readings.flatMap((reading) => {
    const named = canBeUnfinished(reading)
      ? rows.filter(({ key }) => key.startsWith(reading.key))
      : (byKey.get(reading.key) ?? []);
    return named.flatMap((place) => {
      const inArea = liesIn(reading)(place) || placesCalled(reading.area).some(surrounds(place));
      return inArea || reading.leads ? matchOf(reading, place, inArea) : [];
    });
  });
  return { matches, placesCalled };
}

/** Every place that is called just as a reading says, wherever it lies. */
export async function findNamesakes(pool: Pool, readings: Reading[]): Promise<PlaceMatch[]> {
  const keys = readings.map(({ key }) => key);
  const { byKey } = await selectNames(pool, keys, []);
  return readings.flatMap((reading) =>
    (byKey.get(reading.key) ?? []).map((place) => matchOf(reading, place, false)),
  );
}

function matchOf(reading: Reading, place: Row, inArea: boolean): PlaceMatch {
  const { key, weight, spellings } = place;
  return { reading, place, weight, spellings, exact: key === reading.key, inArea };
}

async function selectNames(pool: Pool, wholeKeys: string[], prefixes: string[]) {
  const { rows } = await pool.query<Row>({
    name: 'find places',
    text: FIND,
    values: [[...new Set(wholeKeys)], prefixes, prefixes.map(lastKeyWith)],
  });
  const byKey = new Map<string, Row[]>();
  for (const row of rows) byKey.set(row.key, [...(byKey.get(row.key) ?? []), row]);
  return { rows, byKey };
}

// A large town has several names with one prefix.
const FIND = `
  SELECT places.*, key, spellings, weight
  FROM (
    SELECT * FROM place_names WHERE key = ANY ($1)
    UNION ALL
    SELECT best.* FROM unnest($2::text[], $3::text[]) AS range (first, last), LATERAL (
      SELECT * FROM place_names
      WHERE left(key, 2) = left(first, 2) AND key > first AND key < last
      ORDER BY weight DESC LIMIT ${4 * MAX_RESULTS}
    ) AS best
  ) AS names
  JOIN places ON id = place`;

function canBeUnfinished({ area, slip }: Reading): boolean {
  return area.length === 0 && !slip;
}

function splitsOf(words: string[]): [key: string, rest: string[]][] {
  return words.map((_, at) => [words.slice(0, at + 1).join(''), words.slice(at + 1)]);
}

/** "Texas", "TX" and "USA" for one Paris. */
export function liesIn(reading: Pick<Reading, 'area' | 'leads'>) {
  return (place: Place) => reading.area.length === 0 || namesArea(reading, areaKeysOf(place));
}

/** A long text asks about each Santa Maria dozens of times. */
const areaKeys = new WeakMap<Place, string[]>();

function areaKeysOf(place: Place): string[] {
  const { name, county, region, region_code, country } = place;
  const keys = areaKeys.get(place) ?? [
    ...allKeysOf(name, county, region, region_code),
    ...countryKeys(country),
  ];
  areaKeys.set(place, keys);
  return keys;
}

/** "München" for Schwabing. */
function surrounds(place: Place) {
  return (town: Place) => town.kind === 'town' && distanceM(town, place) <= town.radius;
}
