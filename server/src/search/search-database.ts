import type { SearchResult } from '@changing-table/core/search/result';
import type { Pool } from 'pg';
import { findByParts } from './by-parts.ts';
import { describe } from './describe.ts';
import { rank, scoreOf, type Match } from './match.ts';
import { findPlaces } from './places/find-places.ts';
import { readingsOf, type Reading } from './query/readings.ts';
import { correct } from './query/typos.ts';
import { findSites } from './sites/find-sites.ts';

/** The whole name of a town of 30,000, or the start of a city's. */
const BEYOND_DOUBT = 6.5;

export interface Findings {
  results: SearchResult[];
  /** False if they are only a guess at part of the text. */
  fitWholeText: boolean;
}

export async function searchDatabase(pool: Pool, text: string): Promise<Findings> {
  const readings = readingsOf(text);
  const asTyped = await find(pool, readings);
  const corrected = await find(pool, await correct(pool, inDoubt(readings, asTyped)));

  const ranked = rank([...asTyped, ...corrected]);
  const byParts = ranked.some(({ inArea }) => inArea) ? [] : await findByParts(pool, text);
  return {
    results: await describe(pool, [...byParts, ...ranked], text),
    fitWholeText: ranked.some(({ inArea, reading }) => inArea && reading.ignored === 0),
  };
}

/** The readings that may hold a slip, given what they found as they are. */
function inDoubt(readings: Reading[], matches: Match[]): Reading[] {
  const fitting = matches.filter(({ inArea }) => inArea);
  if (fitting.length === 0) return readings;
  const isSure = (match: Match) => scoreOf(match) >= BEYOND_DOUBT;
  return fitting.some(isSure) ? [] : readings.filter(({ area }) => area.length === 0);
}

async function find(pool: Pool, readings: Reading[]): Promise<Match[]> {
  if (readings.length === 0) return [];
  const { matches, placesCalled } = await findPlaces(pool, readings);
  return [...matches, ...(await findSites(pool, readings, placesCalled))];
}
