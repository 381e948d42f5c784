import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { API_PATHS } from '../app/scripts/web/api-paths.mts';
import { expect, test } from './support/fixtures.ts';
import { goOffline } from './support/offline.ts';
import { north, table } from './support/places.ts';
import { WEB_APP } from './support/web-app.ts';

const PLACES = [
  table(1, north(150), 'unisex_toilet', { name: 'Café Linde', opening_hours: 'Mo-Su off' }),
];

test.use({ serviceWorkers: 'allow' });

test('the app opens with no connection, with the parts that it had not used yet', async ({
  page,
  context,
  start,
}) => {
  const { server } = await start(PLACES);
  await page.goto('/nearest');
  await expect(page.getByText('150 m', { exact: true })).toBeVisible();
  await goOffline(page);
  await server.stop();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');

  await page.goto('/');
  await page.getByRole('button', { name: 'Café Linde, Dads can reach it', exact: true }).click();

  await expect(page.getByRole('dialog', { name: 'Café Linde' })).toContainText('Closed');
});

test('the offline copy holds no reply of the server, and hides none', async ({ page, start }) => {
  await start(PLACES);
  await page.goto('/nearest');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.reload();
  await expect(page.getByText('150 m', { exact: true })).toBeVisible();

  const kept = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  const { paths } = await (await page.goto('/openapi.json'))!.json();

  expect(kept).toContain('/index.html');
  expect(kept.filter((path) => API_PATHS.test(path))).toEqual([]);
  expect(Object.keys(paths).filter((path) => !API_PATHS.test(path))).toEqual([]);
});

test('a new version takes over on reloading, but not under another open tab', async ({
  page,
  context,
  start,
}) => {
  const folder = test.info().outputPath('web-app');
  await cp(WEB_APP, folder, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  await start(PLACES, { WEB_APP: folder });
  await page.goto('/mine');
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  const edit = async (name, from, to) =>
    writeFile(join(folder, name), (await readFile(join(folder, name), 'utf8')).replace(from, to));
  await edit('index.html', '<body>', '<body data-version="2">');
  await edit('service-worker.js', /(url:"index.html",revision:")/, '$1next');
  await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
  const waiting = () =>
    page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state);
  await expect.poll(waiting).toBe('installed');

  const second = await context.newPage();
  await second.goto('/mine');
  await second.reload();
  await expect(second.getByRole('heading', { name: 'Mine' })).toBeVisible();
  expect(await waiting()).toBe('installed');
  await second.close();

  // Chromium now and then puts off the change until a later reload.
  await expect(async () => {
    await page.reload({ waitUntil: 'commit' });
    await expect(page.locator('body')).toHaveAttribute('data-version', '2', { timeout: 10_000 });
  }).toPass();
  await expect(page.getByRole('heading', { name: 'Mine' })).toBeVisible();
});

test('Chromium finds nothing that keeps the app from being installed', async ({
  playwright,
  launchOptions,
  start,
}) => {
  await start(PLACES);
  // The usual test browser is a private window, where nothing can be installed.
  const profile = await playwright.chromium.launchPersistentContext('', launchOptions);
  const page = await profile.newPage();
  await page.goto('/mine');

  const verdict = await (await profile.newCDPSession(page)).send('Page.getInstallabilityErrors');
  await profile.close();

  expect(verdict.installabilityErrors).toEqual([]);
});
