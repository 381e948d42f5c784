import { fitsACity } from '@changing-table/core/cities/city-box';
import {
  CELL_ZOOM,
  streetCellSchema,
  streetPlanSchema,
} from '@changing-table/core/cities/street-cells';
import { bboxSchema } from '@changing-table/core/wire/bbox';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { problemSchema } from '../http/problems.ts';
import type { Archive } from './archive.ts';
import { sendStored } from './send-stored.ts';
import { createStreets } from './streets.ts';
import { tileNumber } from './tile-number.ts';

const cityBoxSchema = bboxSchema.refine(fitsACity, {
  error: 'must be at most 50 km high and 50 km wide',
  when: ({ issues }) => issues.length === 0,
});
const cellNumber = tileNumber(2 ** CELL_ZOOM - 1);

export const streetRoutes: FastifyPluginAsyncZod<{ archive: Archive | null }> = async (
  api,
  { archive },
) => {
  const streets = archive && createStreets(archive);

  api.get('/streets', {
    schema: {
      summary: "The cells that hold a city's streets, with their sizes",
      querystring: z.object({ bbox: cityBoxSchema }),
      response: { 200: streetPlanSchema, 502: problemSchema },
    },
    handler: async ({ query }) => streets?.plan(query.bbox) ?? { edition: 'none', cells: [] },
  });

  api.get('/streets/:x/:y', {
    schema: {
      summary: `The streets and water that a walker needs in a tile of zoom ${CELL_ZOOM}`,
      params: z.object({ x: cellNumber, y: cellNumber }),
      response: { 200: streetCellSchema, 404: problemSchema, 502: problemSchema },
    },
    async handler({ params }, reply) {
      if (!streets) {
        return reply.code(404).send({ message: 'This server has no streets: BASEMAP is not set.' });
      }
      const cell = { bytes: await streets.gzippedCell(params), gzipped: true };
      return sendStored(reply, cell, { 'content-type': 'application/json; charset=utf-8' });
    },
  });
};
