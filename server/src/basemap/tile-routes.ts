import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { problemSchema } from '../http/problems.ts';
import type { Archive } from './archive.ts';
import { sendStored } from './send-stored.ts';
import { tileNumber } from './tile-number.ts';

const MAX_ZOOM = 22;
const TILE_TYPE = 'application/vnd.mapbox-vector-tile';
const NO_BASEMAP = { message: 'This server has no tiles: BASEMAP is not set.' };

const tileJsonSchema = z.object({
  tilejson: z.string(),
  tiles: z.array(z.string()).describe('Relative to this document, so right behind any proxy.'),
  minzoom: z.int(),
  maxzoom: z.int(),
  attribution: z.string(),
  vector_layers: z.array(z.looseObject({ id: z.string() })),
});

const index = tileNumber(2 ** MAX_ZOOM - 1);
const tileSchema = z
  .object({ z: tileNumber(MAX_ZOOM), x: index, y: index })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, {
    path: ['x'],
    error: 'and y must be below 2 to the power of z',
    when: ({ issues }) => issues.length === 0,
  });

export const tileRoutes: FastifyPluginAsyncZod<{ archive: Archive | null }> = async (
  api,
  { archive },
) => {
  api.get('/tiles.json', {
    schema: {
      summary: 'The TileJSON of the basemap',
      response: { 200: tileJsonSchema, 404: problemSchema, 502: problemSchema },
    },
    async handler(_request, reply) {
      if (!archive) return reply.code(404).send(NO_BASEMAP);
      return { tilejson: '3.0.0', tiles: ['tiles/{z}/{x}/{y}.pbf'], ...(await archive.describe()) };
    },
  });

  api.get('/tiles/:z/:x/:y.pbf', {
    schema: {
      summary: 'A vector tile in the OpenMapTiles schema',
      params: tileSchema,
      response: {
        200: { content: { [TILE_TYPE]: { schema: z.string().meta({ format: 'binary' }) } } },
        204: z.undefined().describe('The basemap has no such tile.'),
        404: problemSchema,
        502: problemSchema,
      },
    },
    async handler({ params }, reply) {
      if (!archive) return reply.code(404).send(NO_BASEMAP);
      const tile = await archive.readAsStored(params);
      const caching = { 'cache-control': 'public, max-age=86400' };
      if (!tile) return reply.code(204).headers(caching).send(undefined);
      return sendStored(reply, tile, { ...caching, 'content-type': TILE_TYPE });
    },
  });
};
