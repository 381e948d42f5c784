import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Log } from '../log.ts';
import type { Settings } from '../settings.ts';
import { describeRoutes } from './openapi.ts';
import { answerError } from './problems.ts';
import { limitRate } from './rate-limit.ts';

const GRACE_MS = 5000;

/** A server without routes, with all that every route shares. */
export async function createApi(
  { rateLimit, trustProxy }: Pick<Settings, 'rateLimit' | 'trustProxy'>,
  log: Log,
): Promise<FastifyInstance> {
  const api = Fastify({
    // Fastify's own log lines hold addresses and queries.
    logger: false,
    trustProxy,
    // A phone that loses its signal never closes its connection.
    connectionTimeout: 90_000,
    frameworkErrors: answerError(log),
  });
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerError(log));

  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    done();
  });
  api.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.url ?? null;
    log.info({ route, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, 'Answered');
    done();
  });

  // Every reply is public and no request carries credentials, so any origin may read them.
  await api.register(cors, {
    methods: ['GET', 'HEAD'],
    exposedHeaders: '*',
  });
  if (rateLimit > 0) await limitRate(api, rateLimit);
  await describeRoutes(api);
  return api;
}

/** Lets the replies under way finish, but waits only a few seconds for a stalled client. */
export async function closeApi(api: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => api.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => api.server.closeAllConnections(), GRACE_MS);
  try {
    await api.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}
