import type { Pool } from 'pg';
import type { Log } from '../log.ts';
import { repeat } from '../repeat.ts';
import { loadPlacesDownTo } from './places/load-places.ts';
import { indexTables } from './sites/index-tables.ts';

/** Cities first: they are few, and most of what people look for. */
const [CITIES, TOWNS, EVERY_PLACE] = [200_000, 15_000, 0];
const PACE = { everyMs: 1000, afterFailure: { firstMs: 1000, longestMs: 60_000 } };

/** Loads the places if nobody has, and keeps the tables' names current, in the background. */
export function keepSearchFilled(pool: Pool, path: string, log: Log) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const load = (population: number) => loadPlacesDownTo(pool, population, { path, signal });

  // If this fails, the next attempt reports why.
  const firstAttempt = Promise.allSettled([load(CITIES)]);
  async function loadAll() {
    await firstAttempt;
    return (await load(CITIES)) && (await load(TOWNS)) && load(EVERY_PLACE);
  }
  const jobs = [
    { run: loadAll, failure: 'Cannot load the places for search' },
    { run: () => indexTables(pool, signal), failure: 'Cannot index the tables for search' },
  ].map((job) => repeat({ ...job, ...PACE }, { log, signal }));

  return {
    /** Never rejects. */
    firstAttempt,
    async stop() {
      stopping.abort();
      await Promise.all(jobs);
    },
  };
}
