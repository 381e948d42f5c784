import { toOsmFile } from '@changing-table/dev/osm/xml';
import { truncate } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { MOST_STATE_BYTES } from '../../src/mirror/feed.ts';
import { MOST_OBJECT_BYTES, readOsmXml } from '../../src/mirror/osm-xml.ts';
import { MOST_REPLY_BYTES } from '../../src/mirror/overpass-replies.ts';
import { readMapFile } from '../../src/mirror/snapshot-file.ts';
import { aFile } from '../support/a-file.ts';
import { around, oldTables, SPOT, TABLE, useMirrors } from '../support/a-mirror.ts';

const aMirror = useMirrors();
const readDiff = (chunks, mostBytes?) =>
  Readable.from(readOsmXml(chunks, 'osmChange', mostBytes)).toArray();

/** A small reply that inflates to this many megabytes. */
const inflatingTo = (megabytes) => ({
  status: 200,
  headers: { 'content-encoding': 'gzip' },
  body: Buffer.concat(Array(megabytes).fill(gzipSync(Buffer.alloc(1e6, ' ')))),
});

describe('refuses at its limit', () => {
  test.each([
    ['an endless value', '<osmChange><node id="', '1'],
    ['an endless way', '<osmChange><way id="1" version="1">', '<nd ref="1234567890"/>'],
  ])('a diff with %s', async (_, start, filler) => {
    let sent = 0;
    async function* endless() {
      yield Buffer.from(start);
      const chunk = Buffer.from(filler.repeat(10_000));
      for (;;) yield ((sent += chunk.length), chunk);
    }
    await expect(readDiff(endless())).rejects.toThrow('larger than the limit of');
    expect(sent).toBeLessThan(MOST_OBJECT_BYTES * 1.1);
  });

  test('a state file', async () => {
    const { faults, follow } = await aMirror();
    faults.inject(/state\.txt/, { status: 200, body: '#'.repeat(MOST_STATE_BYTES + 1) });
    await expect(follow()).rejects.toThrow('sent more than the limit of');
  });

  test('a manifest', async () => {
    const { faults, refresh } = await aMirror();
    const body = Buffer.alloc(MOST_REPLY_BYTES.manifest + 1, 'x');
    faults.inject(/interpreter/, { status: 200, body });
    await expect(refresh()).rejects.toThrow('sent more than the limit of');
  });

  test('a diff of many small objects, counted as inflated', async () => {
    const diff = gzipSync(`<osmChange>${'<way id="1" version="1"/>'.repeat(50_000)}</osmChange>`);
    await expect(readDiff(Readable.from([diff]), 1e6)).rejects.toThrow('limit of 1 MB');
  });

  test('a map file with too many objects', async () => {
    const file = await aFile('tables.osm', toOsmFile(oldTables(3)));
    expect((await readMapFile(file, 3)).listed.size).toBe(3);
    await expect(readMapFile(file, 2)).rejects.toThrow('It holds over 2 objects');
  });

  test('an Overpass reply', async () => {
    const { faults, refresh } = await aMirror({ loaded: false });
    faults.inject(/interpreter/, inflatingTo(257));
    await expect(refresh()).rejects.toThrow('sent more than the limit of 256000000 bytes');
  });

  test('a saved Overpass reply', async () => {
    const { refresh } = await aMirror({ loaded: false });
    const file = await aFile('tables.json', '');
    await truncate(file, MOST_REPLY_BYTES.json + 1);
    await expect(refresh({ file })).rejects.toThrow('larger than the limit of 256 MB');
  });

  test('an outline', async () => {
    const { history, faults, follow, place } = await aMirror();
    const building = history.addWay(around(SPOT), { building: 'yes' });
    await follow();
    history.retag(building, TABLE);
    await follow();
    faults.inject(/full\.json/, inflatingTo(21));
    await expect(place()).rejects.toThrow('sent more than the limit of 20000000 bytes');
  });
});
