import { NO_FILTERS } from '@changing-table/core/filters';
import { boxAround } from '@changing-table/core/geo';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { availabilityOf } from '../../src/features/tables/state.ts';
import { DAD, HOME, MENS, openFinding, openWithWorld, tableAt } from '../support/open-finding.ts';
import { noConnection, silence, tableSource } from '../support/table-source.ts';
import { viewportAt } from '../support/viewport-at.ts';

const AREA = '/tables?bbox=52,12,54,14';
const CHANGES = '/world/changes/2027-01-07';
const pass = (seconds: number) => vi.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function withoutWorld(tables) {
  const source = tableSource(tables);
  source.fault = (request) => (request.path === '/world' ? silence(request) : undefined);
  const app = await openFinding(source);
  app.start();
  const areaRequests = () => source.requests.filter((path) => path.startsWith('/tables'));
  return { ...app, source, areaRequests };
}

test('a fresh install asks for its area, then the world, and then nothing that depends on place', async () => {
  const source = tableSource([tableAt(100)]);
  const app = await openFinding(source);
  app.location.setState({ fix: HOME });
  app.start();
  await pass(1);
  app.location.setState({ fix: { lat: 48.1, lon: 11.6 } });
  await app.tables.pins(viewportAt({ lat: 51.5, lon: 0 }, 14), NO_FILTERS);
  await pass(60);
  expect(source.requests).toEqual([AREA, '/world', CHANGES, CHANGES]);
});

test.each([
  [{ lat: 53, lon: 13 }, AREA],
  [{ lat: 52, lon: 12 }, AREA],
  [{ lat: 53.9999, lon: 13.9999 }, AREA],
  [{ lat: -0.0001, lon: 0.0001 }, '/tables?bbox=-2,0,0,2'],
  [{ lat: 90, lon: 180 }, '/tables?bbox=88,178,90,180'],
])('a user at %o gives away only their 2° square', async (point, request) => {
  const app = await withoutWorld([]);
  app.location.setState({ fix: point });
  await app.tables.pins(viewportAt(point, 9), NO_FILTERS);
  await pass(120);
  expect(app.areaRequests()).toEqual([request]);
});

test('the world gives way to the first pins, and goes on after them', async () => {
  const app = await withoutWorld([tableAt(100)]);
  const open = new Set();
  app.source.fault = async ({ path, body, signal }) => {
    open.add(path);
    await Promise.race([
      silence({ signal }),
      new Promise((done) => setTimeout(done, 10_000)),
    ]).finally(() => open.delete(path));
    return new Response(body);
  };
  await pass(1);
  expect([...open]).toEqual(['/world']);
  app.location.setState({ fix: HOME });
  await pass(9);
  expect([...open]).toEqual([AREA]);
  await pass(2);
  expect(await app.ids()).toEqual([100]);
  expect([...open]).toEqual(['/world']);
});

test('an area is good for ten minutes, and is then replaced', async () => {
  const app = await withoutWorld([tableAt(100), tableAt(200)]);
  app.location.setState({ fix: HOME });
  await pass(1);
  app.source.remove(tableAt(100));
  await pass(590);
  expect(app.areaRequests()).toEqual([AREA]);
  await pass(70);
  expect(await app.ids()).toEqual([200]);
});

test('one area is enough to lead to a table, but not to say that there is none', async () => {
  const app = await withoutWorld([tableAt(100), tableAt(300, MENS)]);
  expect(await app.tables.nearest(HOME, DAD)).toMatchObject({ status: 'loading' });
  app.location.setState({ fix: HOME });
  await pass(1);

  expect(availabilityOf(app.tables.store.getState(), boxAround(HOME, 1000))).toBe('ready');
  expect(await app.tables.nearest(HOME, DAD)).toMatchObject({ status: 'ready', complete: false });
  const forMum = () => app.tables.nearest(HOME, { ...DAD, view: 'mum' });
  expect(await forMum()).toMatchObject({ status: 'loading', grey: { table: { osmId: 100 } } });
  await pass(15);
  expect(await forMum()).toMatchObject({ status: 'unavailable' });

  app.source.fault = undefined;
  await pass(31);
  expect(await forMum()).toMatchObject({ status: 'ready', complete: true, lead: null });
});

