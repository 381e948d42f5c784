import { expect, test } from './support/fixtures.ts';
import { north, table } from './support/places.ts';

const button = (page, name) => page.getByRole('button', { name });

test('the detail tells all that is recorded, and says what is not', async ({ page, start }) => {
  await start([
    table(1, north(300), 'female_toilet;male_toilet;behind the stairs', {
      amenity: 'cafe',
      name: 'Café Linde',
      'addr:street': 'Rathausstraße',
      opening_hours: 'when the park is open',
      wheelchair: 'limited',
      'toilets:wheelchair': 'no',
      highchair: 'no',
    }),
  ]);
  await page.goto('/table/node/1');

  const detail = page.getByRole('dialog', { name: 'Café Linde' });
  await expect(detail).toContainText('Café · Rathausstraße · 300 m north');
  await expect(detail).toContainText("Women's restroom + Men's restroomDads can reach it");
  await expect(detail).toContainText('Recorded as “behind the stairs”.');
  await expect(detail.getByRole('listitem')).toHaveText([
    'Opening hourswhen the park is open',
    /^Wheelchair: limitedEntrance and rooms/,
    'Wheelchair toiletNo',
    'Play cornerNot recorded',
    'High chairNo',
    /^Last edited 1 May 2026/,
  ]);
  await expect(button(page, 'Answer room')).toHaveCount(0);
});

test('a name full of markup stays text, on screen and in a link', async ({
  page,
  start,
  openedLinks,
}) => {
  const name = '<img src=x onerror=alert(1)> & "Söhne"';
  await start([table(1, north(300), 'room', { name })]);
  await page.goto('/');

  await button(page, `${name}, Dads can reach it`).click();
  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText(name);
  await expect(page.locator('img[src=x]')).toHaveCount(0);

  await button(page, 'Route').click();
  await button(page, 'Organic Maps').click();
  await expect
    .poll(() => openedLinks.map((link) => new URL(link).searchParams.get('n')))
    .toEqual([name]);
});

test("a shared link opens the table in someone else's browser", async ({
  page,
  context,
  start,
  newBrowser,
}) => {
  await start([table(7, north(300), 'room', { name: 'Library' })]);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/nearest');
  await button(page, 'Library').click();
  await button(page, 'Share').click();
  await expect(page.getByRole('alert')).toHaveText('Link copied');
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const other = await newBrowser({ permissions: [] });
  await other.goto(link);
  await expect(other.getByRole('dialog', { name: 'Library' })).toBeVisible();
});

test('a link to a table that is gone says so', async ({ page, start }) => {
  await start([table(1, north(300), 'room')]);
  await page.goto('/table/way/1');
  await expect(page.getByRole('dialog')).toContainText('This table is no longer on the map.');
});

test("the browser's Back closes one sheet at a time, then returns to the last tab", async ({
  page,
  start,
}) => {
  await start([table(1, north(300), 'room', { name: 'Library' })]);
  await page.goto('/mine');
  await page.getByRole('tab', { name: 'Nearest' }).click();
  await button(page, 'Library').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Route' }).click();
  await expect(page.getByRole('dialog', { name: 'Route with' })).toBeVisible();
  await expect(page).toHaveURL('/table/node/1');

  await page.goBack();
  await expect(page.getByRole('dialog', { name: 'Library' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL('/nearest');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Mine' })).toBeVisible();
});

test('a table opened from Nearest can be shown on the map', async ({ page, start }) => {
  await start([table(1, north(9000), 'room', { name: 'Library' })]);
  await page.goto('/nearest');
  await button(page, 'Library').click();
  await button(page, 'Show on the map').click();
  await expect(page.getByLabel('Library, Dads can reach it')).toBeInViewport();
  await expect(page.getByRole('dialog', { name: 'Library' })).toBeVisible();
});

test('a table from Nearest opens even while the database is busy', async ({ page, start }) => {
  await start([table(1, north(300), 'room', { name: 'Library' })]);
  await page.goto('/nearest');
  await expect(button(page, 'Library')).toBeVisible();
  await page.evaluate(() => void (Worker.prototype.postMessage = () => {}));
  await button(page, 'Library').click();
  await expect(page.getByRole('dialog', { name: 'Library' })).toContainText('Dads can reach it');
});
