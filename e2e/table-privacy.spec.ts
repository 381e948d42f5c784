import { expect, test } from './support/fixtures.ts';
import { geolocationOf, north, table } from './support/places.ts';

const BERLIN = { lat: 52.52, lon: 13.405 };
const CORNER_OF_ITS_SQUARE = { lat: 52.0001, lon: 13.9999 };
const MUNICH = { lat: 48.137, lon: 11.575 };
const HOMES = [BERLIN, CORNER_OF_ITS_SQUARE, MUNICH];

const places = HOMES.map((home, index) =>
  table(index + 1, north(150, home), 'unisex_toilet', { name: `Café ${index}` }),
);

/** All that the server hears of tables while the user opens the map and then Nearest. */
async function requestsOfVisit(page, home) {
  const requests = new Set<string>();
  const note = (request) => {
    const { pathname, search } = new URL(request.url());
    if (!/^\/(tables|world)/.test(pathname)) return;
    requests.add(`${pathname}${search} ${JSON.stringify(request.headers())}`);
  };
  page.on('request', note);
  const name = `Café ${HOMES.indexOf(home)}`;
  await Promise.all([page.waitForResponse('**/world/changes/*'), page.goto('/')]);
  await expect(page.getByRole('button', { name: `${name}, Dads can reach it` })).toBeVisible();
  await page.getByRole('tab', { name: 'Nearest' }).click();
  await expect(page.getByRole('button', { name: new RegExp(`^150 m.*${name}`) })).toBeVisible();
  page.off('request', note);
  return [...requests].sort();
}

/** A user whose world arrives only after the app has asked for their area. */
async function userAt(home, newBrowser) {
  const page = await newBrowser({ geolocation: geolocationOf(home) });
  const askedForArea = page.waitForRequest('**/tables?*');
  await page.route('**/world', (route) => askedForArea.then(() => route.continue()));
  return { first: await requestsOfVisit(page, home), again: () => requestsOfVisit(page, home) };
}

const paths = (requests: string[]) => requests.map((request) => request.split(' ')[0]);
const CHANGES = expect.stringMatching(/^\/world\/changes\/\d{4}-\d\d-\d\d$/);

test('no table request locates a new user more finely than 2°, even at a corner of the grid', async ({
  start,
  newBrowser,
}) => {
  await start(places);
  const inside = await userAt(BERLIN, newBrowser);
  const atCorner = await userAt(CORNER_OF_ITS_SQUARE, newBrowser);

  expect(paths(inside.first)).toEqual(['/tables?bbox=52,12,54,14', '/world', CHANGES]);
  expect(atCorner.first).toEqual(inside.first);
});

test('with the world loaded, users in different cities make the same table requests', async ({
  start,
  newBrowser,
}) => {
  await start(places);
  const inBerlin = await (await userAt(BERLIN, newBrowser)).again();
  const inMunich = await (await userAt(MUNICH, newBrowser)).again();

  expect(paths(inBerlin)).toEqual([CHANGES]);
  expect(inMunich).toEqual(inBerlin);
});
