import {
  answerRoom,
  answersAbout,
  button,
  choose,
  closeSheet,
  ROOM_QUESTION,
  signIn,
} from './support/contributor.ts';
import { expect, test } from './support/fixtures.ts';
import { east, north, table } from './support/places.ts';
import { OSM_URL } from './support/web-app.ts';

const LOCATION = 'changing_table:location';
const CAFE = { amenity: 'cafe', name: 'Café Linde' };
const GREY_CAFE = table(1, north(100), null, CAFE);

test("check 5: answering Men's turns the pin green, is sent, and reaches a second browser", async ({
  page,
  start,
  newBrowser,
  openedLinks,
}) => {
  const { osm } = await start([GREY_CAFE]);
  const other = await newBrowser();
  await other.goto('/');
  await expect(button(other, 'Café Linde, Room not recorded')).toBeVisible();

  await signIn(page);
  await answerRoom(page, 'Café Linde', "Men's restroom");
  await expect(button(page, 'Café Linde, Dads can reach it')).toBeVisible();
  await expect(await answersAbout(page, 'Café Linde')).toContainText('Sent');
  expect(osm.history.latest('node/1')!.tags).toEqual({
    ...GREY_CAFE.tags,
    [LOCATION]: 'male_toilet',
  });

  await expect.poll(() => osm.changesets.list().map(osm.changesets.isOpen)).toEqual([false]);
  const { id, tags } = osm.changesets.list()[0]!;
  expect(tags.comment).toContain('changing table');
  expect(tags.created_by).toContain('Changing Table Map');
  await button(page, 'Open the changeset on OpenStreetMap').click();
  await expect.poll(() => openedLinks).toEqual([`${OSM_URL}/changeset/${id}`]);

  await expect(async () => {
    await other.reload();
    await expect(button(other, 'Café Linde, Dads can reach it')).toBeVisible();
  }).toPass();
});

test('check 6: an answer given offline is queued, and sent after reconnecting', async ({
  page,
  context,
  start,
}) => {
  const { osm } = await start([GREY_CAFE]);
  await signIn(page);
  await expect(button(page, 'Café Linde, Room not recorded')).toBeVisible();
  await context.setOffline(true);
  await answerRoom(page, 'Café Linde', "Women's restroom");
  await expect(button(page, 'Café Linde, Dads cannot reach it, pending')).toBeVisible();
  const row = await answersAbout(page, 'Café Linde');
  await expect(row).toContainText('Queued');
  await expect(page.getByText('No connection to OpenStreetMap.')).toBeVisible();

  await context.setOffline(false);
  await expect(row).toContainText('Sent');
  expect(osm.history.latest('node/1')!.tags[LOCATION]).toBe('female_toilet');
});

test("check 7: an answer to a room that was set meanwhile is a conflict, and the pin takes the server's", async ({
  page,
  start,
}) => {
  const { osm } = await start([GREY_CAFE]);
  await signIn(page);
  await button(page, 'Café Linde, Room not recorded').click();
  await button(page, 'Answer room').click();
  await choose(page, "Men's restroom");
  osm.history.retag('node/1', { [LOCATION]: 'female_toilet' });
  await button(page, 'Submit').click();

  await expect(page.getByText('Your answer about Café Linde was not sent')).toBeVisible();
  await closeSheet(page, 'Café Linde');
  await expect(button(page, 'Café Linde, Dads cannot reach it')).toBeVisible();
  const row = await answersAbout(page, 'Café Linde');
  await expect(row).toContainText('Conflict');
  await expect(row).toContainText("OpenStreetMap now has “Women's restroom”");
  expect(osm.history.versions('node/1')).toHaveLength(2);
});

