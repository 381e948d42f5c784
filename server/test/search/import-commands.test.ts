import { execFile } from 'node:child_process';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { distanceM } from '@changing-table/core/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasRealData, realData } from '../../../core/test/support/real-data.ts';
import { importAddresses } from '../../src/search/addresses/import-addresses.ts';
import { pbfExtract } from '../../src/search/addresses/pbf.ts';
import { aPbf } from '../support/a-pbf.ts';
import { aFile } from '../support/a-file.ts';
import { dumpLine, useSearch } from '../support/a-search.ts';

const search = useSearch();
const PBF = aPbf('1', '2');

function run(command: string, args: string[], env = {}) {
  const script = fileURLToPath(new URL(`../../src/commands/${command}.ts`, import.meta.url));
  const options = { env: { ...process.env, DATABASE_URL: search.url, ...env } };
  return new Promise<any>((resolve) => {
    execFile(process.execPath, ['--import', 'tsx', script, ...args], options, (error, out, err) =>
      resolve({ code: error?.code ?? 0, out, err }),
    );
  });
}

test('import-addresses takes a path from where it was typed, and shows its progress', async () => {
  const INIT_CWD = dirname(await aFile('my town.osm.pbf', PBF));
  const { code, out, err } = await run('import-addresses', ['my town.osm.pbf'], { INIT_CWD });
  expect({ code, out }).toEqual({ code: 0, out: 'Imported. Streets: 1. House numbers: 2.\n' });
  expect(err).toContain('Step 3 of 4, reading nodes\n  100%');
  expect((await search.labels('Marienplatz 2'))[0]).toBe('Marienplatz 2, Munich, Germany');
});

test('import-places loads a dump, and without one says how to call it', async () => {
  const file = await aFile('DE.txt', dumpLine('Dachau'));
  expect(await run('import-places', [file])).toMatchObject({ code: 0 });
  expect(await search.labels('Dachau')).toEqual(['Dachau, Bavaria, Germany']);
  expect(await run('import-places', [])).toMatchObject({
    code: 1,
    err: expect.stringContaining('Name one file: npm run import-places -- cities500.zip'),
  });
});

test.each([
  ['cut short', PBF.subarray(0, -10), 'damaged or cut short'],
  ['damaged', PBF.with(PBF.length - 10, 0), 'damaged or cut short'],
  ['one endless block', Buffer.concat([PBF, Buffer.alloc(40e6, 127)]), 'over 32 MB'],
  ['XML', '<?xml version="1.0"?><osm></osm>', 'not an .osm.pbf file'],
  ['empty', '', 'not an .osm.pbf file'],
])('a file that is %s is refused with the cause, and changes nothing', async (_, bytes, cause) => {
  await importAddresses(search.pool, pbfExtract(await aFile('town.osm.pbf', aPbf('8'))));
  const before = await search.everything();
  const broken = pbfExtract(await aFile('town.osm.pbf', bytes));
  await expect(importAddresses(search.pool, broken)).rejects.toThrow(cause);
  expect(await search.everything()).toEqual(before);
});

test('a file with any byte changed reads the same, or is refused', async () => {
  async function read(bytes) {
    const objects = [];
    for await (const block of pbfExtract(await aFile('a.osm.pbf', bytes)).read()) {
      objects.push(...block.filter(({ type }) => type));
    }
    return objects;
  }
  const expected = await read(PBF);
  await fc.assert(
    fc.asyncProperty(fc.nat(PBF.length - 1), fc.nat(255), async (at, byte) => {
      await read(PBF.with(at, byte)).then(
        (objects) => expect(objects).toEqual(expected),
        (error) => expect(error.message).toMatch(/damaged or cut short|not an .osm.pbf/),
      );
    }),
  );
});

test.runIf(hasRealData)(
  'Munich’s town hall is found by its house number in a real extract',
  async () => {
    await importAddresses(search.pool, pbfExtract(realData('munich-centre.osm.pbf')));
    const [found] = await search.results('Marienplatz 8');
    expect(found.label).toBe('Marienplatz 8, München, Germany');
    expect(distanceM(found, { lat: 48.1378, lon: 11.576 })).toBeLessThan(80);
    expect(await search.labels('Sendlinger Str')).toEqual(['Sendlinger Straße, München, Germany']);
  },
);
