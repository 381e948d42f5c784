import { buffer } from 'node:stream/consumers';
import type { Box } from '@changing-table/core/geo';
import { formatBbox, widenBox } from '@changing-table/core/wire/bbox';
import { LRUCache } from 'lru-cache';
import { encode, type Encoding } from '../http/encoding.ts';
import type { Cacheable } from '../http/send-cacheable.ts';
import type { TableIndex } from './table-index.ts';

const MOST_TABLES_KEPT_A_BOX = 20_000;
const [OPEN, CLOSE]: [Buffer, Buffer] = [Buffer.from('['), Buffer.from(']')];

/** The replies to `/tables` for one state of the index. */
export function createBoxReplies(index: TableIndex, version: string): (box: Box) => Cacheable {
  const kept = new LRUCache<string, Buffer, () => Promise<Buffer>>({
    max: 1000,
    maxSize: 16_000_000,
    sizeCalculation: (body) => body.length,
    fetchMethod: (_key, _stale, { context: compress }) => compress(),
    ignoreFetchAbort: true,
  });

  function bodyOf(box: Box, encoding: Encoding) {
    // Every app in a region asks for the same widened box. Any other is unlikely to come again.
    const isWidened = widenBox(box).every((edge, side) => edge === box[side]);
    const key = isWidened && encoding !== 'identity' && `${formatBbox(box)} ${encoding}`;
    const ready = key && kept.get(key);
    if (ready) return ready;

    const pieces = jsonArray(index.within(box).map(({ json }) => json));
    return key && pieces.length <= MOST_TABLES_KEPT_A_BOX
      ? kept.forceFetch(key, { context: () => encodeToKeep(pieces, encoding) })
      : encode(pieces, encoding, 'quick');
  }

  return (box) => ({
    type: 'application/json; charset=utf-8',
    version,
    sharedSeconds: 10,
    body: (encoding) => bodyOf(box, encoding),
  });
}

async function encodeToKeep(pieces: Buffer[], encoding: Encoding): Promise<Buffer> {
  const body = encode(pieces, encoding, 'small');
  return Buffer.isBuffer(body) ? body : buffer(body);
}

function jsonArray(itemsAfterCommas: Buffer[]): Buffer[] {
  const first = itemsAfterCommas.slice(0, 1).map((item) => item.subarray(1));
  return [OPEN].concat(first, itemsAfterCommas.slice(1), [CLOSE]);
}
