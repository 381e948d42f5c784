import { CLIENT_ID } from '@changing-table/dev/client-id';
import {
  answerRoom,
  answersAbout,
  authorise,
  button,
  ROOM_QUESTION,
  signIn,
} from './support/contributor.ts';
import { expect, test } from './support/fixtures.ts';
import { north, table } from './support/places.ts';
import { OSM_URL } from './support/web-app.ts';

const GREY_CAFE = table(1, north(100), null, { amenity: 'cafe', name: 'Café Linde' });

test('check 4: Answer room leads through Sign-in, and then the question appears', async ({
  page,
  start,
}) => {
  await start([GREY_CAFE]);
  await page.goto('/');
  await button(page, 'Café Linde, Room not recorded').click();
  await button(page, 'Answer room').click();
  await expect(page.getByRole('dialog', { name: 'Sign in to OpenStreetMap' })).toContainText(
    /account only once.*edits are public/,
  );

  await authorise(page);
  await expect(page.getByRole('dialog', { name: ROOM_QUESTION })).toContainText('Café Linde');
  await expect(page).toHaveURL('/table/node/1');

  await page.goBack();
  await expect(page.getByRole('dialog', { name: 'Café Linde' })).toBeVisible();
});

test('a sign-in that was cut off, and then denied, still ends at the question', async ({
  page,
  context,
  start,
}) => {
  await start([GREY_CAFE]);
  await page.goto('/table/node/1');
  await button(page, 'Answer room').click();
  await button(page, 'Continue to OpenStreetMap').click();
  await expect(button(page, 'Authorize')).toBeVisible();
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  await button(reopened, 'Continue to OpenStreetMap').click();
  await button(reopened, 'Deny').click();
  await expect(reopened.getByText('The app was not given permission.')).toBeVisible();
  await authorise(reopened);
  await expect(reopened.getByRole('dialog', { name: ROOM_QUESTION })).toBeVisible();
});

test('a refused token asks for a new sign-in, which sends the answer that waited', async ({
  page,
  start,
}) => {
  const { osm } = await start([GREY_CAFE]);
  await signIn(page);
  osm.accounts.grant('parent').revoked = true;
  await answerRoom(page, 'Café Linde', "Men's restroom");
  const row = await answersAbout(page, 'Café Linde');
  await expect(page.getByText('Sign in to send your answers.')).toBeVisible();

  await page.reload();
  await expect(row).toContainText('Queued');
  await button(page, 'Sign in').click();
  await authorise(page);
  await expect(row).toContainText('Sent');
});

test('the token goes only to OpenStreetMap, and is nowhere stored or logged as text', async ({
  page,
  context,
  start,
}) => {
  const { osm } = await start([GREY_CAFE]);
  const elsewhere: unknown[] = [];
  page.on('console', (message) => elsewhere.push(message.text()));
  page.on('request', (request) => {
    if (request.url().startsWith(OSM_URL)) return;
    elsewhere.push(request.url(), request.headers(), request.postData());
  });
  await signIn(page);
  await answerRoom(page, 'Café Linde', "Men's restroom");
  await expect(await answersAbout(page, 'Café Linde')).toContainText('Sent');

  // With the app closed, nothing holds its database files.
  await page.goto('/health');
  const files = await page.evaluate(async () => {
    const texts: string[] = [];
    const handles: any[] = [await navigator.storage.getDirectory()];
    for (const handle of handles) {
      if (handle.kind === 'file') texts.push(await (await handle.getFile()).text());
      else for await (const child of handle.values()) handles.push(child);
    }
    return texts.join();
  });
  expect(files).toContain('male_toilet');
  const everything = JSON.stringify([
    elsewhere,
    files,
    await context.storageState({ indexedDB: true }),
  ]);
  expect(everything.includes(osm.accounts.grant('parent').token)).toBe(false);
});

test('a build with no client id says so', async ({ page, start }) => {
  await start([GREY_CAFE]);
  await page.route('**/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({ contentType: 'text/javascript', body: script.replace(CLIENT_ID, '') });
  });
  await page.goto('/table/node/1');
  await button(page, 'Answer room').click();

  await expect(page.getByText('has no OpenStreetMap client id')).toBeVisible();
  await expect(button(page, 'Continue to OpenStreetMap')).toBeDisabled();
  await page.unrouteAll({ behavior: 'wait' });
});
