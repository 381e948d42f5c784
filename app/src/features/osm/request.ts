import type { z } from 'zod';
import type { FetchOptions, Network } from '../../services.ts';
import { exchange } from '../server/exchange.ts';
import { ServerError } from '../server/server-error.ts';
import { OsmError, refusalOf } from './refusal.ts';

/** The largest real reply is the map around a point in a city centre, at a few megabytes. */
const MAX_REPLY_BYTES = 24_000_000;

/** One call to OpenStreetMap. It rejects with an `OsmError`, also when `read` throws. */
export async function request<Reply>(
  network: Pick<Network, 'fetch'>,
  url: string,
  read: (body: string) => Reply,
  options: FetchOptions & { maxBytes?: number } = {},
): Promise<Reply> {
  try {
    const { status, lines } = await exchange(network, url, {
      maxBytes: MAX_REPLY_BYTES,
      ...options,
    });
    const body = lines.join('\n');
    if (status === 200) return read(body);
    const isSentence = /^\s*[^\s<]/.test(body);
    throw new OsmError(refusalOf(status, body), isSentence ? body : `HTTP ${status}`, status);
  } catch (error) {
    if (error instanceof OsmError) throw error;
    const tooLarge = error instanceof ServerError && error.failure === 'tooLarge';
    // An unreadable 200 is what a Wi-Fi network's sign-in page looks like.
    throw tooLarge ? new OsmError('rejected', 'The reply is too large') : new OsmError('offline');
  }
}

export function asJson<Reply>(schema: z.ZodType<Reply>): (body: string) => Reply {
  return (body) => schema.parse(JSON.parse(body));
}

export function bearer(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}
