import { buffer } from 'node:stream/consumers';
import type { Box } from '@changing-table/core/geo';
import { formatBbox, widenBox } from '@changing-table/core/wire/bbox';
import { LRUCache } from 'lru-cache';
import { encode, encodeAsRead, isLong, type Encoding } from '../http/encoding.ts';
import { openInTurn } from '../http/long-replies.ts';
import type { Cacheable } from '../http/send-cacheable.ts';
import type { TableIndex } from './table-index.ts';

/** Room for each table in several boxes and both encodings. */
const KEPT_BYTES_A_TABLE = 500;

const [OPEN, CLOSE]: [Buffer, Buffer] = [Buffer.from('['), Buffer.from(']')];

/** The replies to `/tables` for one state of the index. */
export function createBoxReplies(index: TableIndex, version: string): (box: Box) => Cacheable {
  const kept = new LRUCache<string, Buffer, () => Promise<Buffer>>({
    max: 2000,
    maxSize: (index.count() + 1) * KEPT_BYTES_A_TABLE,
    sizeCalculation: (body) => body.length,
    fetchMethod: (_key, _stale, { context: compress }) => compress(),
    ignoreFetchAbort: true,
  });

  const piecesOf = (box: Box) => jsonArray(index.within(box).map(({ json }) => json));

  function bodyOf(box: Box, encoding: Encoding) {
    const key = isWidenedCity(box) && encoding !== 'identity' && `${formatBbox(box)} ${encoding}`;
    const ready = key && kept.get(key);
    if (ready) return ready;
    if (key) return kept.forceFetch(key, { context: () => encodeToKeep(piecesOf(box), encoding) });

    const pieces = piecesOf(box);
    if (!isLong(pieces)) return encode(pieces, encoding, 'quick');
    // Found afresh, so that a reply holds nothing while it waits.
    return openInTurn(() => encodeAsRead(piecesOf(box), encoding, 'quick'));
  }

  return (box) => ({
    type: 'application/json; charset=utf-8',
    version,
    sharedSeconds: 10,
    body: (encoding) => bodyOf(box, encoding),
  });
}

/** Every app in a region asks for the same such box. Any other is unlikely to come again. */
function isWidenedCity(box: Box): boolean {
  const [south, west, north, east] = box;
  const width = west <= east ? east - west : east - west + 360;
  const isWidened = widenBox(box).every((edge, side) => edge === box[side]);
  return isWidened && north - south <= 4 && width <= 4;
}

async function encodeToKeep(pieces: Buffer[], encoding: Encoding): Promise<Buffer> {
  const body = encode(pieces, encoding, 'small');
  return Buffer.isBuffer(body) ? body : buffer(body);
}

function jsonArray(itemsAfterCommas: Buffer[]): Buffer[] {
  const first = itemsAfterCommas.slice(0, 1).map((item) => item.subarray(1));
  return [OPEN].concat(first, itemsAfterCommas.slice(1), [CLOSE]);
}