test('check 10: the wheelchair question explains "limited"', async ({ page, start }) => {
  const { osm } = await start([GREY_CAFE]);
  await signIn(page);
  await button(page, 'Café Linde, Room not recorded').click();
  await button(page, 'Answer wheelchair').click();
  await button(page, 'What does “limited” mean?').click();
  await expect(
    page.getByRole('dialog', { name: 'Is Café Linde wheelchair accessible?' }),
  ).toContainText('one small step of up to 7 cm, help needed, or not every room reachable');

  await choose(page, 'Limited');
  await button(page, 'Submit').click();
  await expect.poll(() => osm.history.latest('node/1')!.tags.wheelchair).toBe('limited');
});

test("the toast's Undo puts the pin and OpenStreetMap back as they were", async ({
  page,
  start,
}) => {
  const { osm } = await start([GREY_CAFE]);
  await signIn(page);
  await button(page, 'Café Linde, Room not recorded').click();
  await button(page, 'Answer room').click();
  await choose(page, "Men's restroom");
  await button(page, 'Submit').click();
  await expect(page.getByLabel(/^Café Linde, Dads can reach it/)).toBeVisible();
  await button(page, 'Undo').click();

  await expect(page.getByLabel(/^Café Linde, Room not recorded$/)).toBeVisible();
  expect(osm.history.latest('node/1')!.tags).toEqual(GREY_CAFE.tags);
  await button(page, 'Answer room').click();
  await expect(page.getByRole('dialog', { name: ROOM_QUESTION })).toBeVisible();
});

test('a removal is written only by someone who could check the room, and can be undone in Mine', async ({
  page,
  start,
}) => {
  const cafe = table(1, north(100), 'female_toilet', CAFE);
  const { osm } = await start([cafe]);
  await signIn(page);
  await button(page, 'Café Linde, Dads cannot reach it').click();
  async function sayGone(checked: string) {
    await button(page, 'Something changed?').click();
    await choose(page, 'Not here any more');
    await button(page, 'Continue').click();
    await choose(page, checked);
  }

  await sayGone("Couldn't check");
  await button(page, 'Continue').click();
  await sayGone('Yes, and there is no table');
  expect(osm.changesets.list()).toEqual([]);
  await button(page, 'Submit').click();
  await expect
    .poll(() => osm.history.latest('node/1')!.tags)
    .toEqual({ ...CAFE, changing_table: 'no' });
  await expect(button(page, /^Café Linde/)).toHaveCount(0);

  await (await answersAbout(page, 'Café Linde')).getByRole('button', { name: 'Undo' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => osm.history.latest('node/1')!.tags).toEqual(cafe.tags);
});

test('a refused answer shows its reason with Retry and Discard', async ({ page, start }) => {
  const { osm } = await start([GREY_CAFE]);
  osm.faults.inject(/PUT .*node/, { status: 400, body: 'Cannot parse valid node' });
  await signIn(page);
  await answerRoom(page, 'Café Linde', "Men's restroom");

  const row = await answersAbout(page, 'Café Linde');
  await expect(row).toContainText(/Failed.*Cannot parse valid node.*Retry.*Discard/);
  await button(page, 'Retry').click();
  await expect(row).toContainText('Sent');
});

test('two tabs share one queue, and write each answer once', async ({ page, context, start }) => {
  const { osm } = await start([GREY_CAFE, table(2, east(200), null, { name: 'Library' })]);
  await signIn(page);
  const tab = await context.newPage();
  await tab.goto('/');
  await expect(button(tab, 'Library, Room not recorded')).toBeVisible();
  await expect(button(page, 'Library, Room not recorded')).toBeVisible();
  await context.setOffline(true);
  await answerRoom(tab, 'Library', "Men's restroom");
  await answerRoom(page, 'Café Linde', "Men's restroom");
  await context.setOffline(false);

  await expect(await answersAbout(tab, 'Café Linde')).toContainText('Sent');
  await expect(await answersAbout(page, 'Library')).toContainText('Sent');
  expect(osm.history.edits.map(({ id }) => id)).toEqual([2, 1]);
});
