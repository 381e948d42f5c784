import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import pLimit from 'p-limit';

export const MOST_AT_ONCE = 8;
/** A slow reader keeps its reply after this, but no longer keeps others waiting. */
const TURN_MS = 10_000;

const inTurn = pLimit(MOST_AT_ONCE);

/** An open reply holds a compressor and its list of tables, whether or not anybody reads it. */
export function openInTurn(open: () => Readable): Promise<Readable> {
  return new Promise((resolve, reject) => {
    inTurn(() => {
      const body = open();
      resolve(body);
      return finished(body, { signal: AbortSignal.timeout(TURN_MS) });
    }).catch(reject);
  });
}
