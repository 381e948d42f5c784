import { createHistory } from '@changing-table/dev/osm/history';
import { toOsmChange } from '@changing-table/dev/osm/xml';
import fc from 'fast-check';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { parseState } from '../../src/mirror/feed.ts';
import { readOsmXml } from '../../src/mirror/osm-xml.ts';
import { readManifest, readReply } from '../../src/mirror/overpass-replies.ts';
import { around, oldTables, SPOT, TABLE, useMirrors } from '../support/a-mirror.ts';

const aMirror = useMirrors();

async function* inChunks(file, size = Infinity) {
  const bytes = Buffer.from(file);
  for (let start = 0; start < bytes.length; start += size) {
    yield bytes.subarray(start, start + size);
  }
}

async function readDiff(chunks) {
  const batches = [];
  for await (const batch of readOsmXml(chunks, 'osmChange')) batches.push(batch);
  return batches.flat();
}

/** The file with a few bytes lost, added or replaced. */
const damaged = (file) =>
  fc
    .tuple(fc.nat(file.length), fc.nat(12), fc.oneof(fc.string(), fc.uint8Array({ maxLength: 4 })))
    .map(([at, lost, added]) => {
      const bytes = Buffer.from(file);
      return Buffer.concat([bytes.subarray(0, at), Buffer.from(added), bytes.subarray(at + lost)]);
    });

/** A refusal is one of our own sentences, and never a slip such as reading from undefined. */
const expectNamedCause = (error) => {
  expect(error.constructor).toBe(Error);
  expect(error.message).toMatch(/^(Its?|The|A|One|Element|node|way|relation)\b[^\n]{10,300}$/);
};

const history = createHistory(oldTables(1), () => 0);
history.addWay(around(SPOT), { ...TABLE, name: 'Café' });
history.addRelation([{ type: 'way', ref: 1, role: 'outer' }], TABLE);
history.remove('node/1');
const DIFF = toOsmChange(history.edits).trim();
const STATE = 'timestamp=2026-01-02T03\\:04\\:05Z\nsequenceNumber=6205195\n';
const MANIFEST = `@type\t@id\t@version\t@lat\t@lon\t@count\n${oldTables(12)
  .map(({ id }) => `node\t${id}\t1\t48.0000000\t-11.5000000\t\n`)
  .join('')}count\t0\t\t\t\t12`;
const REPLY = JSON.stringify({
  osm3s: { timestamp_osm_base: '2026-01-02T03:04:05Z' },
  elements: [...oldTables(2), { type: 'count', id: 0, tags: { total: '2' } }],
});

describe.each([
  ['a diff', DIFF, readDiff],
  ['a gzipped diff', gzipSync(DIFF), readDiff],
  ['a state file', STATE, async (chunks) => parseState(String((await chunks.next()).value))],
  ['a manifest', MANIFEST, readManifest],
  ['an Overpass reply', REPLY, readReply],
])('%s', (_, file, read) => {
  test('is refused wherever it is cut', async () => {
    const bytes = Buffer.from(file);
    await read(inChunks(bytes));
    for (let length = 0; length < bytes.length; length++) {
      const outcome = await read(inChunks(bytes.subarray(0, length))).catch((error) => error);
      expectNamedCause(outcome);
    }
  });

  test('is read or refused with a cause, however it is damaged', async () => {
    await fc.assert(
      fc.asyncProperty(damaged(file), async (bytes) => {
        await read(inChunks(bytes)).catch(expectNamedCause);
      }),
      { numRuns: 1000 },
    );
  });
});

test('any tags survive a diff, wherever its chunks are split', async () => {
  const words = fc.string({
    unit: fc.oneof(
      fc.constantFrom(...'<>&"\'\n\t ;#'.split('')),
      fc.string({ unit: 'grapheme', maxLength: 1 }),
    ),
  });
  const keys = words.filter((key) => key !== '__proto__');
  await fc.assert(
    fc.asyncProperty(
      fc.dictionary(keys, words),
      fc.integer({ min: 1, max: 50 }),
      async (tags, size) => {
        const edits = createHistory([]).commit([{ type: 'node', id: 1, ...SPOT, tags }]);
        const [node] = await readDiff(inChunks(toOsmChange(edits), size));
        expect(node.tags).toEqual(tags);
      },
    ),
  );
});

test('tags that are awkward for a database are stored as they came', async () => {
  const tags = { ...TABLE, name: 'nul \u0000, half \ud83c, \\u0000 and "quotes"', constructor: '' };
  const { served } = await aMirror({ elements: [{ ...oldTables(1)[0], tags }] });
  expect((await served())['node/1'].tags).toEqual(tags);
});

test.each([
  ['lat="91" lon="0" timestamp="2026-01-01T00:00:00Z"', 'node/9 has no valid position'],
  ['lat="" lon="" timestamp="2026-01-01T00:00:00Z"', 'node/9 has no valid position'],
  ['lat="1" lon="1" timestamp="soon"', 'node/9 has no valid timestamp'],
])('a table with %s is refused', async (attributes, reason) => {
  const { faults, follow } = await aMirror();
  const node = `<node id="9" version="1" ${attributes}><tag k="changing_table" v="yes"/></node>`;
  faults.inject(/osc\.gz/, {
    status: 200,
    body: `<osmChange><create>${node}</create></osmChange>`,
  });
  await expect(follow()).rejects.toThrow(reason);
});

test('a reply with a base in another form names that field', async () => {
  const reply = inChunks(REPLY.replace('2026-01-02T03', '2026-01-02 03'));
  await expect(readReply(reply)).rejects.toThrow('no valid "osm3s.timestamp_osm_base"');
});

test('entities that a diff declares itself are not expanded', async () => {
  const file = '<!DOCTYPE osmChange [<!ENTITY a "aaaa">]><osmChange generator="&a;"/>';
  await expect(readDiff(inChunks(file))).rejects.toThrow('undefined entity');
});
