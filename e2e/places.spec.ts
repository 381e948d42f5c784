import { expect, test } from './support/fixtures.ts';
import { north, table } from './support/places.ts';

const MUNICH = { lat: 48.137, lon: 11.575 };
const TABLES = [table(1, north(150, MUNICH), 'male_toilet', { name: 'Ratskeller' })];

const button = (page, name) => page.getByRole('button', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name });

async function saveMunich(page) {
  await page.goto('/find');
  await page.getByRole('searchbox').fill('Munich');
  await button(page, /^Save place/).click();
  await expect(button(page, /^Unsave/)).toBeVisible();
  await tab(page, 'Mine').click();
}

test('a saved place outlasts a reload, names its nearest reachable table, and shows on the map', async ({
  page,
  start,
}) => {
  await start(TABLES);
  await saveMunich(page);
  await page.reload();
  await button(page, /^Munich, Bavaria, Germany.*Nearest reachable table 150 m/).click();
  await button(page, 'Show on the map').click();
  await expect(button(page, /^Ratskeller, Dads can/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Munich, Bavaria, Germany' })).toBeInViewport();

  await page.getByRole('radio', { name: 'Mum' }).click();
  await tab(page, 'Mine').click();
  await expect(button(page, /^Munich.*No reachable table within 50 km/)).toBeVisible();
});

test('a place needs a name, and a new one is not dropped without a question', async ({
  page,
  start,
}) => {
  await start(TABLES);
  await saveMunich(page);
  await button(page, /^Munich, Bavaria/).click();
  await button(page, 'Rename').click();
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill(' ');
  await button(page, 'Save').click();
  await expect(page.getByText('Give the place a name.')).toBeVisible();

  await name.fill('Oma & <b>Opa</b>');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await name.press('Enter');
  await expect(button(page, /^Oma & <b>Opa<\/b>/)).toBeVisible();
});

test('a deleted place can be brought back', async ({ page, start }) => {
  await start(TABLES);
  await saveMunich(page);
  await button(page, /^Munich, Bavaria/).click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No saved places yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /^Munich, Bavaria/)).toBeVisible();
});

test('a table is saved and unsaved in its detail', async ({ page, start }) => {
  await start(TABLES);
  await page.goto('/table/node/1');
  await button(page, 'Save').click();
  await expect(button(page, 'Unsave')).toBeVisible();

  await page.goto('/mine');
  await button(page, /^Ratskeller/).click();
  await button(page, 'Show on the map').click();
  await button(page, 'Unsave').click();
  await button(page, 'Close').click();
  await tab(page, 'Mine').click();
  await expect(page.getByText('No saved places yet')).toBeVisible();
});
