import { button } from './support/contributor.ts';
import { expect, test } from './support/fixtures.ts';
import { north, table } from './support/places.ts';

const PLACES = [table(1, north(150), 'unisex_toilet', { name: 'Café Linde' })];

test('the page runs no script put into it, and calls no address but its own', async ({
  page,
  start,
  allowErrors,
}) => {
  const { osm } = await start(PLACES);
  allowErrors(/Content Security Policy/);
  await page.goto('/mine');

  // The stand-in's own port is not among the build's addresses.
  const outcome = await page.evaluate(async (unlisted) => {
    const script = document.createElement('script');
    document.body.append(Object.assign(script, { text: 'window.ran = true' }));
    const fetched = await fetch(`${unlisted}/unlisted`).then(Boolean, () => false);
    return { ran: 'ran' in window, fetched };
  }, osm.url);

  expect(outcome).toEqual({ ran: false, fetched: false });
  expect(osm.requests.map(({ url }) => url)).not.toContain('/unlisted');
});

test('a sign-in reply leaves the address bar, and is in no later request', async ({
  page,
  start,
}) => {
  await start(PLACES);
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.url() + JSON.stringify(request.headers())));

  await page.goto('/signed-in?code=the-code&state=unknown');
  await expect(page.getByRole('dialog')).toContainText('That sign-in has run out.');

  await expect(page).toHaveURL('/mine');
  expect(sent.filter((request) => request.includes('the-code'))).toHaveLength(1);
});

test('a question over a page takes the keyboard, and Escape closes only the question', async ({
  page,
  start,
}) => {
  await start(PLACES);
  await page.goto('/table/node/1');
  await button(page, 'Save').click();
  await expect(button(page, 'Unsave')).toBeVisible();
  await page.goto('/mine');
  await button(page, /^Café Linde.*Nearest reachable/).click();
  await button(page, 'Rename').click();
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('Lunch');

  await name.press('Escape');
  await expect(button(page, 'Keep editing')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Discard')).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(button(page, 'Discard')).toBeHidden();
  await expect(name).toBeFocused();
  await expect(name).toHaveValue('Lunch');
});
