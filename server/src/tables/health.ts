import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { answerNotReady, problemSchema } from '../http/problems.ts';
import type { LiveCatalogue } from './live-catalogue.ts';

const STALLED_AFTER_SECONDS = 600;

const healthSchema = z.object({
  mirror: z
    .enum(['live', 'stalled'])
    .describe(`Stalled when the lag is over ${STALLED_AFTER_SECONDS} seconds.`),
  database: z.enum(['reachable', 'unreachable']),
  tables: z.int(),
  lagSeconds: z.int().describe('How far the tables are behind OpenStreetMap.'),
  lastRefresh: z.iso.datetime(),
  asOf: z.iso.datetime(),
  epoch: z.string(),
});

const route = {
  config: { rateLimit: false as const },
  schema: {
    summary: 'Whether tables are served, and how fresh they are',
    description: 'Stays 200 through any outage behind it: old tables beat none.',
    response: { 200: healthSchema, 503: problemSchema },
  },
};

export const healthRoute: FastifyPluginAsyncZod<{ live: LiveCatalogue }> = async (
  api,
  { live },
) => {
  api.get('/health', route, async (_request, reply) => {
    const catalogue = live.current();
    if (!catalogue) return answerNotReady(reply);

    const { epoch, asOf, refreshedAt } = catalogue.stamp();
    const lagSeconds = Math.max(0, Math.round((Date.now() - Date.parse(asOf)) / 1000));
    return reply.send({
      mirror: lagSeconds > STALLED_AFTER_SECONDS ? 'stalled' : 'live',
      database: live.reachesDatabase() ? 'reachable' : 'unreachable',
      tables: catalogue.count(),
      lagSeconds,
      lastRefresh: refreshedAt.toISOString(),
      asOf,
      epoch,
    });
  });
};
