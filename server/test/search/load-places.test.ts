import { readFile } from 'node:fs/promises';
import { TINY_PLACES } from '@changing-table/dev/places/tiny-places';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readDump } from '../../src/search/places/dump.ts';
import { importPlaces, loadPlacesDownTo } from '../../src/search/places/load-places.ts';
import { aFile } from '../support/a-file.ts';
import { dumpLine, useSearch } from '../support/a-search.ts';

const search = useSearch(null);
const load = (population, signal?) =>
  loadPlacesDownTo(search.pool, population, { path: TINY_PLACES, signal });
const towns = async () =>
  (await search.pool.query(`SELECT FROM places WHERE kind <> 'region'`)).rowCount;

const DUMP = dumpLine('Bad Tölz', { others: 'Tölz,Toelz' }) + dumpLine('Dachau', { lat: 48.26 });

async function read(name, content) {
  const all = [];
  for await (const town of readDump(await aFile(name, content))) all.push(town);
  return all;
}

test('cities can be found before the smaller places have loaded', async () => {
  await load(200_000);
  expect(await search.labels('Paris')).toEqual(['Paris, Île-de-France, France']);
  await load(0);
  expect(await search.labels('Paris')).toHaveLength(2);
  expect(await towns()).toBe(20);
});

test('servers that start together, or again, load each place once', async () => {
  expect(await Promise.all([load(0), load(0), load(0)])).toContain(true);
  expect(await load(0)).toBe(true);
  expect(await towns()).toBe(20);
});

test('a load that is stopped leaves nothing half done, and the next start finishes it', async () => {
  await expect(load(0, AbortSignal.abort())).rejects.toThrow('abort');
  expect(await towns()).toBe(0);
  await expect.poll(() => load(0), { timeout: 30_000 }).toBe(true);
  expect(await towns()).toBe(20);
});

test('a dump replaces the countries that it covers and keeps the others, also after a restart', async () => {
  await load(0);
  const file = await aFile('DE.txt', DUMP);
  await importPlaces(search.pool, file);
  await importPlaces(search.pool, file);
  await load(0);
  expect(await search.labels('Dachau')).toEqual(['Dachau, Bavaria, Germany']);
  expect(await search.labels('Hamburg')).toEqual([]);
  expect(await search.labels('Oslo')).toEqual(['Oslo, Norway']);
  expect(await towns()).toBe(15);
});

test('a country imported before the first start is kept, and the world loads around it', async () => {
  await importPlaces(search.pool, await aFile('DE.txt', DUMP));
  await load(0);
  expect(await search.labels('Hamburg')).toEqual([]);
  expect(await towns()).toBe(15);
});

test.each([
  ['cut in the middle of a line', DUMP.slice(0, -40), 'line 2 has 12 of the 19'],
  ['with a decimal comma', DUMP + dumpLine('Au', { lat: '48,5' }), '"48,5" for its latitude'],
  ['with a place off the globe', dumpLine('Au', { lon: 181 }), '"181" for its longitude'],
  ['in Latin-1', Buffer.from(DUMP, 'latin1'), 'line 1 is not UTF-8 text'],
  ['that is a web page', '<!doctype html>\n', 'line 1 has 1 of the 19'],
  ['with an endless line', 'x'.repeat(1e6), 'longer than 50000 characters'],
  ['that is empty', '', 'holds no towns'],
])('a dump %s is refused with the cause, and changes nothing', async (_, content, cause) => {
  await load(0);
  const before = await search.everything();
  await expect(importPlaces(search.pool, await aFile('DE.txt', content))).rejects.toThrow(cause);
  expect(await search.everything()).toEqual(before);
});

const zipped = zipSync({ 'readme.txt': Buffer.from('Read me'), 'DE.txt': Buffer.from(DUMP) });

test.each([
  ['zipped with its readme', 'DE (1).ZIP', zipped],
  ['saved on Windows', 'DE.txt', `\uFEFF${DUMP.replaceAll('\n', '\r\n')}\r\n`],
  ['with carriage returns alone', 'DE.txt', DUMP.replaceAll('\n', '\r')],
  ['quoted by a spreadsheet', 'DE.txt', DUMP.replace('Tölz,Toelz', '"Tölz,Toelz"')],
  ['with mountains', 'DE.txt', DUMP + dumpLine('Zugspitze', { feature: 'T\tMT' })],
  ['with abandoned places', 'DE.txt', DUMP + dumpLine('Wüstung', { feature: 'P\tPPLQ' })],
])('a dump %s gives the same towns', async (_, name, content) => {
  const expected = await read('DE.txt', DUMP);
  expect(expected).toHaveLength(2);
  expect(await read(name, content)).toEqual(expected);
});

test('a zip that is missing, cut short or damaged anywhere never gives other towns', async () => {
  await expect(importPlaces(search.pool, 'missing.zip')).rejects.toThrow('no such file');
  await expect(read('DE.zip', zipped.slice(0, -30))).rejects.toThrow('Cannot read');

  const expected = await read('DE.txt', DUMP);
  await fc.assert(
    fc.asyncProperty(fc.nat(zipped.length - 1), fc.nat(255), async (at, byte) => {
      await read('DE.zip', zipped.with(at, byte)).then(
        (found) => expect(found.length === 0 ? expected : found).toEqual(expected),
        (error) => expect(error.message).toMatch(/^Cannot read/),
      );
    }),
  );
});

test('a dump with anything put anywhere is either stored or refused by its line', async () => {
  const text = (await readFile(TINY_PLACES, 'utf8')).split('\n').slice(0, 3).join('\n');
  const junk = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\t', '\n', '-', 'e9', '"'));
  await fc.assert(
    fc.asyncProperty(fc.nat(text.length), junk, async (at, inserted) => {
      const file = await aFile('DE.txt', text.slice(0, at) + inserted + text.slice(at));
      await importPlaces(search.pool, file).then(
        (count) => expect(count).toBeGreaterThan(1),
        (error) => expect(error.message).toMatch(/dump: line \d/),
      );
    }),
    { numRuns: 25 },
  );
});
