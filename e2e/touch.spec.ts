import {
  answerRoom,
  answersAbout,
  authorise,
  button,
  choose,
  ROOM_QUESTION,
  signIn,
} from './support/contributor.ts';
import { expect, test } from './support/fixtures.ts';
import { north, table } from './support/places.ts';

test.use({ reducedMotion: 'no-preference', viewport: { width: 320, height: 568 } });

const GREY_CAFE = table(1, north(60), null, { name: 'Café Linde' });

/** Made inside the page, where a busy machine cannot stretch it into two single taps. */
async function doubleTap(control) {
  await control.click({ trial: true });
  await control.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const tap = () =>
      document
        .elementFromPoint(x + width / 2, y + height / 2)!
        .dispatchEvent(new MouseEvent('click', { bubbles: true }));
    tap();
    await new Promise((resolve) => setTimeout(resolve, 150));
    tap();
  });
}

/** A toast that outlasts the test can only have gone because it was sent away. */
async function keepToasts(page) {
  await page.addInitScript(() => {
    const wait = window.setTimeout;
    Object.assign(window, {
      setTimeout: (run, ms, ...rest) => wait(run, ms > 7000 && ms < 9000 ? 1e6 : ms, ...rest),
    });
  });
}

test('a double tap opens a sheet, or takes a step, only once', async ({ page, start }) => {
  await start([table(1, north(300), 'room', { name: 'Library' })]);
  await signIn(page);
  await doubleTap(button(page, /^Library · /));
  await button(page, 'Answer wheelchair').click();
  await doubleTap(button(page, 'Close'));
  await button(page, 'Close').click();

  await button(page, 'Show my location').click();
  await button(page, 'Add a place').click();
  await button(page, 'Move the marker to me').click();
  await doubleTap(button(page, 'Use this position'));
  await button(page, 'Add a new place').click();
  await expect(page.getByRole('radio', { name: 'Café' })).not.toBeChecked();
});

test('a double tap cannot confirm the question that it raises', async ({ page, start }) => {
  await start([GREY_CAFE]);
  await signIn(page);
  await answerRoom(page, 'Café Linde', "Men's restroom");
  await expect(await answersAbout(page, 'Café Linde')).toContainText('Sent');

  const covered = await button(page, 'Undo')
    .first()
    .evaluate(async (undo: HTMLElement) => {
      undo.click();
      await new Promise((resolve) => setTimeout(resolve, 150));
      return [...document.querySelectorAll('[aria-modal] button')].map((choice) => {
        const { x, y } = choice.getBoundingClientRect();
        return !choice.contains(document.elementFromPoint(x + 20, y + 20));
      });
    });
  expect(covered).toEqual([true, true]);
});

test('a question that fits the window has nothing under its button', async ({ page, start }) => {
  await start([GREY_CAFE]);
  await page.setViewportSize({ width: 390, height: 800 });
  await signIn(page);
  await button(page, /^Café Linde, /).press('Enter');
  await button(page, 'Answer room').press('Enter');

  await expect(async () => {
    const last = (await page.getByRole('radio', { name: 'Not here any more' }).boundingBox())!;
    const footer = (await page.getByText('Published on OpenStreetMap').boundingBox())!;
    expect(footer.y).toBeGreaterThan(last.y + last.height);
    expect(footer.y).toBeLessThan(800);
  }).toPass();
});

test('on a small phone Submit is in view, and every option can be reached', async ({
  page,
  start,
}) => {
  await start([GREY_CAFE]);
  await page.goto('/table/node/1');
  await button(page, 'Answer room').click();
  await authorise(page);
  await expect(button(page, 'Submit')).toBeInViewport({ ratio: 1 });

  await page.getByRole('dialog', { name: ROOM_QUESTION }).getByRole('radio').last().tap();
  await expect(button(page, 'Continue')).toBeInViewport({ ratio: 1 });
});

test('thanks leave Dad and Mum free, stay behind on their tab and log no warning', async ({
  page,
  start,
}) => {
  const warnings: string[] = [];
  page.on('console', (message) => message.type() === 'warning' && warnings.push(message.text()));
  await start([GREY_CAFE]);
  await keepToasts(page);
  await signIn(page);
  await answerRoom(page, 'Café Linde', "Men's restroom");

  await page.getByRole('radio', { name: 'Mum' }).tap();
  await expect(page.getByRole('alert')).toContainText('Your answer is saved');
  await page.getByRole('tab', { name: 'Mine' }).tap();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(
    warnings.filter((text) => !text.includes('WebGL') && !text.includes('Playwright')),
  ).toEqual([]);
});

test('someone who never answers the question about location can tap the map', async ({
  page,
  start,
}) => {
  await start([GREY_CAFE]);
  await page.context().clearPermissions();
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await page.goto('/');
  await expect(page.getByRole('status')).toContainText('Or tap the map to say where you are.');

  await page.getByLabel('Map of changing tables').tap({ position: { x: 40, y: 250 } });
  await expect(page.getByText('From the point that you picked')).toBeVisible();
});

test("an answer's Undo lies over neither Close nor the next question", async ({ page, start }) => {
  await start([GREY_CAFE]);
  await keepToasts(page);
  await signIn(page);
  await page.getByRole('tab', { name: 'Nearest' }).tap();
  await button(page, /^Room not recorded/).tap();
  await button(page, 'Answer room').tap();
  await choose(page, "Men's restroom");
  await button(page, 'Submit').tap();
  await expect(page.getByRole('dialog', { name: 'Café Linde' })).toBeVisible();

  await button(page, 'Close').scrollIntoViewIfNeeded();
  const undo = (await button(page, 'Undo').boundingBox())!;
  expect((await button(page, 'Close').boundingBox())!.y).toBeGreaterThan(undo.y + undo.height);
  await button(page, 'Answer wheelchair').tap();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
