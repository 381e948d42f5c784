import type { FastifyError } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Log } from '../log.ts';
import { reasonOf } from '../reason.ts';
import { openArchive } from './archive.ts';
import { isRemote } from './sources.ts';
import { streetRoutes } from './street-routes.ts';
import { TooManyCellsError } from './streets.ts';
import { tileRoutes } from './tile-routes.ts';

interface Options {
  /** The path or address of a PMTiles archive. */
  basemap: string | undefined;
  log: Log;
}

export const basemapRoutes: FastifyPluginAsyncZod<Options> = async (api, { basemap, log }) => {
  const archive = basemap ? openArchive(basemap) : null;
  // Another host may be down for a moment, which is no reason to keep the tables from anyone.
  if (basemap && !isRemote(basemap)) {
    await archive?.describe().catch((error: unknown) => {
      throw new Error(`BASEMAP cannot be used. ${reasonOf(error)}`);
    });
  }

  api.setErrorHandler((error: FastifyError, _request, reply) => {
    if (error.statusCode) throw error;
    if (error instanceof TooManyCellsError) {
      const message = 'Too many cities are being prepared. Try again in a moment.';
      return reply.code(429).header('retry-after', 30).send({ message });
    }
    log.warn({ reason: reasonOf(error) }, 'BASEMAP could not be read');
    return reply.code(502).send({ message: 'The basemap could not be read. Try again later.' });
  });
  await api.register(tileRoutes, { archive });
  await api.register(streetRoutes, { archive });
};
