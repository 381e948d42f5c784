import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import { unzip } from './archive.ts';

/** Sends bytes as they are kept, and unpacks them only for a client that cannot. */
export async function sendStored(
  reply: FastifyReply,
  { bytes, gzipped }: { bytes: Buffer; gzipped: boolean },
  headers: Record<string, string>,
): Promise<FastifyReply> {
  const takesGzip = negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip']) !== null;
  const body = gzipped && !takesGzip ? await unzip(bytes) : bytes;
  if (gzipped && takesGzip) reply.header('content-encoding', 'gzip');
  return reply.headers({ ...headers, vary: 'accept-encoding' }).send(body);
}