test('an area that arrives after the world changes nothing', async () => {
  const app = await withoutWorld([tableAt(100), tableAt(200, MENS)]);
  app.source.fault = ({ path, body }) =>
    path === AREA ? new Promise((done) => setTimeout(done, 5000, new Response(body))) : undefined;
  app.location.setState({ fix: HOME });
  await pass(1);
  app.source.remove(tableAt(100));
  app.source.put(tableAt(200));
  await app.tables.sync();
  app.source.fault = noConnection;
  await pass(5);
  expect(await app.tables.inBox(boxAround(HOME, 500))).toMatchObject([
    { osmId: 200, room: 'unknown' },
  ]);
});

test('edits arrive within a minute in front, and at once on coming back or reconnecting', async () => {
  const app = await openWithWorld([tableAt(1)]);
  const stop = app.start();
  await pass(0);
  app.source.put(tableAt(2));
  app.source.remove(tableAt(1));
  await pass(60);
  expect(await app.ids()).toEqual([2]);

  app.device.setInFront(false);
  app.source.put(tableAt(3));
  await pass(3600);
  expect(await app.ids()).toEqual([2]);
  app.device.setInFront(true);
  await pass(0);
  expect(await app.ids()).toEqual([2, 3]);

  app.source.put(tableAt(4));
  app.device.reconnect();
  await pass(0);
  expect(await app.ids()).toEqual([2, 3, 4]);

  stop();
  await pass(3600);
  expect(app.source.requests).toEqual([CHANGES, CHANGES, CHANGES, CHANGES]);
});

test.each([
  ['a new epoch', { epoch: 'second' }, ['/world?epoch=second', CHANGES]],
  [
    'a long absence',
    { asOf: '2027-06-01T00:00:00Z' },
    ['/world?epoch=first', '/world/changes/2027-06-01'],
  ],
])('%s replaces the world', async (_, change, requests) => {
  const { device } = await openWithWorld([tableAt(1), tableAt(2)]);
  const source = Object.assign(tableSource([tableAt(2, MENS), tableAt(3)]), change);
  const app = await openFinding(source, device);
  await app.tables.sync();
  expect(source.requests).toEqual([CHANGES, ...requests]);
  expect(await app.ids()).toEqual([2, 3]);
  expect(await app.tables.nearest(HOME, DAD)).toMatchObject({ lead: { table: { osmId: 2 } } });
});

test('two tabs download one world, and each sees what the other stores', async () => {
  const source = tableSource([tableAt(100, MENS)]);
  const first = await openFinding(source);
  const second = await openFinding(source, first.device);
  first.start();
  second.start();
  await pass(1);
  expect(source.requests).toEqual(['/world', CHANGES, CHANGES]);

  second.location.setState({ fix: HOME });
  await pass(1);
  source.put(tableAt(50, MENS));
  await first.tables.sync();
  await pass(0);
  expect(second.nearest.store.getState().result).toMatchObject({ lead: { table: { osmId: 50 } } });
});

test('an outage starts after 15 s of silence, and is one outage until the server is back', async () => {
  const app = await openWithWorld([tableAt(100)]);
  const outages: unknown[] = [];
  app.tables.store.subscribe(
    (now, before) => now.outage !== before.outage && outages.push(now.outage),
  );
  app.source.fault = silence;
  app.start();
  await pass(14.9);
  expect([outages, await app.ids()]).toEqual([[], [100]]);
  await pass(0.1);
  expect(outages).toEqual(['timeout']);
  await pass(300);
  app.source.fault = undefined;
  await pass(46);
  expect(outages).toEqual(['timeout', null]);
});

test.each([429, 504])(
  'after a %i nothing is asked for 30 s, whatever the user does',
  async (status) => {
    const source = tableSource([tableAt(100)]);
    source.fault = () => new Response('', { status });
    const app = await openFinding(source);
    app.start();
    await pass(1);
    source.fault = undefined;
    app.location.setState({ fix: HOME });
    await pass(24);
    app.device.reconnect();
    await pass(4.9);
    expect([source.requests, app.tables.store.getState().outage]).toEqual([['/world'], 'busy']);
    await pass(4);
    expect([await app.ids(), app.tables.store.getState().outage]).toEqual([[100], null]);
  },
);

test('a store that a background task rebuilt does not read as a world without tables', async () => {
  const app = await openWithWorld([tableAt(100, MENS)]);
  await (await openFinding(app.source, app.device)).storage.downloads.erase();
  app.source.fault = noConnection;
  app.start();
  await pass(0);
  expect(await app.tables.nearest(HOME, DAD)).toMatchObject({ status: 'unavailable' });
});
