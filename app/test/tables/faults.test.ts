import { NO_FILTERS } from '@changing-table/core/filters';
import { WORLD } from '@changing-table/core/geo';
import { generateTables } from '@changing-table/dev/sample/generate-tables';
import { afterEach, expect, test, vi } from 'vitest';
import { asPacked } from '../../../core/test/support/as-packed.ts';
import { aWorld, eventually, inOrder } from '../../../server/test/support/a-server.ts';
import { DAD, HOME, MENS, openFinding } from '../support/open-finding.ts';
import { viewportAt } from '../support/viewport-at.ts';

afterEach(() => void vi.restoreAllMocks());

/** An app in step with the real server, on a line that a test can spoil. */
async function syncedApp() {
  const world = await aWorld(generateTables(1200, 3));
  const server = await world.startLoaded();
  const line = { rewrite: (body: string, _path: string) => body };
  const app = await openFinding({
    url: server.url,
    async fetch(url, options) {
      const reply = await fetch(url, options);
      return new Response(line.rewrite(await reply.text(), new URL(url).pathname), reply);
    },
  });
  await app.tables.sync();

  const shown = async () => inOrder(await app.tables.inBox(WORLD));
  return {
    ...app,
    line,
    shown,
    async outageAfterSync() {
      await app.tables.sync().catch(() => {});
      return app.tables.store.getState().outage;
    },
    async addTables(count: number, tags = {}) {
      for (let index = 0; index < count; index++) {
        world.standIn.history.addNode(HOME, { amenity: 'toilets', changing_table: 'yes', ...tags });
      }
      await eventually(server.tables).toHaveLength(1200 + count);
    },
    async expectToMatchServer() {
      const served = (await server.tables()).map((table) => ({
        ...asPacked(table),
        pending: false,
      }));
      await eventually(shown).toEqual(served);
    },
  };
}

const withoutLastLine = (body: string) => body.slice(0, body.trimEnd().lastIndexOf('\n') + 1);

const SPOILERS = [
  ['intercepted', () => '<!doctype html><title>Sign in to the Wi-Fi</title>'],
  ['cutShort', (body: string) => body.slice(0, body.length / 2)],
  ['cutShort', withoutLastLine],
  ['newerFormat', (body: string) => body.replace(/\d+/, '999')],
  ['unreadable', (body: string) => `${withoutLastLine(body)}{"id":[]}\n`],
] as const;

test('spoilt changes or a spoilt world name their cause and lose nothing', async () => {
  const app = await syncedApp();
  const before = await app.shown();
  await app.addTables(1);

  for (const [outage, spoil] of SPOILERS) {
    app.line.rewrite = spoil;
    expect(await app.outageAfterSync()).toBe(outage);
    app.line.rewrite = (body, path) =>
      path === '/world' ? spoil(body) : body.replace('"changes"', '"start-over"');
    expect(await app.outageAfterSync()).toBe(outage);
    expect(
      (await app.shown()).filter(({ lat, lon }) => lat !== HOME.lat || lon !== HOME.lon),
    ).toEqual(before);
  }
  app.line.rewrite = (body) => body;
  expect(await app.outageAfterSync()).toBeNull();
  await app.expectToMatchServer();
});

test('a full disk is named, loses nothing, and is made up for once there is room', async () => {
  const app = await syncedApp();
  const before = await app.shown();
  await app.addTables(100);
  await app.storage.downloads.query('PRAGMA max_page_count = 1');
  expect(await app.outageAfterSync()).toBe('diskFull');
  expect(await app.shown()).toEqual(before);

  await app.storage.downloads.query('PRAGMA max_page_count = 1000000');
  expect(await app.outageAfterSync()).toBeNull();
  await app.expectToMatchServer();
});

test('a wrong clock is noticed, misses no edit and closes no table', async () => {
  const app = await syncedApp();
  const year = new Date().getFullYear();
  await app.addTables(1, { ...MENS, opening_hours: `${year - 1}-${year + 1} 00:00-24:00` });
  const realNow = Date.now;

  for (const years of [-20, 20, 0]) {
    vi.spyOn(Date, 'now').mockImplementation(() => realNow() + years * 365 * 86_400_000);
    expect(await app.outageAfterSync()).toBeNull();
    expect(Math.sign(app.tables.store.getState().clockErrorMs)).toBe(Math.sign(years));
    expect(await app.tables.nearest(HOME, DAD)).toMatchObject({
      lead: { distanceM: 0, opening: { state: 'open' } },
    });
  }
});

test('a damaged table store is rebuilt while running, and never reads as having no tables', async () => {
  const app = await syncedApp();
  await app.settings.update({ navApp: 'waze' });
  const damages = [
    'UPDATE sqlite_dbpage SET data = zeroblob(length(data)) WHERE pgno > 1',
    'UPDATE sqlite_dbpage SET data = zeroblob(length(data)) WHERE pgno = 1',
    "UPDATE table_index_node SET data = x'00'",
    'UPDATE tables SET record = substr(record, 1, 40)',
  ];
  for (const [index, damage] of damages.entries()) {
    await app.storage.downloads.query(damage);
    const pins = app.tables.pins(viewportAt(HOME, 14), NO_FILTERS);
    expect(await app.tables.nearest(HOME, DAD)).toMatchObject({ status: 'loading' });
    expect(await pins).toEqual([]);
    expect(app.storage.store.getState().rebuilds).toBe(index + 1);
    await app.tables.whenWorldStored();
    await app.expectToMatchServer();
  }

  app.start();
  await app.tables.sync();
  await app.storage.downloads.query(damages[0]);
  await app.expectToMatchServer();
  const reopened = await openFinding({ fetch }, app.device);
  expect(reopened.settings.store.getState().navApp).toBe('waze');
});

test('a world that a rebuild interrupts does not count as stored', async () => {
  const app = await syncedApp();
  await app.storage.downloads.erase();
  const file = app.device.databases.downloads;
  const { transaction } = file;
  file.transaction = async (statements) => {
    file.transaction = transaction;
    await transaction(statements);
    await app.storage.downloads.erase();
  };
  await expect(app.tables.whenWorldStored()).rejects.toThrow('could not be stored');
  await app.tables.whenWorldStored();
  await app.expectToMatchServer();
});
