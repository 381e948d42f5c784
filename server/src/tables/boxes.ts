import type { Box } from '@changing-table/core/geo';
import { formatBbox, widenBox } from '@changing-table/core/wire/bbox';
import { LRUCache } from 'lru-cache';
import { encode, encodeAsRead, type Encoding } from '../http/encoding.ts';
import type { Cacheable } from '../http/send-cacheable.ts';
import type { Entry, TableIndex } from './table-index.ts';

const TABLES_A_PART = 1000;
const MOST_TABLES_KEPT_A_BOX = 20_000;

/** The replies to `/tables` for one state of the index. */
export function createBoxReplies(index: TableIndex, version: string): (box: Box) => Cacheable {
  const kept = new LRUCache<string, Buffer, () => Promise<Buffer>>({
    max: 2000,
    maxSize: 32_000_000,
    sizeCalculation: (body) => body.length,
    fetchMethod: (_key, _stale, { context: compress }) => compress(),
    ignoreFetchAbort: true,
  });

  function bodyOf(box: Box, encoding: Encoding) {
    const key = `${formatBbox(box)} ${encoding}`;
    const ready = kept.get(key);
    if (ready) return ready;

    // Every app in a region asks for the same widened box. Any other is unlikely to come again.
    const entries = index.within(box);
    const worthKeeping =
      encoding !== 'identity' &&
      entries.length <= MOST_TABLES_KEPT_A_BOX &&
      formatBbox(widenBox(box)) === formatBbox(box);
    return worthKeeping
      ? kept.forceFetch(key, { context: () => encode(jsonArray(entries), encoding) })
      : encodeAsRead(jsonArray(entries), encoding);
  }

  return (box) => ({
    type: 'application/json; charset=utf-8',
    version,
    sharedSeconds: 10,
    body: (encoding) => bodyOf(box, encoding),
  });
}

function* jsonArray(entries: Entry[]): Generator<Buffer> {
  if (entries.length === 0) yield Buffer.from('[]');
  for (let start = 0; start < entries.length; start += TABLES_A_PART) {
    const end = start + TABLES_A_PART;
    const pieces = entries.slice(start, end).map(({ json }) => json);
    if (end >= entries.length) pieces.push(Buffer.from(']'));
    const part = Buffer.concat(pieces);
    // The bracket takes the place of the first comma.
    if (start === 0) part.write('[');
    yield part;
  }
}
