import { expect, test } from './support/fixtures.ts';
import { east, north, table } from './support/places.ts';

test('edits to OpenStreetMap change the pins of an open app at its next sync', async ({
  page,
  request,
  start,
}) => {
  const { osm, server } = await start([
    table(1, north(150), null, { name: 'Café Linde' }),
    table(2, east(150), 'unisex_toilet', { name: 'Old Library' }),
  ]);
  const pin = (name: string) => page.getByRole('button', { name, exact: true });
  await page.clock.install();
  await Promise.all([page.waitForResponse('**/world/changes/*'), page.goto('/')]);
  await expect(pin('Café Linde, Room not recorded')).toBeVisible();
  await expect(pin('Old Library, Dads can reach it')).toBeVisible();
  let reloads = 0;
  page.on('load', () => reloads++);

  osm.history.retag('node/1', { 'changing_table:location': 'male_toilet' });
  osm.history.remove('node/2');
  // A building that is tagged after it was drawn reaches the feed without a position.
  const mall = osm.history.addWay([east(-170), east(-130)], { name: 'New Mall' });
  osm.feed.publish();
  osm.history.retag(mall, { changing_table: 'yes', 'changing_table:location': 'female_toilet' });

  const served = async () => (await request.get(`${server.url}/tables?bbox=52,12,54,14`)).text();
  await expect.poll(served).toContain('New Mall');
  await expect(async () => {
    await page.clock.fastForward('01:00');
    await expect(pin('Café Linde, Dads can reach it')).toBeVisible({ timeout: 10_000 });
  }).toPass();
  await expect(pin('New Mall, Dads cannot reach it')).toBeVisible();
  await expect(page.getByRole('button', { name: /Old Library/ })).toHaveCount(0);
  expect(reloads).toBe(0);
});
