import { fitsACity } from '@changing-table/core/cities/city-box';
import { boxHolds } from '@changing-table/core/geo';
import { searchResultSchema } from '@changing-table/core/search/result';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { importPlaces } from '../../src/search/places/load-places.ts';
import { aFile } from '../support/a-file.ts';
import { dumpLine, useSearch } from '../support/a-search.ts';

const search = useSearch();

test.each([
  ['Munich', 'Munich, Bavaria, Germany'],
  ['  mUNICH ', 'Munich, Bavaria, Germany'],
  ['München', 'München, Munich, Bavaria, Germany'],
  ['Mu\u0308nchen', 'München, Munich, Bavaria, Germany'],
  ['Muenchen', 'München, Munich, Bavaria, Germany'],
  ['munchen', 'München, Munich, Bavaria, Germany'],
  ['мюнхен', 'Мюнхен, Munich, Bavaria, Germany'],
  ['ﾐｭﾝﾍﾝ', 'ミュンヘン, Munich, Bavaria, Germany'],
  ['東京', '東京, Tokyo, Japan'],
  ['lodz', 'Łódź, Poland'],
  ['nyc', 'New York City, New York, United States'],
  ['new york', 'New York City, New York, United States'],
  ['Mallorca', 'Palma de Mallorca, Palma, Balearic Islands, Spain'],
  ['be', 'Berlin, Germany'],
  ['bern', 'Bern, Switzerland'],
  ['san f', 'San Francisco, California, United States'],
  ['Lodnon', 'London, England, United Kingdom'],
  ['Hambrg', 'Hamburg, Germany'],
  ['Pottsdam', 'Potsdam, Brandenburg, Germany'],
  ['Ferlin', 'Berlin, Germany'],
  ['Мюнхин', 'Мюнхен, Munich, Bavaria, Germany'],
  ['Paris', 'Paris, Île-de-France, France'],
  ['Paris, Texas', 'Paris, Texas, United States'],
  ['paris tx usa', 'Paris, Texas, United States'],
  ['Paris, Tex', 'Paris, Texas, United States'],
  ['Pairs, Texas', 'Paris, Texas, United States'],
  ['London Kanada', 'London, Ontario, Canada'],
  ['München, Bayern', 'München, Munich, Bavaria, Germany'],
  ['80331 München', 'München, Munich, Bavaria, Germany'],
  ['Berlin-Kreuzberg', 'Kreuzberg, State of Berlin, Germany'],
  ['Hotel Adlon, Unter den Linden 77, 10117 Berlin', 'Berlin, Germany'],
  ['350 5th Ave, New York, NY 10118, USA', 'New York City, New York, United States'],
  ['1 Main St, Paris, TX 75460', 'Paris, Texas, United States'],
  ['London Road 5, Freising', 'Freising, Bavaria, Germany'],
  ['Domberg 27 85354 Freising', 'Freising, Bavaria, Germany'],
  ['Via Berlino 5, 3011 Bern ZZ', 'Bern, Switzerland'],
  ['Hotel Sacher Wien', 'Wien, Vienna, Austria'],
  ['Deutschland', 'Deutschland, Germany'],
])('"%s" finds %s first', async (text, label) => {
  expect((await search.labels(text))[0]).toBe(label);
});

test('a label typed back in finds its own place', async () => {
  for (const text of ['München', 'pa', 'lo', 'Kreuz']) {
    for (const { label, lat } of await search.results(text)) {
      expect((await search.results(label))[0], label).toMatchObject({ lat });
    }
  }
});

test('namesakes in one region are told apart by county, and in one county by position', async () => {
  const dump = [
    dumpLine('Neustadt', { lat: 48, county: '091' }),
    dumpLine('Neustadt', { lat: 49, county: '092', population: 4000 }),
    dumpLine('Neustadt', { lat: 49.5, county: '092', population: 3000 }),
  ];
  await importPlaces(search.pool, await aFile('DE.txt', dump.join('')));
  expect(await search.labels('Neustadt')).toEqual([
    'Neustadt, Upper Bavaria, Bavaria, Germany',
    'Neustadt, Lower Bavaria, Bavaria, Germany, 49.000° 11.000°',
    'Neustadt, Lower Bavaria, Bavaria, Germany, 49.500° 11.000°',
  ]);
});

test('a town’s box holds it, grows with it, and fits an offline city', async () => {
  const [[tokyo], [freising]] = [await search.results('Tokyo'), await search.results('Freising')];
  const height = ({ bbox }) => bbox[2] - bbox[0];
  expect(height(tokyo)).toBeGreaterThan(5 * height(freising));
  expect(boxHolds(freising.bbox, freising)).toBe(true);
  expect(fitsACity(tokyo.bbox)).toBe(true);
});

test.each(['%%', '__', '%r%', 'H%g', '_______', '\\%', "'; DELETE FROM places; --", '\0\0'])(
  '%j is plain text, and finds nothing',
  async (text) => expect(await search.results(text)).toEqual([]),
);

test('any text gives well-formed results with labels that differ', async () => {
  const word = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 20 }),
    fc.constantFrom('Paris', 'lo', 'st', 'ul', '8', 'a', ',', '\ud800', '{"', 'ﷺ', 'constructor'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(word, { maxLength: 16 }), async (words) => {
      const results = await search.results(words.join(' ').slice(0, 200));
      expect(searchResultSchema.array().max(10).parse(results)).toEqual(results);
      expect(new Set(results.map(({ label }) => label)).size).toBe(results.length);
    }),
  );
});
