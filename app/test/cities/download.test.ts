import { MAX_CELL_BYTES } from '@changing-table/core/cities/street-cells';
import { offset } from '@changing-table/dev/sample/offset';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { HOME } from '../support/open-finding.ts';
import { aCity, aStreet, openTravelling, streetSource } from '../support/open-travelling.ts';
import { noConnection, silence } from '../support/table-source.ts';

const BERLIN = aCity('Berlin');

/** One street in each of nine cells. */
const nine = (name: string) =>
  [-6100, 0, 6100].flatMap((east) =>
    [-6100, 0, 6100].map((north) => aStreet(name, offset(HOME, east, north))),
  );

/** Lets the plan and the first three cells through. */
function afterThreeCells(source, fault) {
  source.requests.length = 0;
  source.fault = (request) => (source.requests.length > 4 ? fault(request) : undefined);
}

async function open() {
  const source = streetSource(nine('Old Street'));
  return { source, ...(await openTravelling(source)) };
}

test('a city goes through rising progress to ready, and is there after a restart offline', async () => {
  const app = await open();
  const estimate = await app.cities.estimate(BERLIN);
  const shares = new Set();
  app.cities.store.subscribe(({ cities: [city] }) => {
    if (city?.progress) shares.add(city.progress.doneBytes / estimate);
  });
  await app.cities.download(BERLIN);

  const restarted = await openTravelling({ fetch: noConnection }, app.device);
  expect([...shares]).toEqual([0, 1 / 3, 2 / 3]);
  expect(restarted.list()).toMatchObject([{ state: 'ready', copy: { sizeBytes: estimate } }]);
  expect(await restarted.streets()).toHaveLength(9);
});

test('a city is not ready while its tables cannot be had', async () => {
  const app = await open();
  app.source.tables.fault = noConnection;
  await app.cities.download(BERLIN);
  expect(app.list()).toMatchObject([{ state: 'failed', failure: 'unreachable', copy: null }]);
});

test('where the server has no streets, a city is saved with its tables only', async () => {
  const app = await openTravelling(streetSource([]));
  await app.cities.download(BERLIN);
  expect(app.list()).toMatchObject([{ state: 'ready', copy: { sizeBytes: 0 } }]);
  expect(await app.tables.coverage(BERLIN.bbox)).toEqual({ total: 1, known: 0 });
});

test('cancelling a first download leaves no trace, and it can begin again at once', async () => {
  const app = await open();
  afterThreeCells(app.source, silence);
  const cancelled = app.cities.download(BERLIN);
  await vi.waitUntil(() => app.source.requests.length > 4, 30_000);
  await app.cities.cancel(BERLIN.id);
  expect(app.list()).toEqual([]);
  await expect.poll(app.streets, { timeout: 30_000 }).toEqual([]);

  app.source.fault = undefined;
  await Promise.all([cancelled, app.cities.download(BERLIN), app.cities.download(BERLIN)]);
  expect(app.list()).toMatchObject([{ state: 'ready' }]);
});

test('a first download that was killed shows as failed, and goes on where it stopped', async () => {
  const app = await open();
  afterThreeCells(app.source, noConnection);
  await app.cities.download(BERLIN);

  const source = streetSource(nine('Old Street'));
  const restarted = await openTravelling(source, app.device);
  expect(restarted.list()).toMatchObject([{ state: 'failed', failure: null }]);
  await restarted.cities.download(BERLIN);
  expect(source.requests).toHaveLength(1 + 6);
  expect(await restarted.streets()).toHaveLength(9);
});

