import { setClock } from './support/clock.ts';
import { expect, test } from './support/fixtures.ts';
import { east, geolocationOf, HOME, north, table } from './support/places.ts';

const button = (page, name) => page.getByRole('button', { name });
const rows = (page) => page.getByRole('main').getByRole('button', { name: /\d k?m/ });

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('check 3: Nearest leads with the reachable table at 300 m, not the red one at 100 m', async ({
  page,
  start,
}) => {
  await start([
    table(1, north(100), 'female_toilet', { name: 'Red' }),
    table(2, north(300), 'unisex_toilet', { name: 'Near' }),
    table(3, east(1200), 'male_toilet', { name: 'Far' }),
  ]);
  await page.goto('/');
  await page.getByRole('tab', { name: 'Nearest' }).click();

  await expect(rows(page)).toHaveText([/^300 m.*Near/, /^Far.*1\.2 km/]);
});

test('an open table leads, a closed one says when it opens, and the lead changes on the hour', async ({
  page,
  start,
}) => {
  await start([
    table(1, north(100), 'unisex_toilet', {
      name: 'Bistro',
      opening_hours: 'Mo-Su 11:00-14:00,16:30-22:00',
    }),
    table(2, north(300), 'unisex_toilet', { name: 'Library', opening_hours: 'Mo-Su 09:00-16:40' }),
    table(3, north(400), 'unisex_toilet', { name: 'Park' }),
  ]);
  await setClock(page, '2027-01-07T15:00:00+01:00');
  await page.goto('/nearest');
  await expect(rows(page)).toHaveText([
    /Library.* · Open until 16:40$/,
    /Bistro.* · Opens 16:30/,
    /Park[^·]*$/,
  ]);

  await page.clock.fastForward('01:30:00');
  await expect(rows(page)).toHaveText([
    /Bistro.* · Open until 22:00/,
    /Library.* · Closes in (9|10) min/,
    /Park/,
  ]);
});

test('rows say what stands in the way, and a key of one’s own opens a central lock', async ({
  page,
  start,
}) => {
  await start([
    table(1, north(100), 'wheelchair_toilet', { name: 'Station', centralkey: 'eurokey' }),
    table(2, north(300), 'room', {
      name: 'Pub',
      changing_table: 'limited',
      'toilets:access': 'customers',
      fee: '20p',
      level: '-1',
    }),
  ]);
  await page.goto('/nearest');
  await expect(rows(page)).toHaveText([
    /Pub.*Customers only · Fee 20p · Floor −1 · Makeshift surface/,
    /Station.*Key needed/,
  ]);

  await page.getByRole('tab', { name: 'Mine' }).click();
  await button(page, 'Settings').click();
  await page.getByRole('switch', { name: 'I have a Euro or RADAR key' }).click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Nearest' }).click();
  await expect(rows(page)).toHaveText([/Station.*Opens with your key/, /Pub/]);
});

test('a closer grey table has its own row, under the empty state too', async ({ page, start }) => {
  await start([
    table(1, east(80), null),
    table(2, north(300), 'female_toilet'),
    table(3, north(50_500), 'unisex_toilet'),
  ]);
  await page.goto('/nearest');
  await expect(page.getByRole('status')).toHaveText('No reachable table within 50 km.');
  await expect(rows(page)).toHaveText([/^Room not recorded.*80 m/]);

  await page.getByRole('radio', { name: 'Mum' }).click();
  await expect(rows(page)).toHaveText([/^300 m/, /^Closer, room not recorded.*80 m/]);
});

test('offline, the distance counts down and the arrow turns with the compass', async ({
  page,
  context,
  start,
}) => {
  await start([table(1, east(200), 'unisex_toilet')]);
  await page.goto('/nearest');
  await expect(rows(page)).toHaveText([/^200 m/]);
  await expect(page.getByTestId('arrow')).toHaveAttribute('style', /rotate\(90deg\)/);

  await context.setOffline(true);
  await context.setGeolocation(geolocationOf(east(150)));
  await expect(rows(page)).toHaveText([/^50 m/]);

  await page.evaluate(() => {
    const facingEast = { alpha: 270, beta: 0, gamma: 0, absolute: true };
    dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', facingEast));
  });
  await expect(page.getByTestId('arrow')).toHaveAttribute('style', /rotate\(0deg\)/);
});

test('a vague position, a stale one and a withdrawn permission are each said to be so', async ({
  page,
  context,
  start,
}) => {
  await start([table(1, north(300), 'unisex_toilet')]);
  await page.clock.install();
  await context.setGeolocation(geolocationOf(HOME, 800));
  await page.goto('/nearest');
  await expect(page.getByText('Your position is known only to about 800 m.')).toBeVisible();

  await context.setGeolocation(null);
  // For a few real seconds, the browser answers a new watch with the fix that it has cached.
  await expect(async () => {
    await page.clock.fastForward('03:10');
    const stale = page.getByText(/^Your position was last found \d+ min ago\.$/);
    await expect(stale).toBeVisible({ timeout: 1000 });
  }).toPass();

  await context.clearPermissions();
  await expect(page.getByText('Where should we look?')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
});

test('"No luck here" passes to the next table and can be undone', async ({ page, start }) => {
  await start([
    table(1, north(100), 'room', { name: 'First' }),
    table(2, north(300), 'room', { name: 'Second' }),
  ]);
  await page.goto('/nearest');

  await button(page, 'No luck here').click();
  await expect(rows(page)).toHaveText([/Second/]);
  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveText([/First/, /Second/]);
});

test('Route asks for an app once, sends only the destination, and is then one tap', async ({
  page,
  start,
  openedLinks,
}) => {
  const link =
    'https://www.google.com/maps/dir/?api=1&destination=52.523000%2C13.408000&travelmode=walking';
  await start([table(1, { lat: 52.523, lon: 13.408 }, 'unisex_toilet')]);
  await page.goto('/nearest');

  await button(page, 'Route').click();
  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([
    'Apple Maps',
    'Google Maps',
    'Waze',
    'Organic Maps',
    'Web browser (openstreetmap.org)',
  ]);
  await button(page, 'Google Maps').click();
  await expect.poll(() => openedLinks).toEqual([link]);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.goto('/');
  await button(page, 'Route').click();
  await expect.poll(() => openedLinks).toEqual([link, link]);
});

test("the map's card says why its table is far, and offers a closer grey one", async ({
  page,
  start,
}) => {
  await start([
    table(1, north(100), 'wheelchair_toilet', { centralkey: 'eurokey' }),
    table(2, north(300), null, { name: 'Market' }),
    table(3, east(9000), 'room', { name: 'Zoo' }),
  ]);
  await page.goto('/');
  await expect(page.getByRole('region', { name: 'Nearest table' })).toContainText(
    /Zoo · 9.0.km.*Closer green ones are closed or locked/,
  );
  await button(page, 'Closer, room not recorded · 300 m').click();
  await expect(page.getByRole('dialog', { name: 'Market' })).toBeVisible();
});
