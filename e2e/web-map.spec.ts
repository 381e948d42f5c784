import { loadSample } from '@changing-table/dev/sample/load-sample';
import { DARK, LIGHT } from './support/from-app.ts';
import { expect, test } from './support/fixtures.ts';
import { pixelsOf } from './support/pixels.ts';
import { east, geolocationOf, north, table } from './support/places.ts';

const PLACES = [
  table(1, north(150), 'unisex_toilet', { name: 'Café Linde' }),
  table(2, east(150), 'female_toilet', { name: 'Library' }),
];

const pin = (page) =>
  page.getByRole('button', { name: 'Café Linde, Dads can reach it', exact: true });
const map = (page) => page.getByRole('region', { name: 'Map of changing tables' });

async function startWithTiles(start, context) {
  const { basemap, home } = await loadSample('generated');
  await context.setGeolocation(geolocationOf(home));
  const cafe = table(1, north(150, home), 'unisex_toilet', { name: 'Café Linde' });
  await start([cafe], { BASEMAP: basemap });
}

test('without tiles, pins draw over a blank grid, in light and dark', async ({ page, start }) => {
  await start(PLACES);
  await page.goto('/');

  await expect(pin(page)).toBeInViewport();
  await expect.poll(() => pixelsOf(page, LIGHT.map.grid)).toBeGreaterThan(500);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => pixelsOf(page, DARK.map.land)).toBeGreaterThan(50_000);
  await expect.poll(() => pixelsOf(page, DARK.map.grid)).toBeGreaterThan(500);
});

test('tiles that failed are drawn once the connection is back', async ({
  page,
  context,
  start,
}) => {
  await startWithTiles(start, context);
  await page.route('/tiles.json', (route) => route.abort());
  await page.goto('/');
  await expect(pin(page)).toBeInViewport();
  await expect(page.getByText('© OpenMapTiles')).toBeHidden();

  await page.unrouteAll();
  await context.setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  await context.setOffline(false);

  await expect(page.getByText('© OpenMapTiles')).toBeVisible();
  await expect.poll(() => pixelsOf(page, LIGHT.map.street)).toBeGreaterThan(3000);
});

test('tiles that never answer hold up no pin, and give way to the grid', async ({
  page,
  start,
}) => {
  await start(PLACES);
  await page.route('/tiles.json', () => {});
  await page.goto('/');

  await expect(pin(page)).toBeInViewport();
  await expect.poll(() => pixelsOf(page, LIGHT.map.grid)).toBeGreaterThan(500);
});

test('a keyboard reaches a pin from the map, opens it and comes back', async ({ page, start }) => {
  await start(PLACES.slice(0, 1));
  await page.goto('/');
  await expect(pin(page)).toBeInViewport();

  await map(page).press('Tab');
  await expect(pin(page)).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog', { name: 'Café Linde' })).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(pin(page)).toBeFocused();
});

test('a long press by mouse starts adding a table', async ({ page, start }) => {
  await start(PLACES);
  await page.goto('/');
  await expect(pin(page)).toBeInViewport();

  await page.mouse.move(60, 450);
  await page.mouse.down();
  await expect(page.getByRole('dialog', { name: /Sign in/ })).toBeVisible();
  await page.mouse.up();

  await expect(page.getByRole('dialog', { name: /Sign in/ })).toBeVisible();
});

test('a long press by finger starts adding a table', async ({ page, context, start }) => {
  await start(PLACES);
  await page.goto('/');
  await expect(pin(page)).toBeInViewport();
  const screen = await context.newCDPSession(page);

  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 60, y: 250 }],
  });
  await expect(page.getByRole('dialog', { name: /Sign in/ })).toBeVisible();
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByRole('dialog', { name: /Sign in/ })).toBeVisible();
});

test('the nearest table does not wait for the map library', async ({ page, start }) => {
  await start(PLACES);
  await page.route('**/MapLibreView-*.js', () => {});
  const heldUp = page.waitForRequest('**/MapLibreView-*.js');
  await page.goto('/', { waitUntil: 'commit' });
  await heldUp;

  await page.getByRole('tab', { name: 'Nearest' }).click();

  await expect(page.getByText('150 m', { exact: true })).toBeVisible();
});

test('a map library that fails to load is reported in its place', async ({ page, start }) => {
  await start(PLACES);
  await page.route('**/MapLibreView-*.js', (route) => route.abort());
  await page.goto('/');

  await expect(page.getByText('The map could not be loaded')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Route/ })).toBeVisible();
});

test('a browser without WebGL is told so, and still gets a route', async ({ page, start }) => {
  await start(PLACES);
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await page.goto('/');

  await expect(page.getByText('The map needs WebGL')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Route/ })).toBeVisible();
});
