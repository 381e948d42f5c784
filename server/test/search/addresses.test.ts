import { expect, test } from 'vitest';
import { importAddresses } from '../../src/search/addresses/import-addresses.ts';
import { useSearch } from '../support/a-search.ts';

const search = useSearch();
const MUNICH = { lat: 48.137, lon: 11.575 };
const FREISING = { lat: 48.403, lon: 11.749 };

const node = (id, at, tags?) => ({ type: 'node', id, ...at, tags });
const way = (id, nodes, tags?) => ({ type: 'way', id, nodes, tags });
const at = (street, number) => ({ 'addr:street': street, 'addr:housenumber': number });
const add = (objects, name = 'extract') =>
  importAddresses(search.pool, { name, read: () => objects.map((one) => [one]) });

const EXTRACT = [
  node(1, MUNICH, at('Marienplatz', '8')),
  node(2, MUNICH, { ...at('Marienplatz', '8'), shop: 'books' }),
  node(3, MUNICH, at('Marienplatz', '8 a')),
  node(4, MUNICH, at('Marienplatz', '80')),
  node(5, FREISING, at('Marienplatz', '8')),
  node(6, MUNICH, at('Sendlinger Straße', '10-14')),
  node(7, { lat: 51.503, lon: -0.128 }, at('Downing Street', '10')),
  node(8, { lat: 48.86, lon: 2.34 }),
  way(1, [8], { highway: 'primary', name: 'Rue de Rivoli' }),
];

test.each([
  ['Marienplatz 8', 'Marienplatz 8, Munich, Germany'],
  ['8 Marienplatz', 'Marienplatz 8, Munich, Germany'],
  ['marienplatz 8A', 'Marienplatz 8 a, Munich, Germany'],
  ['Marienplatz 8 a', 'Marienplatz 8 a, Munich, Germany'],
  ['Marienplatz8', 'Marienplatz 8, Munich, Germany'],
  ['Marienpl. 8', 'Marienplatz 8, Munich, Germany'],
  ['Mareinplatz 8', 'Marienplatz 8, Munich, Germany'],
  ['Marienplatz 8, 85354 Freising', 'Marienplatz 8, Freising, Germany'],
  ['Freising Marienplatz 8', 'Marienplatz 8, Freising, Germany'],
  ['Marienplatz 8, München, Deutschland', 'Marienplatz 8, Munich, Germany'],
  ['Marienplatz 999', 'Marienplatz, Munich, Germany'],
  ['Sendlinger Str', 'Sendlinger Straße, Munich, Germany'],
  ['SENDLINGER STRASSE', 'Sendlinger Straße, Munich, Germany'],
  ['Sendlingerstr. 12', 'Sendlinger Straße 10-14, Munich, Germany'],
  ['Sendlinger Straße 10-14', 'Sendlinger Straße 10-14, Munich, Germany'],
  ['10 Downing St, London SW1A 2AA', '10 Downing Street, London, United Kingdom'],
  ['Neues Rathaus, Marienplatz 8, D-80331 München', 'Marienplatz 8, Munich, Germany'],
  ['Marienplatz 8 85354 Freising, Bayern, Deutschland', 'Marienplatz 8, Freising, Germany'],
  ['Hôtel Bleu\n99 Rue de Rivoli\n75001 Paris', 'Rue de Rivoli, Paris, France'],
  ['Marienplatz 8, 14467 Potsdam', 'Potsdam, Brandenburg, Germany'],
  ['Paris, Rivoli, Frankenland', 'Paris, Île-de-France, France'],
  ['rivoli', 'Rue de Rivoli, Paris, France'],
])('"%s" finds %s first', async (text, label) => {
  await add(EXTRACT);
  expect((await search.labels(text))[0]).toBe(label);
});

test('an address comes once, before its street, and each town has its own', async () => {
  await add(EXTRACT);
  expect(await search.labels('Marienplatz 8')).toEqual([
    'Marienplatz 8, Munich, Germany',
    'Marienplatz 8, Freising, Germany',
    'Marienplatz, Munich, Germany',
    'Marienplatz, Freising, Germany',
  ]);
});

test('ways and relations are placed by whichever of their nodes the extract holds', async () => {
  await add([
    node(1, { lat: 48.1, lon: 11.5 }),
    node(2, { lat: 48.102, lon: 11.504 }),
    way(1, [99, 1, 2, 1], at('Weg', '1')),
    way(2, [2, 98]),
    way(3, [97], at('Weg', '3')),
    { type: 'relation', id: 1, members: [{ type: 'way', ref: 2 }], tags: at('Weg', '2') },
  ]);
  const first = async (text) => (await search.results(text))[0];
  const middle = { lat: expect.closeTo(48.101, 6), lon: expect.closeTo(11.502, 6) };
  expect(await first('Weg 1')).toMatchObject({ kind: 'address', ...middle });
  expect(await first('Weg 2')).toMatchObject({ kind: 'address', lat: 48.102, lon: 11.504 });
  expect(await first('Weg 3')).toMatchObject({ kind: 'street' });
});

test('importing again, even twice at once, changes nothing', async () => {
  await add(EXTRACT);
  const before = await search.everything();
  await Promise.all([add(EXTRACT), add(EXTRACT)]);
  expect(await search.everything()).toEqual(before);
});

test('a newer extract drops what is gone from its area, and keeps other areas', async () => {
  await add(EXTRACT);
  await add([node(1, MUNICH, at('Marienplatz', '8'))]);
  expect(await search.labels('Sendlinger')).toEqual([]);
  expect(await search.labels('Rue de Rivoli')).toHaveLength(1);
});

test('overlapping extracts give each address once', async () => {
  await add(EXTRACT, 'bavaria');
  const before = await search.labels('Marienplatz 8');
  await add(EXTRACT, 'germany');
  expect(await search.labels('Marienplatz 8')).toEqual(before);
});

test('an extract that fails halfway, or has no streets, changes nothing', async () => {
  await add(EXTRACT);
  const before = await search.everything();
  function* read() {
    yield [node(1, MUNICH, at('Neue Straße', '1'))];
    throw new Error('The disk went away');
  }
  await expect(importAddresses(search.pool, { name: 'extract', read })).rejects.toThrow('disk');
  await expect(add([node(1, MUNICH)])).rejects.toThrow('holds no streets or house numbers');
  expect(await search.everything()).toEqual(before);
});

test('a name that PostgreSQL could not store does not stop the import', async () => {
  await add([
    node(1, MUNICH, at('Null\0weg \ud800', '1')),
    node(2, MUNICH, at('ﷺ'.repeat(255), '1-99999')),
  ]);
  expect((await search.results('Nullweg 1'))[0]).toMatchObject({ kind: 'address' });
});
