import { createReadStream, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasRealData, realData } from '../../../core/test/support/real-data.ts';
import { parseState } from '../../src/mirror/feed.ts';
import { readOsmXml } from '../../src/mirror/osm-xml.ts';
import { readManifest, readReply } from '../../src/mirror/overpass-replies.ts';
import { oldTables, SPOT, useMirrors } from '../support/a-mirror.ts';

const DIFFS = [
  'minute-2024-08-02.osc.gz',
  'minute-2016-07-19.osc',
  'deletes-without-coordinates.osc.gz',
];

async function readDiff(name) {
  const file = createReadStream(realData(`diffs/${name}`));
  const batches = [];
  for await (const batch of readOsmXml(file, 'osmChange')) batches.push(batch);
  return batches.flat();
}

describe.runIf(hasRealData)('real files', () => {
  const aMirror = useMirrors();

  // As counted in the output of `osmium cat -f opl`, without the tags of deleted objects.
  test.each([
    [DIFFS[0], { objects: 4613, ids: 41825623878604, versions: 7049, tags: 1231, parts: 8886 }],
    [DIFFS[1], { objects: 194, ids: 657047568019, versions: 266, tags: 162, parts: 526 }],
    [DIFFS[2], { objects: 18126, ids: 40385602842804, versions: 19443, tags: 927, parts: 5873 }],
  ])('%s is read as osmium reads it', async (name, expected) => {
    const elements = await readDiff(name);
    const sum = (count) => elements.reduce((total, element) => total + count(element), 0);
    expect({
      objects: elements.length,
      ids: sum(({ id }) => id),
      versions: sum(({ version }) => version),
      tags: sum(({ tags }) => Object.keys(tags).length),
      parts: sum(({ nodes, members }) => (nodes ?? members ?? []).length),
    }).toEqual(expected);
  });

  test.each(DIFFS)('%s removes the tables that it touches, but not if cut short', async (name) => {
    const touched = (await readDiff(name)).filter((one) => one.type === 'node' && one.version > 1);
    const [untouched] = oldTables(1);
    const elements = [untouched, ...touched.map(({ id }) => ({ ...untouched, id }))];
    const { history, faults, follow, dump, served } = await aMirror({ elements });
    await follow();
    const before = await dump();
    const body = readFileSync(realData(`diffs/${name}`));
    history.addNode(SPOT);

    for (const length of [1, body.length >> 1, body.length - 3]) {
      faults.inject(/osc\.gz/, { status: 200, body: body.subarray(0, length) });
      await expect(follow()).rejects.toThrow('cut short');
    }
    expect(await dump()).toEqual(before);

    faults.inject(/osc\.gz/, { status: 200, body });
    await follow();
    expect(touched.length).toBeGreaterThan(0);
    expect(Object.keys(await served())).toEqual(['node/1']);
  });

  test('a state file with escaped colons and old keys is read', () => {
    const state = parseState(readFileSync(realData('diffs/minute-2020-03-06.state.txt'), 'utf8'));
    expect(state).toEqual({ sequence: 3921359, time: Date.parse('2020-03-06T15:09:02Z') });
  });

  test('a complete reply and its manifest hold the same nine tables', async () => {
    const reply = await readReply(createReadStream(realData('overpass/complete.json')));
    const manifest = await readManifest(
      createReadStream(realData('overpass/manifest-complete.tsv')),
    );
    expect(reply.base).toBe(Date.parse('2022-02-22T13:26:09Z'));
    expect(reply.sightings.filter(({ tags, position }) => tags && position)).toHaveLength(9);
    expect([...manifest]).toEqual(
      reply.sightings.map(({ ref, version, position }) => [ref, { version, position }]),
    );
  });

  test.each([
    ['remark-timeout.json', 200, 'cut short: runtime error: Query timed out'],
    ['remark-out-of-memory.json', 200, 'cut short: runtime error: Query ran out of memory'],
    ['manifest-cut-by-timeout.tsv', 200, 'cut short: it does not end in a count'],
    ['complete.json', 200, 'from 2022-02-22T13:26:09.000Z, over a day ago'],
    ['status.txt', 200, 'not JSON from Overpass'],
    ['http-504.html', 200, 'an error page'],
    ['http-400.html', 400, 'HTTP 400'],
    ['http-429.html', 429, 'HTTP 429'],
    ['http-504.html', 504, 'HTTP 504'],
  ])('%s with status %i changes nothing', async (name, status, reason) => {
    const { faults, refresh, dump } = await aMirror({ loaded: name.startsWith('manifest') });
    const before = await dump();
    faults.inject(/interpreter/, { status, body: readFileSync(realData(`overpass/${name}`)) });
    await expect(refresh()).rejects.toThrow(reason);
    expect(await dump()).toEqual(before);
  });
});
