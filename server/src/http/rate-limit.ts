import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

const ADDRESSES_REMEMBERED = 50_000;

export async function limitRate(api: FastifyInstance, requestsAMinute: number): Promise<void> {
  await api.register(rateLimit, {
    max: requestsAMinute,
    timeWindow: '1 minute',
    cache: ADDRESSES_REMEMBERED,
    // A CDN would hand one caller's count to everybody.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
}
