import { searchResultSchema } from '@changing-table/core/search/result';
import { lengthOf, MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@changing-table/core/search/text';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import { z } from 'zod';
import { createPool } from '../database/pool.ts';
import type { Log } from '../log.ts';
import type { Settings } from '../settings.ts';
import { keepSearchFilled } from './keep-search-filled.ts';
import { createPhoton, mergeWithPhoton } from './photon.ts';
import { BUNDLED_DUMP } from './places/dump.ts';
import { searchDatabase } from './search-database.ts';

const MOST_SEARCHES_AT_ONCE = 5;

const schema = {
  summary: 'Towns, regions, tables, streets and addresses that fit a text, the best first',
  querystring: z.object({
    q: z
      .string({ error: 'must be given once' })
      .trim()
      .refine(
        (q) => lengthOf(q) >= MIN_QUERY_LENGTH,
        `must be at least ${MIN_QUERY_LENGTH} characters`,
      )
      .refine(
        (q) => lengthOf(q) <= MAX_QUERY_LENGTH,
        `must be at most ${MAX_QUERY_LENGTH} characters`,
      ),
  }),
  response: { 200: z.array(searchResultSchema) },
};

interface Options {
  pool: Pool;
  log: Log;
  settings: Pick<Settings, 'databaseUrl' | 'placesFile' | 'photonUrl' | 'contact'>;
}

/** `/search`, and the background work that fills it for as long as the server runs. */
export const searchRoutes: FastifyPluginAsyncZod<Options> = async (
  api,
  { pool, log, settings },
) => {
  const { placesFile = BUNDLED_DUMP, photonUrl, contact } = settings;
  const askPhoton = photonUrl ? createPhoton(photonUrl, contact, log) : null;
  const filling = keepSearchFilled(pool, placesFile, log);
  api.addHook('preClose', () => filling.stop());

  // Searches queue for their own connections, so that no number of them can hold up the mirror.
  const searching = createPool(settings.databaseUrl, log, {
    max: MOST_SEARCHES_AT_ONCE,
    onConnect: (client) => client.query(`SET statement_timeout = '10s'`),
  });
  api.addHook('onClose', () => searching.end());

  api.get('/search', { schema }, async ({ query: { q } }) => {
    // In a new database's first seconds, a late answer is better than "nothing found".
    await filling.firstAttempt;
    const [ours, photons] = await Promise.all([searchDatabase(searching, q), askPhoton?.(q)]);
    return photons ? mergeWithPhoton(ours, photons) : ours.results;
  });
};