describe('the earlier copy stays whole', () => {
  async function openWithNewerStreets() {
    const app = await open();
    await app.cities.download(BERLIN);
    Object.assign(app.source, { edition: 'second', lines: nine('New Street') });
    return app;
  }

  async function expectWhole(app, failure) {
    expect(app.list()).toMatchObject([{ state: 'ready', failure }]);
    expect(await app.streets()).toHaveLength(9);
  }

  test.for([
    ['unreachable', noConnection],
    ['refused', () => new Response('{}', { status: 502 })],
    ['intercepted', () => new Response('<html>Sign in to the hotel Wi-Fi</html>')],
    ['unreadable', ({ body }) => new Response(body.slice(0, -5))],
    ['tooLarge', () => new Response(' '.repeat(MAX_CELL_BYTES + 1))],
  ] as const)('when a refresh fails as %s', async ([failure, fault]) => {
    const app = await openWithNewerStreets();
    afterThreeCells(app.source, fault);
    await app.cities.download(BERLIN);
    await expectWhole(app, failure);
  });

  test('when a refresh is killed or cancelled', async () => {
    const app = await openWithNewerStreets();
    afterThreeCells(app.source, silence);
    const refresh = app.cities.download(BERLIN);
    await vi.waitUntil(() => app.source.requests.length > 4, 30_000);
    await expectWhole(await openTravelling({ fetch: noConnection }, app.device), null);

    await Promise.all([refresh, app.cities.cancel(BERLIN.id)]);
    await expectWhole(app, null);
  });

  test('when the disk fills', async () => {
    const app = await openWithNewerStreets();
    app.source.lines.push(...Array.from({ length: 2000 }, (_, n) => aStreet(`Lane ${n}`, HOME)));
    await app.storage.downloads.query('PRAGMA max_page_count = 1');
    await app.cities.download(BERLIN);
    await expectWhole(app, 'diskFull');
  });

  test('when the server has lost its streets', async () => {
    const app = await openWithNewerStreets();
    app.source.lines = [];
    await app.cities.download(BERLIN);
    await expectWhole(app, null);
  });

  test('whatever JSON comes in place of a plan, a cell or a line', async () => {
    const app = await openWithNewerStreets();
    const oddLine = fc.tuple(fc.constantFrom('kind', 'path'), fc.jsonValue({ maxDepth: 1 }));
    const odd = fc.oneof(
      fc.jsonValue(),
      oddLine.map(([key, value]) => ({ lines: [{ ...aStreet('Odd', HOME), [key]: value }] })),
    );
    await fc.assert(
      fc.asyncProperty(odd, fc.constantFrom('/streets?', '/streets/'), async (json, route) => {
        app.source.fault = ({ path }) => (path.startsWith(route) ? Response.json(json) : undefined);
        await app.cities.download(BERLIN);
        await expectWhole(app, 'unreadable');
      }),
    );
  });

  test('until a refresh has replaced all of it', async () => {
    const app = await openWithNewerStreets();
    app.source.lines.pop();
    await app.cities.download(BERLIN);
    await expect.poll(app.streets, { timeout: 30_000 }).toEqual(Array(8).fill('New Street'));
  });
});

test('deleting a city frees its streets, but not those that another city shares', async () => {
  const app = await open();
  await app.cities.download(BERLIN);
  await app.cities.download(aCity('Mitte', HOME, 500));
  expect(await app.streets()).toHaveLength(9);

  await app.cities.remove(BERLIN.id);
  expect(app.list()).toMatchObject([{ name: 'Mitte', state: 'ready' }]);
  await expect.poll(app.streets, { timeout: 30_000 }).toHaveLength(1);
});

test('two tabs together keep at most ten cities, each under one name, and both show them', async () => {
  const source = streetSource([]);
  const one = await openTravelling(source);
  const two = await openTravelling(source, one.device);
  for (const tab of [one, two]) onTestFinished(tab.cities.start());

  await Promise.all(
    Array.from({ length: 12 }, (_, n) => offset(HOME, n * 30_000, 0)).flatMap((centre, n) => [
      one.cities.download(aCity(`Town ${n}`, centre)),
      two.cities.download(aCity(`Stadt ${n}`, centre)),
    ]),
  );
  expect(one.list().map(({ state }) => state)).toEqual(Array(10).fill('ready'));
  await one.cities.remove(one.list()[0]!.id);
  await expect.poll(two.list, { timeout: 30_000 }).toHaveLength(9);
});

test('the list outlasts a rebuilt download store, and a city can be fetched again', async () => {
  const app = await open();
  await app.cities.download(BERLIN);
  await app.storage.downloads.erase();
  expect(app.list()).toMatchObject([{ name: 'Berlin', state: 'failed' }]);

  await app.cities.download(app.list()[0]!);
  expect(app.list()).toMatchObject([{ state: 'ready' }]);
  expect(await app.streets()).toHaveLength(9);
});

test('a city is not ready if the store was rebuilt halfway through its download', async () => {
  const app = await open();
  afterThreeCells(app.source, async ({ body }) => {
    app.source.fault = undefined;
    await app.storage.downloads.erase();
    await app.tables.sync();
    return new Response(body);
  });
  await app.cities.download(BERLIN);
  expect(app.list()).toMatchObject([{ state: 'failed' }]);
});
