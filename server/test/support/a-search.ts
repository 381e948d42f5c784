import { TINY_PLACES } from '@changing-table/dev/places/tiny-places';
import { createThrowawayDatabase } from '@changing-table/dev/postgres';
import type { Pool } from 'pg';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { openDatabase } from '../../src/database/open-database.ts';
import { createLog } from '../../src/log.ts';
import { importPlaces } from '../../src/search/places/load-places.ts';
import { searchDatabase } from '../../src/search/search-database.ts';

const EMPTY = `
  DELETE FROM places; DELETE FROM place_names; DELETE FROM sites;
  UPDATE places_loaded SET down_to_population = 'Infinity', imported_countries = '{}'`;

/** One database for a test file, which holds just these places at the start of each test. */
export function useSearch(places: string | null = TINY_PLACES) {
  let database;
  const search = {
    url: '',
    pool: undefined as unknown as Pool,
    results: async (text: string) => (await searchDatabase(search.pool, text)).results,
    labels: async (text: string) => (await search.results(text)).map(({ label }) => label),
    everything: async () => [
      (await search.pool.query('SELECT * FROM places ORDER BY id')).rows,
      (await search.pool.query('SELECT * FROM place_names ORDER BY place, key')).rows,
      (await search.pool.query('SELECT * FROM sites ORDER BY sites::text')).rows,
    ],
  };

  beforeAll(async () => {
    database = await createThrowawayDatabase();
    search.url = database.url;
    search.pool = await openDatabase(database.url, createLog('silent'));
  });
  beforeEach(async () => {
    await search.pool.query(EMPTY);
    if (places) await importPlaces(search.pool, places);
  });
  afterAll(async () => {
    await search.pool.end();
    await database.drop();
  });
  return search;
}

/** A line of a GeoNames dump, for a town in Bavaria unless told otherwise. */
export function dumpLine(name: string, changes = {}) {
  const { others, lat, lon, feature, country, region, county, population } = {
    others: '',
    lat: 49,
    lon: 11,
    feature: 'P\tPPL',
    population: 5000,
    country: 'DE',
    region: '02',
    county: '091',
    ...changes,
  };
  const start = [1, name, '', others, lat, lon, feature, country, '', region, county, '', ''];
  return `${[...start, population, '', 400, 'Europe/Berlin', '2026-01-01'].join('\t')}\n`;
}
