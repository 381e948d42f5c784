import { expect, test } from './support/fixtures.ts';
import { east, north, table } from './support/places.ts';

/** Tabs until the control has the focus, and presses a key on it. */
async function use(page, role, name, key = 'Enter') {
  const control = page.getByRole(role, { name });
  await expect(control).toBeVisible();
  for (let tabs = 0; !(await control.evaluate((one) => one === document.activeElement)); tabs++) {
    expect(tabs, `Tab never reaches ${name}`).toBeLessThan(30);
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
  await page.keyboard.press(key);
}

test('by keyboard alone, a parent finds a table, answers it and routes to it', async ({
  page,
  start,
  openedLinks,
}) => {
  const { osm } = await start([
    table(1, east(80), null, { name: 'Old Market' }),
    table(2, north(900), 'room'),
  ]);
  await page.goto('/');

  await use(page, 'tab', 'Nearest');
  await use(page, 'button', 'Closer, room not recorded');
  await use(page, 'button', 'Answer room');
  await use(page, 'button', 'Continue to OpenStreetMap');
  await use(page, 'button', 'Authorize');
  await use(page, 'radio', /^Men's restroom/, 'Space');
  await use(page, 'button', 'Submit');
  await expect(page.getByRole('alert')).toContainText('Your answer is saved');
  await use(page, 'button', 'Route');
  await use(page, 'button', 'Waze');

  await expect.poll(() => openedLinks).toEqual([expect.stringContaining('waze.com/ul?ll=52.52')]);
  await expect
    .poll(() => osm.history.latest('node/1').tags['changing_table:location'])
    .toBe('male_toilet');
});

test('a sheet takes the focus, keeps it, and gives it back on Escape', async ({ page, start }) => {
  await start([table(1, east(80), 'room', { name: 'Old Market' })]);
  await page.goto('/nearest');

  await use(page, 'button', 'Old Market');
  await expect(page.getByRole('dialog')).toBeFocused();
  for (let tabs = 0; tabs < 12; tabs++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }

  await use(page, 'button', 'Route');
  await expect(page.getByRole('dialog', { name: 'Route with' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Route' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Old Market' })).toBeFocused();
});
