import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { encodingFor, type Encoding } from './encoding.ts';
import { returnTray } from './trays.ts';

/** A reply that is the same for everybody. */
export interface Cacheable {
  type: string;
  /** Changes whenever the content does. */
  version: string;
  /** How long a CDN may answer without asking. Apps and browsers always ask. */
  sharedSeconds: number;
  body: (encoding: Encoding) => Buffer | Readable | Promise<Buffer | Readable>;
}

export async function sendCacheable(reply: FastifyReply, cacheable: Cacheable) {
  const { headers } = reply.request;
  const tag = `"${cacheable.version}"`;
  reply.headers({
    etag: `W/${tag}`,
    vary: 'accept-encoding',
    'cache-control': `public, max-age=0, s-maxage=${cacheable.sharedSeconds}`,
  });
  if (headers['if-none-match']?.includes(tag)) return reply.code(304).send();

  const encoding = encodingFor(headers['accept-encoding']);
  const body = await cacheable.body(encoding);
  reply.raw.once('finish', () => returnTray(body));
  if (encoding !== 'identity') reply.header('content-encoding', encoding);
  return reply.type(cacheable.type).send(body);
}
