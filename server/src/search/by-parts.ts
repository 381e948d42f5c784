import { wordsOf } from '@changing-table/core/search/text';
import type { Pool } from 'pg';
import { rank, type Match, type PlaceMatch } from './match.ts';
import { findNamesakes, liesIn } from './places/find-places.ts';
import { townRadiusOf } from './places/place.ts';
import { hasNoDigit, readingsOf, type Reading } from './query/readings.ts';
import { findSites } from './sites/find-sites.ts';

const MOST_PARTS = 8;
const COMMA_OR_POSTCODE = /[,;\n、，]| (?=\d{4,6}\b)/;

interface Part {
  /** Without postcodes and house numbers. */
  words: string[];
  readings: Reading[];
}

/**
 * For a pasted address that holds something unknown, such as a hotel's name. Gives the town that
 * it names, and before that whatever its other parts find in that town.
 */
export async function findByParts(pool: Pool, text: string): Promise<Match[]> {
  const parts = text
    .split(COMMA_OR_POSTCODE)
    .map((part) => ({ words: wordsOf(part).filter(hasNoDigit), readings: readingsOf(part) }))
    .filter(({ words }) => words.length > 0)
    .slice(-MOST_PARTS);

  const town = await likeliestTown(pool, parts);
  if (!town) return [];

  // After the town come its region and country, which a shop may be named after.
  const own = parts.findIndex((part) => holdsNameOf(part, town));
  const readings = parts
    .flatMap(({ readings }, at) =>
      readings.filter(({ number, area }) => number || (at < own && area.length === 0)),
    )
    // One that leads would be looked for all over the world.
    .map((reading) => ({ ...reading, leads: false }));
  const sites = await findSites(pool, readings, () => [town.place]);
  return [...rank(sites.filter(({ exact }) => exact)), town];
}

/** The one that explains the most parts, with its name, region and country. */
async function likeliestTown(pool: Pool, parts: Part[]): Promise<PlaceMatch | undefined> {
  const names = parts.flatMap(({ readings }) => readings).filter(({ number }) => !number);
  const candidates = (await findNamesakes(pool, names)).flatMap((town) => {
    const explained = parts.map((part) => explains(town, part));
    const own = parts.findIndex((part) => holdsNameOf(part, town));
    if (!explained[own] && !standsOut(town)) return [];
    // Streets are named after towns too, but come earlier: "Via Roma 5, 50122 Firenze FI".
    const lateness = explained[own] ? 0 : (own + 1) / (parts.length + 1);
    return { town, fit: explained.filter(Boolean).length + lateness };
  });
  const otherWords = ({ reading }: PlaceMatch) => reading.area.length;
  return candidates.sort(
    (a, b) =>
      b.fit - a.fit || otherWords(a.town) - otherWords(b.town) || b.town.weight - a.town.weight,
  )[0]?.town;
}

function holdsNameOf(part: Part, town: PlaceMatch): boolean {
  return part.readings.includes(town.reading);
}

function explains(town: PlaceMatch, part: Part): boolean {
  const area = holdsNameOf(part, town) ? town.reading.area : part.words;
  return liesIn({ area, leads: false })(town.place);
}

/** Almost any word names some village, so among unknown words only a city's usual name counts. */
function standsOut({ place, weight }: PlaceMatch): boolean {
  return place.radius >= townRadiusOf(50_000) && weight >= 4;
}
