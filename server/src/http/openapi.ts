import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../package.json' with { type: 'json' };

/** Serves a document of the routes that are added after this call. */
export async function describeRoutes(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Changing Table Map',
        version: manifest.version,
        description: 'Baby changing tables. Data © OpenStreetMap contributors, ODbL 1.0.',
      },
    },
  });
  api.get('/openapi.json', { schema: { summary: 'This document' } }, () => api.swagger());
}
