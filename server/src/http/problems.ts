import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Log } from '../log.ts';

export const problemSchema = z.object({ message: z.string().describe('Names the cause.') });

export function answerError(log: Log) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const { statusCode = 500, validation } = error;
    // A route may have described its reply before it failed.
    reply.header('cache-control', 'no-store').removeHeader('etag').removeHeader('content-encoding');
    reply.type('application/json');

    if (validation) {
      const causes = validation.map(
        ({ instancePath, message }) => `${instancePath.split('/')[1]} ${message}.`,
      );
      reply.code(400).send({ message: [...new Set(causes)].join(' ').trim() });
    } else if (statusCode < 500) {
      reply.code(statusCode).send({ message: error.message });
    } else {
      log.error({ route: request.routeOptions.url, ...withoutMessage(error) }, 'A request failed');
      reply.code(500).send({ message: 'The server failed to answer. Try again later.' });
    }
  };
}

/** An empty list here would tell a parent that there is no table. */
export function answerNotReady(reply: FastifyReply): FastifyReply {
  const message = 'Not ready: the tables are still being loaded.';
  return reply.code(503).header('retry-after', 5).send({ message });
}

/** A message may quote what the user sent. */
function withoutMessage({ name, code, message, stack = '' }: FastifyError) {
  return { error: name, code, stack: stack.replace(message, '').match(/(?<=^ +at ).*/gm) };
}
