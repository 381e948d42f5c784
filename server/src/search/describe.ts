import { boxAround, distanceM } from '@changing-table/core/geo';
import { parseRef, refOf } from '@changing-table/core/osm';
import {
  labelOf,
  MAX_RESULTS,
  spotResult,
  type SearchResult,
} from '@changing-table/core/search/result';
import { keyOf } from '@changing-table/core/search/text';
import type { Pool } from 'pg';
import type { Match, PlaceMatch } from './match.ts';
import { countryName } from './places/countries.ts';
import { surroundingsOf, type Surroundings } from './places/surroundings.ts';
import { streetLineOf } from './sites/address.ts';
import type { Site } from './sites/site.ts';

/** How far apart two of one name can be and still be the same. */
const SAME_WITHIN_M = { table: 30, address: 200, street: 3000 };

/** The first few different things among ranked matches, each with a label of its own. */
export async function describe(pool: Pool, ranked: Match[], text: string): Promise<SearchResult[]> {
  const chosen: Match[] = [];
  for (const match of ranked) {
    if (!chosen.some((earlier) => isSame(earlier, match))) chosen.push(match);
    if (chosen.length === MAX_RESULTS) break;
  }

  const sites = chosen.flatMap((match) => ('site' in match ? [match.site] : []));
  const surroundings = await surroundingsOf(pool, sites);
  const resultOf = (match: Match, inFull: boolean) =>
    'site' in match
      ? siteResult(match.site, surroundings[sites.indexOf(match.site)])
      : placeResult(match, text, inFull);

  const brief = chosen.map((match) => resultOf(match, false));
  const fuller = chosen.map((match, at) => resultOf(match, hasNamesake(brief, at)));
  return fuller.map((result, at) => (hasNamesake(fuller, at) ? withPosition(result) : result));
}

function isSame(a: Match, b: Match): boolean {
  if ('place' in a && 'place' in b) {
    // Berlin the city is also Berlin the state.
    const overlap = distanceM(a.place, b.place) < Math.min(a.place.radius, b.place.radius);
    const namedAlike = a.place.name === b.place.name && a.place.country === b.place.country;
    return (
      namedAlike && (overlap || (b.place.kind === 'region' && a.place.region === b.place.name))
    );
  }
  return 'site' in a && 'site' in b && isSameSite(a.site, b.site);
}

function isSameSite(a: Site, b: Site): boolean {
  const fields = ['kind', 'name', 'street', 'number'] as const;
  return (
    fields.every((field) => a[field] === b[field]) &&
    (!a.city || !b.city || a.city === b.city) &&
    distanceM(a, b) <= SAME_WITHIN_M[a.kind]
  );
}

function placeResult({ place, spellings, reading }: PlaceMatch, text: string, inFull: boolean) {
  const typed = text.normalize('NFC').toLowerCase();
  const asTyped = (name: string) => name.startsWith(typed) || typed.includes(name);
  const otherName = spellings.find((each) => asTyped(each.toLowerCase())) ?? spellings[0];
  const name = !otherName || keyOf(place.name).startsWith(reading.key) ? place.name : otherName;
  const county = inFull ? place.county : null;
  // "State of Berlin" adds nothing to Berlin.
  const region = inFull || !place.region?.includes(place.name) ? place.region : null;
  return {
    label: labelOf(name, place.name, county, region, countryName(place.country)),
    name,
    lat: place.lat,
    lon: place.lon,
    bbox: boxAround(place, place.radius),
    kind: place.kind === 'region' ? 'region' : 'town',
  } satisfies SearchResult;
}

function siteResult(site: Site, { district, town, country }: Partial<Surroundings> = {}) {
  const table = site.kind === 'table' && parseRef(site.source);
  const result = spotResult(site.kind, site, [
    site.name,
    streetLineOf(site, country),
    district,
    site.city ?? town,
    country && countryName(country),
  ]);
  return table ? { ...result, tableRef: refOf(table) } : result;
}

function hasNamesake(results: SearchResult[], at: number): boolean {
  return results.some(({ label }, other) => other !== at && label === results[at]?.label);
}

function withPosition(result: SearchResult): SearchResult {
  return {
    ...result,
    label: `${result.label}, ${result.lat.toFixed(3)}° ${result.lon.toFixed(3)}°`,
  };
}
