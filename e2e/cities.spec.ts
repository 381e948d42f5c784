import { loadSample } from '@changing-table/dev/sample/load-sample';
import type { Page } from '@playwright/test';
import { LIGHT } from './support/from-app.ts';
import { authorise, button, choose, closeSheet } from './support/contributor.ts';
import { expect, test } from './support/fixtures.ts';
import { goOffline } from './support/offline.ts';
import { pixelsOf } from './support/pixels.ts';
import { east, north, table } from './support/places.ts';

const TABLES = [
  table(1, north(150), 'unisex_toilet', { amenity: 'cafe', name: 'Café Linde', highchair: 'yes' }),
  table(2, east(150), null, { amenity: 'library', name: 'Library' }),
  table(3, east(-250), null, { amenity: 'fast_food', name: 'Grill', highchair: 'no' }),
];

const withStreets = async () => ({ BASEMAP: (await loadSample('generated')).basemap });
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

async function search(page: Page, text: string) {
  await openTab(page, 'Search');
  await page.getByLabel('Search for a place or address').fill(text);
}

async function openCity(page: Page, name: string) {
  await search(page, name);
  await button(page, new RegExp(`^Download: ${name},`)).click();
  return page.getByRole('dialog', { name });
}

async function download(page: Page, name: string) {
  const sheet = await openCity(page, name);
  await button(page, 'Download').click();
  await expect(sheet).toContainText('It works with no connection.');
  await button(page, 'Close').click();
}

const showsRiver = async (page: Page) => (await pixelsOf(page, LIGHT.map.water)) > 200;

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('check 8: reloaded in airplane mode, a city has its streets and only matching pins', async ({
    page,
    start,
  }) => {
    test.slow();
    await start(TABLES, await withStreets());
    await page.goto('/find');
    await download(page, 'Berlin');

    await goOffline(page);
    await page.reload();
    await openTab(page, 'Map');
    const pins = button(page, /, (Dads can reach it|Room not recorded)$/);
    await expect(pins).toHaveCount(3);
    await page.getByRole('checkbox', { name: 'High chair' }).click();
    await expect(pins).toHaveCount(1);
    await expect(pins).toHaveAccessibleName(/^Café Linde/);
    await expect.poll(() => showsRiver(page)).toBe(true);

    await search(page, 'bruckenstr');
    await expect(button(page, /^Brückenstraße\s*Berlin/)).toBeVisible();

    await openTab(page, 'Mine');
    await button(page, 'Delete Berlin').click();
    await button(page, 'Delete').click();
    await expect(page.getByText('No offline cities yet')).toBeVisible();
    await openTab(page, 'Map');
    await expect(pins).toBeVisible();
    await expect.poll(() => showsRiver(page)).toBe(false);
  });
});

test('check 12: Mine with no content shows its empty states', async ({ page, start }) => {
  await start(TABLES);
  await page.goto('/mine');
  for (const text of [
    'No answers yet',
    'No saved places yet',
    'No offline cities yet',
    'Download a city to see coverage',
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
});

test('a download shows its size and progress, and is cancelled by keyboard', async ({
  page,
  start,
}) => {
  await start(TABLES, await withStreets());
  await page.route('**/streets/*/1344', () => {});
  await page.goto('/find');
  const sheet = await openCity(page, 'Berlin');
  await expect(sheet).toContainText(/3 tables.*About \d+ kB/);

  await button(page, 'Download').press('Enter');
  await expect(sheet).toContainText(/[1-9]\d* kB of about \d+ kB/);
  await expect(sheet.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
  await expect(button(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Download')).toBeFocused();
  await page.keyboard.press('Escape');

  await openTab(page, 'Mine');
  await expect(page.getByText('No offline cities yet')).toBeVisible();
});

test('a download cut off by closing the app can be finished from Mine', async ({ page, start }) => {
  await start(TABLES, await withStreets());
  await page.route('**/streets/*/1344', () => {});
  await page.goto('/find');
  const sheet = await openCity(page, 'Berlin');
  await button(page, 'Download').click();
  await expect(sheet).toContainText(/[1-9]\d* kB of about/);

  await page.goto('/mine');
  await expect(page.getByText('The download did not finish.')).toBeVisible();
  await page.unroute('**/streets/*/1344');
  await button(page, 'Try again to download Berlin').click();
  await expect(page.getByText(/^3 tables · \d+ kB/)).toBeVisible();
});

test('without streets a city says so, and its coverage counts an unsent answer', async ({
  page,
  start,
}) => {
  await start(TABLES);
  await page.goto('/find');
  await download(page, 'Berlin');
  await download(page, 'Oslo');
  await expect(await openCity(page, 'Berlin')).toContainText(
    'The server has no streets for this city.',
  );

  await page.goto('/mine');
  await expect(page.getByText(/^3 tables · no streets/)).toBeVisible();
  await expect(page.getByText('No tables yet', { exact: true })).toBeVisible();
  await expect(page.getByText('33% answered')).toBeVisible();
  await expect(page.getByText('1 of 3 tables have a room')).toBeVisible();
  await button(page, 'Find one to answer in Berlin').click();
  await expect(page.getByRole('dialog', { name: 'Library' })).toContainText('Room not recorded');

  await button(page, 'Answer room').click();
  await authorise(page);
  await choose(page, 'Separate changing room');
  await page.route('**/api/0.6/**', (route) => route.abort());
  await button(page, 'Submit').click();
  await closeSheet(page, 'Library');
  await openTab(page, 'Mine');
  await expect(page.getByText('66% answered')).toBeVisible();
});
