import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'pg';
import type { Log } from '../log.ts';
import { reasonOf } from '../reason.ts';
import { createBackOff } from '../upstream/back-off.ts';
import { loadPlacesDownTo } from './places/load-places.ts';
import { indexTables } from './sites/index-tables.ts';

/** Cities first: they are few, and most of what people look for. */
const [CITIES, TOWNS, EVERY_PLACE] = [200_000, 15_000, 0];
const PAUSE_MS = 1000;

/** Loads the places if nobody has, and keeps the tables' names current, in the background. */
export function keepSearchFilled(pool: Pool, path: string, log: Log) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const load = (population: number) => loadPlacesDownTo(pool, population, { path, signal });

  /** Repeats the work until it resolves to true. */
  async function persist(failure: string, work: () => Promise<boolean | void>) {
    const backOff = createBackOff({ firstMs: PAUSE_MS, longestMs: 60_000 });
    while (!signal.aborted) {
      try {
        if (await work()) return;
        backOff.succeeded();
      } catch (error) {
        if (!signal.aborted) log.error({ reason: reasonOf(error) }, failure);
        backOff.failed(error);
      }
      await sleep(Math.max(PAUSE_MS, backOff.remainingMs()), null, { signal }).catch(() => {});
    }
  }

  // If this fails, the next attempt reports why.
  const firstAttempt = Promise.allSettled([load(CITIES)]);
  const jobs = Promise.all([
    persist('Could not load the places for search', async () => {
      await firstAttempt;
      return (await load(CITIES)) && (await load(TOWNS)) && load(EVERY_PLACE);
    }),
    persist('Could not index the tables for search', () => indexTables(pool, signal)),
  ]);

  return {
    /** Never rejects. */
    firstAttempt,
    async stop() {
      stopping.abort();
      await jobs;
    },
  };
}
