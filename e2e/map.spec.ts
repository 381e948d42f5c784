import { expect, test } from './support/fixtures.ts';
import { east, geolocationOf, HOME, north, table } from './support/places.ts';

const MUNICH = { lat: 48.137, lon: 11.575 };
const button = (page, name) => page.getByRole('button', { name });
const pin = (page, title) => button(page, new RegExp(`^${title}, `));
const chip = (page, name) => page.getByRole('checkbox', { name, exact: true });

test('check 1: on a fresh install, pins load around the user in the Dad view', async ({
  page,
  start,
}) => {
  await start([
    table(1, north(200), 'unisex_toilet', { name: 'Library' }),
    table(2, east(200), null, { name: 'Bakery' }),
    table(3, MUNICH, null, { name: 'Far away' }),
  ]);
  await page.goto('/');

  await expect(button(page, 'Library, Dads can reach it')).toBeInViewport();
  await expect(button(page, 'Bakery, Room not recorded')).toBeInViewport();
  await expect(pin(page, 'Far away')).toHaveCount(0);
  await expect(page.getByRole('radio', { name: 'Dad' })).toBeChecked();
  await expect(page.getByRole('region', { name: 'Nearest table' })).toContainText(
    'Library · 200 m',
  );
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
});

test("check 2: a table in the women's restroom is red for Dad and green for Mum", async ({
  page,
  start,
}) => {
  await start([table(1, north(200), 'female_toilet')]);
  await page.goto('/');

  await expect(
    button(page, 'Public toilets, Dads cannot reach it').locator('path[fill="#B92D25"]'),
  ).toBeVisible();
  await page.getByRole('radio', { name: 'Mum' }).click();
  await expect(
    button(page, 'Public toilets, Mums can reach it').locator('path[fill="#0F7B55"]'),
  ).toBeVisible();
});

test('a long press on Accessible, or its own chip, includes limited access', async ({
  page,
  start,
}) => {
  await start([
    table(1, north(200), null, { name: 'Level', wheelchair: 'yes' }),
    table(2, east(200), null, { name: 'One step', wheelchair: 'limited' }),
    table(3, east(-200), null, { name: 'Stairs', wheelchair: 'no' }),
  ]);
  await page.goto('/');
  await expect(pin(page, 'Stairs')).toBeVisible();

  await chip(page, 'Accessible').click();
  await expect(pin(page, '.*')).toHaveCount(1);
  await expect(pin(page, 'Level')).toBeVisible();

  await chip(page, 'Accessible').hover();
  await page.mouse.down();
  await expect(chip(page, 'Include limited')).toBeChecked();
  await page.mouse.up();
  await expect(pin(page, 'One step')).toBeVisible();
  await expect(pin(page, 'Stairs')).toHaveCount(0);

  await chip(page, 'Include limited').click();
  await expect(pin(page, 'One step')).toHaveCount(0);
});

test('a cluster zooms in, and each of three tables on one spot can be opened', async ({
  page,
  start,
}) => {
  await start([
    table(1, east(200), null, { name: 'Left' }),
    table(2, east(240), null, { name: 'Right' }),
    ...[1, 2, 3].map((floor) => table(10 + floor, north(200), null, { level: `${floor}` })),
  ]);
  await page.goto('/');

  for (const floor of ['Floor 1', 'Floor 2', 'Floor 3']) {
    await button(page, '3 tables on this spot').click();
    await page.getByRole('dialog').getByRole('button', { name: floor }).click();
    await expect(page.getByRole('dialog', { name: 'Public toilets' })).toContainText(floor);
    await button(page, 'Close').click();
  }

  await button(page, '2 tables').click();
  await expect(pin(page, 'Left')).toBeInViewport();
  await expect(pin(page, 'Right')).toBeInViewport();
});

test('view, filters and viewport survive a restart, and locate returns to the user', async ({
  page,
  context,
  start,
}) => {
  await start([
    table(1, north(200), null, { name: 'Here', highchair: 'yes' }),
    table(2, north(200, MUNICH), 'female_toilet', { name: 'There', highchair: 'yes' }),
  ]);
  await page.goto('/');
  await expect(pin(page, 'Here')).toBeVisible();
  await page.getByRole('radio', { name: 'Mum' }).click();
  await chip(page, 'High chair').click();
  await context.setGeolocation(geolocationOf(MUNICH));
  await expect(page.getByText('There · 200 m')).toBeVisible();

  await page.reload();
  await expect(page.getByText('There · 200 m')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Mum' })).toBeChecked();
  await expect(chip(page, 'High chair')).toBeChecked();
  await expect(pin(page, 'Here')).toBeInViewport();

  await button(page, 'Show my location').click();
  await expect(pin(page, 'There')).toBeInViewport();
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('the map shows the world and a banner that enables location', async ({
    page,
    context,
    start,
  }) => {
    await start([table(1, north(200), null, { name: 'Here' }), table(2, east(900), null)]);
    await page.goto('/');
    await expect(page.getByText('Location is off.')).toBeVisible();
    await expect(button(page, '2 tables')).toBeInViewport();

    await context.grantPermissions(['geolocation']);
    await button(page, 'Enable location').click();
    await expect(pin(page, 'Here')).toBeInViewport();
    await expect(page.getByText('Location is off.')).toHaveCount(0);
  });

  test('Nearest works from a point picked on the map', async ({ page, start }) => {
    await start([table(1, HOME, 'unisex_toilet', { name: 'Library' })]);
    await page.goto('/table/node/1');
    await expect(page.getByRole('dialog', { name: 'Library' })).toBeVisible();
    await button(page, 'Close').click();
    await expect(pin(page, 'Library')).toBeVisible();

    await page.getByRole('tab', { name: 'Nearest' }).click();
    await button(page, 'Pick a point on the map').click();
    await expect(pin(page, 'Library')).toBeVisible();
    await page.mouse.click(195, 400);
    await page.getByRole('tab', { name: 'Nearest' }).click();
    await expect(button(page, /^\d+ m north Library/)).toBeVisible();
    await expect(page.getByRole('status')).toHaveText('From the point that you picked');
  });
});
