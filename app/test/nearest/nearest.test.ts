import { NO_FILTERS } from '@changing-table/core/filters';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { HOME, MENS, openWithWorld, tableAt, WOMENS } from '../support/open-finding.ts';

beforeEach(() => void vi.useFakeTimers({ now: Date.parse('2027-01-09T17:50:20+01:00') }));
afterEach(() => void vi.useRealTimers());

async function standingAtHome(tables) {
  const app = await openWithWorld(tables);
  // Loads the parser of hours, which no fake clock can hurry.
  await app.nearest.from(HOME);
  app.location.setState({ fix: HOME });
  app.start();
  async function leadAfter(seconds = 0) {
    await vi.advanceTimersByTimeAsync(seconds * 1000);
    const { result } = app.nearest.store.getState();
    return result.status === 'ready' ? result.lead?.table.osmId : result.status;
  }
  return { ...app, leadAfter };
}

test('the lead follows the user, a picked point wins, and a withdrawn permission leaves nothing', async () => {
  const app = await standingAtHome([tableAt(100, MENS), tableAt(900, MENS)]);
  expect(await app.leadAfter()).toBe(100);
  app.location.setState({ fix: tableAt(800) });
  expect(await app.leadAfter()).toBe(900);
  app.location.setState({ picked: HOME });
  expect(await app.leadAfter()).toBe(100);
  app.location.setState({ picked: null, fix: null });
  expect(await app.leadAfter()).toBe('noOrigin');
});

test('the lead follows the view, filters, key, answers and edits', async () => {
  const app = await standingAtHome([
    tableAt(50, { ...MENS, access: 'centralkey' }),
    tableAt(100, MENS),
    tableAt(200, WOMENS),
    tableAt(300, { ...WOMENS, highchair: 'yes' }),
  ]);
  await app.settings.update({ hasCentralKey: true });
  expect(await app.leadAfter()).toBe(50);
  await app.settings.update({ view: 'mum' });
  expect(await app.leadAfter()).toBe(200);
  app.answer(tableAt(100, WOMENS));
  expect(await app.leadAfter()).toBe(100);
  app.source.put(tableAt(20, WOMENS));
  expect(await app.leadAfter(60)).toBe(20);
  await app.settings.update({ filters: { ...NO_FILTERS, highChair: true } });
  expect(await app.leadAfter()).toBe(300);
});

test('a table stops leading as it closes, and leads again when the app returns next morning', async () => {
  const app = await standingAtHome([
    tableAt(100, { ...MENS, opening_hours: '08:00-18:00' }),
    tableAt(300, MENS),
  ]);
  expect(await app.leadAfter(579)).toBe(100);
  expect(await app.leadAfter(1)).toBe(300);
  app.device.setInFront(false);
  expect(await app.leadAfter(15 * 3600)).toBe(300);
  app.device.setInFront(true);
  expect(await app.leadAfter()).toBe(100);
});

test('no luck passes to the next table, until it is undone or an hour has gone by', async () => {
  const app = await standingAtHome([100, 200, 300].map((metres) => tableAt(metres, MENS)));
  app.nearest.passOver('node/100');
  app.nearest.passOver('node/200');
  expect(await app.leadAfter()).toBe(300);
  app.nearest.undoPassOver();
  expect(await app.leadAfter(59 * 60)).toBe(200);
  expect(await app.leadAfter(2 * 60)).toBe(100);
});

test('a late result never replaces a newer one', async () => {
  const app = await standingAtHome([tableAt(100, MENS), tableAt(200, WOMENS)]);
  await app.leadAfter();
  const file = app.device.databases.downloads;
  const { query } = file;
  file.query = async (...args) => {
    file.query = query;
    await new Promise((done) => setTimeout(done, 2000));
    return query(...args);
  };
  app.location.setState({ fix: { ...HOME } });
  await app.leadAfter(1);
  await app.settings.update({ view: 'mum' });
  expect(await app.leadAfter()).toBe(200);
  expect(await app.leadAfter(2)).toBe(200);
});
