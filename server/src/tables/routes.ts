import { tableSchema } from '@changing-table/core/table';
import { bboxSchema } from '@changing-table/core/wire/bbox';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { answerNotReady, problemSchema } from '../http/problems.ts';
import { sendCacheable } from '../http/send-cacheable.ts';
import { DAYS_KEPT } from './change-log.ts';
import type { LiveCatalogue } from './live-catalogue.ts';
import { PACK_TYPE } from './prepare-pack.ts';

const problems = { 400: problemSchema, 429: problemSchema, 503: problemSchema };

const packed = {
  description: 'A pack: a header line, then one line of columns for each slice of tables.',
  content: { [PACK_TYPE]: { schema: z.string() } },
};

const tablesRoute = {
  summary: 'The tables in a box',
  querystring: z.object({
    bbox: bboxSchema.describe('south,west,north,east. West above east wraps the date line.'),
  }),
  response: { 200: z.array(tableSchema), ...problems },
};

const worldRoute = {
  summary: 'Every table, packed',
  querystring: z.object({
    epoch: z
      .string({ error: 'must be given once' })
      .optional()
      .describe('Insists on this epoch, so that no cache answers with the one before.'),
  }),
  response: { 200: packed, ...problems },
};

const changesRoute = {
  summary: 'The tables changed or removed since a UTC day began, packed',
  description: `More than ${DAYS_KEPT} days back, the pack's kind is start-over.`,
  params: z.object({ day: z.iso.date({ error: 'must be a date such as 2026-05-31' }) }),
  response: { 200: packed, ...problems },
};

export const tableRoutes: FastifyPluginAsyncZod<{ live: LiveCatalogue }> = async (
  api,
  { live },
) => {
  api.get('/tables', { schema: tablesRoute }, async ({ query }, reply) => {
    const catalogue = live.current();
    if (!catalogue) return answerNotReady(reply);
    return sendCacheable(reply, catalogue.tablesIn(query.bbox));
  });

  api.get('/world', { schema: worldRoute }, async ({ query: { epoch } }, reply) => {
    const catalogue = live.current();
    if (!catalogue || (epoch && epoch !== catalogue.stamp().epoch)) return answerNotReady(reply);
    return sendCacheable(reply, catalogue.world());
  });

  api.get('/world/changes/:day', { schema: changesRoute }, async ({ params }, reply) => {
    const catalogue = live.current();
    if (!catalogue) return answerNotReady(reply);
    return sendCacheable(reply, await catalogue.changesSince(params.day));
  });
};
