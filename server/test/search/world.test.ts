import { isInFirstFive, typedTowns } from '@changing-table/dev/places/typed-towns';
import { expect, test } from 'vitest';
import { createLog } from '../../src/log.ts';
import { keepSearchFilled } from '../../src/search/keep-search-filled.ts';
import { BUNDLED_DUMP } from '../../src/search/places/dump.ts';
import { loadPlacesDownTo } from '../../src/search/places/load-places.ts';
import { useSearch } from '../support/a-search.ts';

const search = useSearch(null);

test('stopping does not wait for the world’s places to load', async () => {
  await keepSearchFilled(search.pool, BUNDLED_DUMP, createLog('silent')).stop();
  expect(await search.results('Berlin')).toEqual([]);
  expect(search.pool.idleCount).toBe(search.pool.totalCount);
});

test('97% of 300 random towns, typed as people do, are in the first five', async () => {
  const load = () => loadPlacesDownTo(search.pool, 0, { path: BUNDLED_DUMP });
  await expect.poll(load, { timeout: 540_000 }).toBe(true);
  const missed = [];
  for (const { text, town } of await typedTowns(300, 7)) {
    if (!isInFirstFive(town, await search.results(text))) missed.push(text);
  }
  expect(missed.length, missed.join()).toBeLessThanOrEqual(9);

  expect((await search.labels('東京'))[0]).toBe('東京, Tokyo, Japan');
  expect((await search.labels('san f'))[0]).toBe('San Francisco, California, United States');
  expect((await search.labels('Lodnon'))[0]).toBe('London, England, United Kingdom');
  expect((await search.labels('St Louis'))[0]).toBe('St. Louis, Missouri, United States');
  expect((await search.labels('Paris, Texas'))[0]).toBe('Paris, Texas, United States');
  expect((await search.labels('221B Baker Street, London'))[0]).toMatch(/^London, England/);
  expect((await search.labels('Via Roma 5, 50122 Firenze FI, Italia'))[0]).toMatch(/^Firenze/);
  expect(await search.labels('Statue of Liberty')).toEqual([]);
  expect((await search.labels('Hanoi'))[0]).toBe('Hanoi, Vietnam');
  expect((await search.results('New York'))[0]).toMatchObject({ kind: 'town' });
  expect((await search.results('Japan'))[0]).toMatchObject({ kind: 'region' });
}, 600_000);
