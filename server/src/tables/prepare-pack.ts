import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { pack, type Contents } from '@changing-table/core/wire/pack';
import { encode, encodeAsRead } from '../http/encoding.ts';
import type { Cacheable } from '../http/send-cacheable.ts';

export const PACK_TYPE = 'application/x-ndjson';

/** Packs a slice at a time and compresses on another thread, so that requests go on meanwhile. */
export async function preparePack(contents: Contents, version: string): Promise<Cacheable> {
  const lines: Buffer[] = [];
  for (const line of pack(contents)) {
    lines.push(Buffer.from(line));
    await nextTurn();
  }
  const compressed = {
    br: await buffer(encodeAsRead(lines, 'br', 'small')),
    gzip: await buffer(encodeAsRead(lines, 'gzip', 'small')),
  };
  return {
    type: `${PACK_TYPE}; charset=utf-8`,
    version,
    // An old world is no harm: the app asks for its changes at once.
    sharedSeconds: contents.kind === 'world' ? 300 : 10,
    body: (encoding) =>
      encoding === 'identity' ? encode(lines, encoding, 'quick') : compressed[encoding],
  };
}
