import { distanceM } from '@changing-table/core/geo';
import { loadSample } from '@changing-table/dev/sample/load-sample';
import { offset } from '@changing-table/dev/sample/offset';
import { expect, test } from 'vitest';
import { hasRealData, realData } from '../../../core/test/support/real-data.ts';
import { serveBasemap } from '../../../server/test/support/a-basemap.ts';
import { MAX_LINES } from '../../src/features/cities/street-reads.ts';
import { HOME } from '../support/open-finding.ts';
import { aCity, aStreet, openTravelling, streetSource } from '../support/open-travelling.ts';
import { viewportAt } from '../support/viewport-at.ts';

async function openWith(lines, cities = [aCity('Berlin')]) {
  const app = await openTravelling(streetSource(lines));
  for (const city of cities) await app.cities.download(city);
  const drawn = async (centre, zoom) =>
    (await app.cities.streetsIn(viewportAt(centre, zoom))).features.map((line) => line.properties);
  const find = async (text) => (await app.cities.findStreets(text, 5)).map(({ name }) => name);
  return { ...app, drawn, find };
}

test('a viewport gets the streets that reach into it, and finer kinds only from close by', async () => {
  const app = await openWith([
    aStreet('Path', HOME, 'path'),
    aStreet('Lane', HOME),
    aStreet('Far Lane', offset(HOME, 0, 2500)),
    aStreet('Long Road', offset(HOME, -2000, 0), 'main', 4000),
  ]);
  const namesAt = async (zoom) => (await app.drawn(HOME, zoom)).map(({ name }) => name!).sort();
  expect(await namesAt(16)).toEqual(['Lane', 'Long Road', 'Path']);
  expect(await namesAt(12)).toEqual(['Far Lane', 'Lane', 'Long Road']);
  expect(await namesAt(10)).toEqual(['Long Road']);
  expect(await namesAt(4)).toEqual([]);
});

test('over the cap, main roads and then the longest streets are drawn', async () => {
  const app = await openWith([
    ...Array.from({ length: MAX_LINES }, () => aStreet(null, HOME)),
    aStreet('Long Street', HOME, 'street', 900),
    aStreet('Short Road', HOME, 'main', 20),
  ]);
  const drawn = await app.drawn(HOME, 15);
  expect(drawn).toHaveLength(MAX_LINES);
  expect(drawn.slice(0, 2)).toMatchObject([{ name: 'Short Road' }, { name: 'Long Street' }]);
});

test('a town on the date line has streets on both sides of it', async () => {
  const line = { lat: -16.8, lon: 180 };
  const sides = [aStreet('West', offset(line, -300, 0)), aStreet('East', offset(line, 50, 0))];
  const app = await openWith(sides, [aCity('Waiyevo', line)]);
  expect(await app.drawn(line, 14)).toHaveLength(2);
});

test('a street is found as people type it, those that begin with the text first', async () => {
  const names = ['Alte Müllerstraße', 'Müllerstraße', "O'Connell Street", '東京通り'];
  const app = await openWith(names.map((name) => aStreet(name, HOME)));
  for (const text of ['müller', 'MULLERSTRASSE', 'Mueller Str.']) {
    expect(await app.find(text)).toEqual(['Müllerstraße', 'Alte Müllerstraße']);
  }
  expect(await app.find('oconnell')).toEqual(["O'Connell Street"]);
  expect(await app.find('東京')).toEqual(['東京通り']);
  for (const text of ['%%', 'M_ller', "' OR 1=1 --"]) expect(await app.find(text)).toEqual([]);
});

test('a street is found once in each city, at the middle of its longest stretch', async () => {
  const potsdam = offset(HOME, -25_000, -12_000);
  const app = await openWith(
    [
      aStreet('Hauptstraße', offset(HOME, 0, -6500)),
      aStreet('Hauptstraße', HOME, 'street', 600),
      aStreet('Hauptstraße', offset(HOME, 0, 500)),
      aStreet('Hauptstraße', potsdam),
    ],
    [aCity('Berlin'), aCity('Potsdam', potsdam)],
  );
  const found = await app.cities.findStreets('haupt', 5);
  expect(found.map(({ city }) => city)).toEqual(['Berlin', 'Potsdam']);
  expect(distanceM(found[0]!, offset(HOME, 300, 0))).toBeLessThan(2);
});

test.for([['generated', 'Brückenstraße'], ...(hasRealData ? [['real', 'Müllerstraße']] : [])])(
  'the %s Berlin comes from the real server, and takes the room that it is said to',
  async ([sample, street]) => {
    const { basemap, home } = await loadSample(sample === 'real' ? realData() : sample);
    const get = await serveBasemap(basemap);
    const source = streetSource([]);
    source.fault = async ({ path }) => new Response((await get(path)).body);
    const { cities, storage, list } = await openTravelling(source);
    const sql = 'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size';
    const fileSize = async () => (await storage.downloads.query<any>(sql))[0].bytes;

    const before = await fileSize();
    await cities.download(aCity('Berlin', home, 3000));

    const { features } = await cities.streetsIn(viewportAt(home, 15));
    expect(features.map(({ properties }) => properties.name)).toContain(street);
    expect((await cities.findStreets(street!, 5))[0]).toMatchObject({ name: street });
    const grown = (await fileSize()) - before;
    expect(Math.abs(list()[0]!.copy!.sizeBytes / grown - 1)).toBeLessThan(0.2);
  },
);
