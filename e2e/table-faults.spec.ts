import { expect, test } from './support/fixtures.ts';
import { north, table } from './support/places.ts';

const CHANGES = '**/world/changes/*';
const places = [table(1, north(150), 'unisex_toilet', { name: 'Café Linde' })];

const pin = (page) => page.getByRole('button', { name: 'Café Linde, Dads can reach it' });
const toast = (page) => page.getByText('Map data unavailable, showing saved data', { exact: true });
const message = (page, text) => page.getByText(text, { exact: true });

async function openWithStoredWorld(page) {
  await Promise.all([page.waitForResponse(CHANGES), page.goto('/')]);
  await expect(pin(page)).toBeVisible();
}

test('when nothing answers, stored pins draw at once and one toast follows the timeout', async ({
  page,
  start,
}) => {
  await start(places);
  await page.clock.install();
  await openWithStoredWorld(page);
  let unanswered = 0;
  await page.route(CHANGES, () => unanswered++);

  await Promise.all([page.waitForRequest(CHANGES), page.reload()]);
  await expect(pin(page)).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(toast(page)).toBeVisible();
  await expect(message(page, 'The server did not answer in time.')).toBeVisible();

  await expect(toast(page)).toBeHidden();
  while (unanswered < 3) {
    await page.clock.fastForward(15_000);
    expect(await toast(page).count()).toBe(0);
  }
  await expect(pin(page)).toBeVisible();
});

for (const status of [429, 504]) {
  test(`after a ${status} the pins stay, and the app asks nothing for 30 s`, async ({
    page,
    context,
    start,
  }) => {
    await start(places);
    await page.clock.install();
    await openWithStoredWorld(page);
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 20_000));
    let asked = 0;
    await page.route(CHANGES, (route) => (asked++ ? route.continue() : route.fulfill({ status })));
    const reconnect = () => context.setOffline(true).then(() => context.setOffline(false));

    await reconnect();
    await expect(message(page, 'The server is busy.')).toBeAttached();
    await page.clock.fastForward(29_000);
    await reconnect();
    await expect(pin(page)).toBeVisible();
    expect(asked).toBe(1);
    await page.clock.resume();
    await expect.poll(() => asked).toBe(2);
  });
}

const SPOILERS = {
  'This Wi-Fi network wants you to sign in first.': () => ({
    contentType: 'text/html',
    body: '<!doctype html><h1>Welcome to the airport</h1>',
  }),
  'The download broke off.': (body: string) => ({ body: body.slice(0, -20) }),
  'Update the app to get new data.': (body: string) => ({ body: body.replace(/\d+/, '999') }),
};

test('a spoilt reply keeps the pins, and the toast names its cause', async ({ page, start }) => {
  await start(places);
  const reply = page.waitForResponse(CHANGES);
  await openWithStoredWorld(page);
  const body = await (await reply).text();

  for (const [cause, spoil] of Object.entries(SPOILERS)) {
    await page.route(CHANGES, (route) => route.fulfill(spoil(body)));
    await page.reload();
    await expect(message(page, cause)).toBeVisible();
    await expect(pin(page)).toBeVisible();
  }
});

test('with a full disk a new user is told so, and never that there is no table', async ({
  page,
  context,
  baseURL: origin,
  start,
}) => {
  await start(Array.from({ length: 2000 }, (_, id) => table(id + 1, north(150 + id), 'room')));
  await page.route(/\/(tables|world)/, (route) => route.abort());
  await page.goto('/nearest');
  const tryAgain = page.getByRole('button', { name: 'Try again' });
  await expect(tryAgain).toBeVisible();

  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: origin!, quotaSize: 1 });
  await page.unrouteAll();
  await tryAgain.click();
  await expect(message(page.getByRole('main'), 'This device’s storage is full.')).toBeVisible();

  await browser.send('Storage.overrideQuotaForOrigin', { origin: origin! });
  await tryAgain.click();
  await expect(page.getByRole('button', { name: /^150 m/ })).toBeVisible();
});

test('a wrong clock is named, and closes no table', async ({ page, start }) => {
  const year = new Date().getFullYear();
  await start([
    table(1, north(150), 'room', { opening_hours: `${year - 1}-${year + 1} 00:00-24:00` }),
  ]);
  await page.clock.install({ time: new Date(year + 20, 0) });
  await page.goto('/nearest');
  await expect(message(page, 'This device’s clock is wrong')).toBeVisible();
  await expect(page.getByRole('button', { name: /^150 m/ })).toContainText('Open now');
});

test('a damaged table store is rebuilt, and saved places are kept', async ({ page, start }) => {
  await start(places);
  await openWithStoredWorld(page);
  await pin(page).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Unsave' })).toBeVisible();

  await page.goto('/health');
  await expect(() =>
    page.evaluate(async () => {
      // SQLite's pool keeps 4 KB of its own at the start of each file.
      const root = await navigator.storage.getDirectory();
      const pool = await (
        await root.getDirectoryHandle('.downloads')
      ).getDirectoryHandle('.opaque');
      for await (const file of (pool as any).values()) {
        if ((await file.getFile()).size <= 4096) continue;
        const writer = await file.createWritable({ keepExistingData: true });
        await writer.write({ type: 'write', position: 4096, data: 'damage'.repeat(1000) });
        await writer.close();
      }
    }),
  ).toPass();

  await page.goto('/');
  await expect(message(page, 'The saved map data was damaged')).toBeVisible();
  await pin(page).click();
  await expect(page.getByRole('button', { name: 'Unsave' })).toBeVisible();
});
