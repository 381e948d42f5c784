import { NO_FILTERS } from '@changing-table/core/filters';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createGlance } from '../../src/features/glance/glance.ts';
import { frameAt, parseSnapshot } from '../../src/features/glance/snapshot.ts';
import { createLanguage } from '../../src/features/language/language.ts';
import {
  HOME,
  MENS,
  openFinding,
  openWithWorld,
  tableAt,
  WOMENS,
} from '../support/open-finding.ts';
import { noConnection } from '../support/table-source.ts';

const MINUTE = 60_000;
/** 17:55 on a Thursday in Berlin. */
const NOW = Date.parse('2027-01-07T16:55:00Z');
const FIX = { lat: HOME.lat, lon: HOME.lon, accuracyM: 10, takenAt: NOW };
const CAFE = { ...MENS, name: 'Café Linde' };

beforeEach(() => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  vi.setSystemTime(NOW);
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

function startGlance(app) {
  const shown = [];
  const surfaces = {
    show: async (snapshot) => void shown.push(snapshot),
    fence: { isAllowed: async () => false, remove: async () => {} },
  };
  const locale = () => ({ languageTags: ['en-GB'], usesMetric: true });
  const language = createLanguage({ ...app.device, locale }, app.settings);
  const location = { store: app.location };
  app.start();
  onTestFinished(createGlance(surfaces, { ...app, ...app.device, language, location }).start());

  async function shows(fields) {
    await expect.poll(() => shown.at(-1), { timeout: 30_000 }).toMatchObject(fields);
    return shown.at(-1);
  }
  return { ...app, surfaces, shown, shows };
}

async function standingAmong(tables) {
  const app = startGlance(await openWithWorld(tables));
  app.location.setState({ fix: FIX });
  return app;
}

const after = (minutes, snapshot) => {
  const { mark, status } = frameAt(snapshot, NOW + minutes * MINUTE);
  return [mark, status];
};

test('the snapshot gives the name, distance and colour, and speaks the room and direction', async () => {
  const app = await standingAmong([tableAt(100, WOMENS), tableAt(300, CAFE)]);
  const snapshot = await app.shows({
    state: 'found',
    tableRef: 'node/300',
    name: 'Café Linde',
    distanceM: 300,
    colour: 'green',
    computedAt: '2027-01-07T16:55:00.000Z',
    link: 'changingtable://table/node/300',
  });
  expect(snapshot.frames[0].spoken).toBe(
    "The nearest changing table is at Café Linde, 300 m north. Men's restroom. Dads can reach it. As of 17:55.",
  );
  expect(parseSnapshot(JSON.stringify(snapshot))).toEqual(snapshot);
  expect(JSON.stringify(snapshot)).not.toMatch(/52\.5|13\.4/);
});

test('a result turns stale after 15 minutes', async () => {
  const snapshot = await (await standingAmong([tableAt(300, CAFE)])).shows({ state: 'found' });
  expect(after(14.99, snapshot)).toEqual(['tick', 'As of 17:55']);
  expect(after(15, snapshot)).toEqual(['warning', 'Out of date · As of 7 Jan, 17:55']);
  expect(snapshot.frames.at(-1).spoken).toMatch(/^Out of date\. The nearest/);
});

test('a rough position gives a distance with its margin', async () => {
  const app = startGlance(await openWithWorld([tableAt(300, CAFE)]));
  app.location.setState({ fix: { ...FIX, accuracyM: 2000 } });
  await app.shows({ frames: [{ distance: '300 m ± 2.0 km' }, {}] });
});

test('a result is as old as the position that it was found from', async () => {
  const app = startGlance(await openWithWorld([tableAt(300, CAFE)]));
  app.location.setState({ fix: { ...FIX, takenAt: NOW - 20 * MINUTE } });
  const snapshot = await app.shows({ state: 'found' });
  expect(after(0, snapshot)).toEqual(['warning', 'Out of date · As of 7 Jan, 17:35']);
});

test.each([
  ['closes', { opening_hours: '08:00-18:00' }, '', 'Closed · '],
  ['opens', { opening_hours: '18:00-23:00' }, 'Closed · ', ''],
  ['stays closed', { opening_hours: 'Mo 08:00-12:00' }, 'Closed · ', 'Closed · '],
  ['is locked', { access: 'key' }, 'Key needed · ', 'Key needed · '],
])('a place that %s has a tick only while it can be entered', async (_, tags, first, then) => {
  const app = await standingAmong([tableAt(300, { ...CAFE, ...tags })]);
  const snapshot = await app.shows({ state: 'found' });
  expect([after(4.99, snapshot), after(5, snapshot)]).toEqual(
    [first, then].map((warning) => [warning ? 'warning' : 'tick', `${warning}As of 17:55`]),
  );
});

test('it is rewritten when position, view, filters, language, tables or answers change', async () => {
  const grey = tableAt(50);
  const chair = { 'changing_table:location': 'unisex_toilet', highchair: 'yes' };
  const app = await standingAmong([
    grey,
    tableAt(100, WOMENS),
    tableAt(300, CAFE),
    tableAt(900, chair),
  ]);
  await app.shows({ tableRef: 'node/300' });

  app.location.setState({ fix: { ...FIX, lat: tableAt(20).lat } });
  await app.shows({ distanceM: 280 });
  app.source.put(tableAt(200, MENS));
  await app.tables.sync();
  await app.shows({ tableRef: 'node/200' });
  app.answer(grey, tableAt(50, MENS));
  await app.shows({ tableRef: 'node/50' });
  await app.settings.update({ view: 'mum' });
  await app.shows({ tableRef: 'node/100' });
  await app.settings.update({ filters: { ...NO_FILTERS, highChair: true } });
  await app.shows({ tableRef: 'node/900' });
  await app.settings.update({ language: 'de' });
  await app.shows({ frames: [{}, { status: expect.stringContaining('7. Jan.') }] });
});

test('a picked point never reaches the widgets, with or without a position', async () => {
  const far = tableAt(5000, MENS);
  const app = await standingAmong([tableAt(300, CAFE), far]);
  await app.shows({ tableRef: 'node/300' });
  app.location.setState({ picked: far });
  const listed = () => app.nearest.store.getState().result.lead?.table.osmId;
  await expect.poll(listed, { timeout: 30_000 }).toBe(5000);

  app.location.setState({ fix: null, permission: 'denied' });
  await app.shows({ state: 'noLocation', link: 'changingtable://nearest' });
  expect(app.shown.map(({ tableRef }) => tableRef)).toEqual(['node/300', null]);
});

test("the last run's result is left alone until the first fix", async () => {
  const app = startGlance(await openWithWorld([tableAt(300, CAFE)]));
  await app.tables.sync();
  app.location.setState({ fix: FIX });
  await app.shows({ state: 'found' });
  expect(app.shown).toHaveLength(1);
});

test('it says when no table is near, and that too goes stale', async () => {
  const app = await standingAmong([tableAt(100, WOMENS), tableAt(51_000, MENS)]);
  const snapshot = await app.shows({ state: 'noneNearby', name: null });
  expect([after(0, snapshot)[0], after(15, snapshot)[0]]).toEqual(['none', 'warning']);
});

test('without tables it says that it is not ready, never that there are none', async () => {
  const app = startGlance(await openFinding({ fetch: noConnection }));
  app.location.setState({ fix: FIX });
  await app.shows({ state: 'notReady' });
});

test('a write that failed is made again on the next change', async () => {
  const app = startGlance(await openWithWorld([tableAt(300, CAFE)]));
  const { show } = app.surfaces;
  app.surfaces.show = async () => {
    app.surfaces.show = show;
    app.location.setState({ fix: { ...FIX } });
    throw new Error('The disk is full.');
  };
  app.location.setState({ fix: FIX });
  await app.shows({ state: 'found' });
});
