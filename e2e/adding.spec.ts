import type { Locator, Page } from '@playwright/test';
import {
  answersAbout,
  authorise,
  button,
  choose,
  closeSheet,
  signIn,
} from './support/contributor.ts';
import { expect, test } from './support/fixtures.ts';
import { east, HOME, north, place, table } from './support/places.ts';

const LOCATION = 'changing_table:location';
const CAFE = { amenity: 'cafe', name: 'Café Linde' };
const LANDMARK = table(1, north(300), 'unisex_toilet', { name: 'Station' });
const landmark = (page: Page) => button(page, 'Station, Dads can reach it');
const nameField = (page: Page) => page.getByRole('textbox', { name: 'Name (optional)' });

async function openForm(page: Page) {
  await button(page, 'Add a place').click();
  await button(page, 'Use this position').click();
  await button(page, 'Add a new place').click();
}

test('a mapped café is offered only after sign-in, and gets the table', async ({ page, start }) => {
  const { osm } = await start([LANDMARK, place(2, east(20), CAFE)]);
  await page.goto('/');
  await expect(landmark(page)).toBeVisible();
  await button(page, 'Add a place').click();
  await authorise(page);
  await expect(page.getByText('The marker is at your position.')).toBeVisible();
  expect(osm.requests.filter(({ url }) => url.includes('map.json'))).toEqual([]);

  await button(page, 'Use this position').click();
  await button(page, /^Café Linde/).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Choose the room that the table is in.')).toBeVisible();
  await choose(page, 'Unisex/family restroom');
  await page
    .getByRole('radiogroup', { name: 'High chair' })
    .getByRole('radio', { name: 'Yes' })
    .click();
  await button(page, 'Save').click();

  await expect(page.getByRole('dialog', { name: 'Café Linde' })).toContainText('Dads can reach it');
  await expect
    .poll(() => osm.history.edits.map(({ id, tags }) => [id, tags]))
    .toEqual([
      [2, { ...CAFE, changing_table: 'yes', [LOCATION]: 'unisex_toilet', highchair: 'yes' }],
    ]);
});

test('a long press far away needs confirming, and a lost reply still leaves one point', async ({
  page,
  start,
}) => {
  const name = '<img src=x onerror=alert(1)> & "Söhne" 👶';
  const { osm } = await start([LANDMARK]);
  osm.faults.inject(/PUT .*node\/create/, { drop: 'after' });
  await signIn(page);
  await expect(landmark(page)).toBeVisible();
  await page.mouse.move(80, 400);
  await page.mouse.down();
  await expect(page.getByText(/^The marker is \d+ m west of you/)).toBeVisible();
  await page.mouse.up();

  const before = await page.getByText(/^The marker is/).textContent();
  await page.getByLabel('The new table').hover();
  await page.mouse.down();
  await page.mouse.move(320, 300, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByText(/^The marker is/)).not.toHaveText(before!);

  await button(page, 'Use this position').click();
  await button(page, 'Yes, it is there').click();
  await button(page, 'Add a new place').click();
  await choose(page, 'Restaurant');
  await choose(page, 'Separate changing room');
  await nameField(page).fill(`  ${name} `);
  await button(page, 'Save').click();

  const live = () =>
    osm.history
      .view()
      .all()
      .filter(({ tags }) => tags.name === name);
  const isSettled = () => !osm.changesets.list().some(osm.changesets.isOpen);
  await expect.poll(() => isSettled() && live().length).toBe(1);
  await closeSheet(page, name);
  await expect(button(page, `${name}, Dads can reach it`)).toHaveCount(1);
});

test('a point added offline waits for the user to say whether it is a mapped place', async ({
  page,
  context,
  start,
}) => {
  const { osm } = await start([LANDMARK, place(2, east(30), CAFE)]);
  await signIn(page);
  await expect(landmark(page)).toBeVisible();
  await context.setOffline(true);
  await openForm(page);
  await choose(page, 'Café');
  await choose(page, "Men's restroom");
  await button(page, 'Save').click();
  await closeSheet(page, 'Café');
  await context.setOffline(false);

  await expect(await answersAbout(page, 'Café')).toContainText('may be on the map already');
  expect(osm.history.edits).toEqual([]);
  await button(page, 'Decide').click();
  await page.getByRole('radio', { name: /^Café Linde/ }).click();
  await button(page, 'Submit').click();
  await expect(await answersAbout(page, 'Café Linde')).toContainText('Sent');
  expect(osm.history.edits.map(({ id }) => id)).toEqual([2]);
});

test('a typed name is neither cut short nor lost without a question', async ({ page, start }) => {
  await start([LANDMARK]);
  await signIn(page);
  await expect(landmark(page)).toBeVisible();
  await openForm(page);
  const long = 'x'.repeat(101);
  await nameField(page).fill(long);
  await expect(page.getByText('The name has 101 characters. The most is 100.')).toBeVisible();

  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();

  async function goBackThroughSteps(back: () => Promise<unknown>) {
    for (const next of ['Add a new place', 'Use this position', 'Keep editing']) {
      await back();
      await expect(button(page, next)).toBeVisible();
    }
  }
  await goBackThroughSteps(() => page.keyboard.press('Escape'));
  for (const next of ['Keep editing', 'Use this position', 'Add a new place']) {
    await button(page, next).click();
  }
  await expect(nameField(page)).toHaveValue(long);

  await goBackThroughSteps(() => page.goBack());
  await button(page, 'Discard').click();
  await expect(landmark(page)).toBeVisible();
});

test('a table can be placed and added with the keyboard alone', async ({ page, start }) => {
  const { osm } = await start([LANDMARK]);
  await signIn(page);
  await expect(landmark(page)).toBeVisible();
  async function tabTo(control: Locator, key = 'Enter') {
    for (let presses = 0; !(await control.evaluate((one) => one.matches(':focus'))); presses++) {
      expect(presses, 'Tab never gets there').toBeLessThan(40);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(key);
  }

  await tabTo(button(page, 'Add a place'));
  await tabTo(button(page, 'Move the marker north'));
  await expect(page.getByRole('status').filter({ hasText: '5 m north of you' })).toBeVisible();
  await tabTo(button(page, 'Use this position'));
  await tabTo(button(page, 'Add a new place'));
  await tabTo(page.getByRole('radio', { name: 'Library' }), 'Space');
  await tabTo(nameField(page), 'B');
  await tabTo(page.getByRole('radio', { name: 'Accessible restroom' }), 'Space');
  await tabTo(button(page, 'Save'));

  await expect(page.getByRole('dialog', { name: 'B' })).toBeFocused();
  await expect
    .poll(() => osm.history.edits)
    .toMatchObject([
      {
        lat: expect.closeTo(north(5).lat, 6),
        lon: HOME.lon,
        tags: { amenity: 'library', name: 'B' },
      },
    ]);
});
