import { expect, test } from './support/fixtures.ts';
import { north, table } from './support/places.ts';

const MUNICH = { lat: 48.137, lon: 11.575 };
const TABLES = [
  table(1, north(300), 'unisex_toilet', { name: 'Café Linde' }),
  table(2, north(150, MUNICH), 'male_toilet', { name: 'Ratskeller' }),
];

const button = (page, name) => page.getByRole('button', { name });
const field = (page) => page.getByRole('searchbox');

test('check 9: one letter sends no request, and two return results', async ({ page, start }) => {
  await start(TABLES);
  const searches: string[] = [];
  page.on('request', (request) => {
    const { pathname, search } = new URL(request.url());
    if (pathname === '/search') searches.push(search);
  });
  await page.clock.install();
  await page.goto('/');
  await page.getByRole('tab', { name: 'Search' }).click();

  await field(page).pressSequentially('b');
  await page.clock.runFor(2000);
  await field(page).pressSequentially('e');
  await expect(button(page, /^Berlin/)).toBeVisible();
  await expect(button(page, /^Bern/)).toBeVisible();
  expect(searches).toEqual(['?q=be']);
});

test('a result chosen by keyboard moves the Map there, and leaves Nearest with the user', async ({
  page,
  start,
}) => {
  await start(TABLES);
  await page.goto('/find');
  await field(page).fill('Muenchen');
  await expect(page.getByRole('status').filter({ hasText: '1 result' })).toBeVisible();
  for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);

  await expect(button(page, /^Ratskeller, Dads can/)).toBeVisible();
  await page.getByRole('tab', { name: 'Nearest' }).click();
  await expect(page.getByText('300 m', { exact: true })).toBeVisible();
});

test('a town offers its download', async ({ page, start }) => {
  await start(TABLES);
  await page.goto('/find');
  await field(page).fill('Munich');
  await button(page, /^Download: Munich/).click();
  await expect(page.getByRole('dialog', { name: /Munich/ })).toBeVisible();
});

test('offline, search says so and finds a table on the device, which opens', async ({
  page,
  context,
  start,
}) => {
  await start(TABLES);
  await page.goto('/table/node/2');
  await page
    .getByRole('dialog', { name: 'Ratskeller' })
    .getByRole('button', { name: 'Close' })
    .click();
  await expect(button(page, /^Ratskeller, Dads can/)).toBeVisible();
  await page.getByRole('tab', { name: 'Search' }).click();
  await context.setOffline(true);

  await field(page).fill('Hamburg');
  await expect(page.getByText('Search unavailable offline')).toBeVisible();
  await expect(page.getByText('Nothing found for “Hamburg”')).toBeVisible();
  await field(page).fill('ratsk');
  await button(page, /^Ratskeller$/).click();
  await expect(page.getByRole('dialog', { name: 'Ratskeller' })).toBeVisible();
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('Nearest takes a search result as its point', async ({ page, start }) => {
    await start(TABLES);
    await page.goto('/nearest');
    await button(page, 'Search for a place').click();
    await field(page).fill('Munich');
    await button(page, /^Munich/).click();
    await page.getByRole('tab', { name: 'Nearest' }).click();
    await expect(page.getByText('150 m', { exact: true })).toBeVisible();
  });
});
