import { NO_FILTERS, passes } from '@changing-table/core/filters';
import { boxHolds, boxOf, WORLD } from '@changing-table/core/geo';
import { generateTables } from '@changing-table/dev/sample/generate-tables';
import { tablesIn } from '@changing-table/dev/sample/tables-in';
import { expect, test } from 'vitest';
import { aTable } from '../../../core/test/support/a-table.ts';
import { HOME, MENS, openWithWorld, tableAt } from '../support/open-finding.ts';
import { viewportAt } from '../support/viewport-at.ts';

const world = tablesIn(generateTables(2000, 7));
const ZOOMS = [0, 1.4, 3, 4, 5, 6, 7, 8, 11, 14.6, 18, 22];
const countOf = (pins) =>
  pins.reduce((sum, pin) => sum + (pin.count ?? pin.tables?.length ?? 1), 0);

test('at every zoom the pins count each matching table once, after changes and answers', async () => {
  const app = await openWithWorld(world);
  world.slice(0, 50).forEach((table) => app.source.remove(table));
  world.slice(50, 100).forEach((table) => app.source.put({ ...table, lon: 3, highChair: true }));
  await app.tables.sync();
  world.slice(90, 120).forEach((table) => app.answer(table, null));
  world.slice(120, 150).forEach((table) => app.answer({ ...table, wheelchair: 'limited' }));
  app.answer({ ...tableAt(5), osmId: -1 });

  const shown = await app.tables.inBox(WORLD);
  expect(shown).toHaveLength(2000 - 50 - 30 + 1);
  for (const chips of [{}, { highChair: true }, { accessible: true, includingLimited: true }]) {
    const filters = { ...NO_FILTERS, ...chips };
    for (const zoom of ZOOMS) {
      const pins = await app.tables.pins({ ...HOME, box: WORLD, zoom }, filters);
      expect(countOf(pins)).toBe(shown.filter((table) => passes(table, filters)).length);
      expect(new Set(pins.map(({ key }) => key)).size).toBe(pins.length);
      expect(pins.length).toBeLessThanOrEqual(300);
    }
  }
});

test.each(ZOOMS)('a lone table is a pin of its own at zoom %d', async (zoom) => {
  const [kept, gone] = [tableAt(1, MENS), tableAt(2)];
  const app = await openWithWorld([kept, gone]);
  app.answer(gone, null);
  expect(await app.tables.pins(viewportAt(HOME, zoom), NO_FILTERS)).toMatchObject([
    { kind: 'table', key: 'node/1', lon: HOME.lon, table: { room: 'male', pending: false } },
  ]);
});

test('three tables on one spot are listed, so that each can be opened', async () => {
  const floors = ['0', '1', '2'].map((level, index) => aTable({ level }, { osmId: index + 1 }));
  const { tables } = await openWithWorld(floors);
  expect(await tables.pins(viewportAt(HOME, 14), NO_FILTERS)).toMatchObject([
    { kind: 'stack', tables: [{ floor: '0' }, { floor: '1' }, { floor: '2' }] },
  ]);
});

test('tapping clusters leads from the whole world to every table', async () => {
  const crowd = [1, 3, 6, 10, 15, 22, 30, 60].map((metres) => tableAt(metres));
  const some = [...world.filter((_, index) => index % 10 === 0), ...crowd];
  const { tables } = await openWithWorld(some);
  const [reached, tapped] = [new Set(), new Set()];

  async function explore(viewport) {
    for (const pin of await tables.pins(viewport, NO_FILTERS)) {
      if (!boxHolds(viewport.box, pin)) continue;
      if (pin.kind !== 'cluster') pin.key.split(',').forEach((ref) => reached.add(ref));
      else if (!tapped.has(pin.key + pin.zoom)) {
        tapped.add(pin.key + pin.zoom);
        expect(pin.zoom).toBeGreaterThan(viewport.zoom);
        await explore(viewportAt(pin, pin.zoom));
      }
    }
  }
  await explore({ ...HOME, zoom: 0, box: WORLD });
  expect(reached.size).toBe(some.length);
});

test.each([2, 6, 10])('a view across the date line shows both sides at zoom %d', async (zoom) => {
  const sides = [179.9, -179.9, 0].map((lon, index) =>
    aTable({}, { osmId: index + 1, lat: 0, lon }),
  );
  const { tables } = await openWithWorld(sides);
  const across = viewportAt({ lat: 0, lon: 180 }, zoom);
  expect(countOf(await tables.pins(across, NO_FILTERS))).toBe(2);
  const nearlyAround = { ...across, box: boxOf(-10, 0.002, 10, 360.001) };
  expect(countOf(await tables.pins(nearlyAround, NO_FILTERS))).toBe(3);
});
