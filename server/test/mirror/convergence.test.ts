import { WORLD } from '@changing-table/core/geo';
import { readTable } from '@changing-table/core/tags/read-table';
import { API_FAULTS, FEED_FAULTS, OVERPASS_FAULTS } from '@changing-table/dev/osm/known-faults';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { openFinding } from '../../../app/test/support/open-finding.ts';
import { asPacked } from '../../../core/test/support/as-packed.ts';
import { startServer } from '../../src/server.ts';
import { around, EMPTY_DATABASE, HOUR, oldTables, TABLE, useMirrors } from '../support/a-mirror.ts';
import { clientOf, inOrder } from '../support/a-server.ts';

const aMirror = useMirrors();
const until = (check) => vi.waitFor(check, { timeout: 30_000, interval: 5 });
afterEach(() => void vi.useRealTimers());

// Those that ask for a pause of whole seconds are left out for their length alone.
const FAULTS = [OVERPASS_FAULTS, FEED_FAULTS, API_FAULTS]
  .flatMap(Object.values)
  .filter(([, { status }]) => status !== 429 && status !== 509);
const EDITS = [
  { changing_table: null },
  { changing_table: 'no' },
  { changing_table: 'yes', 'changing_table:location': 'female_toilet' },
  { changing_table: 'limited', 'changing_table:location': 'male_toilet' },
  { changing_table: 'yes', access: null },
  { access: 'private' },
];

const LAGS = [0, 0.5, 1.5, 3, 9].map((hours) => hours * HOUR);

const one = (list, n) => list[n % list.length];
const spot = (n) => ({ lat: (n % 160) - 80, lon: (n % 340) - 170 });

/** The stand-in, the real server and an app, with everything that can happen to them. */
async function aRun() {
  // Ahead of the database's clock, which then follows `written_at`. Days end as time passes.
  vi.setSystemTime('2100-01-01T22:00:00Z');
  const world = await aMirror({ elements: oldTables(4), hoursAgo: 0 });
  const { history, feed, faults, requests, mirror } = world;
  const tellDatabase = () => mirror.pool.query('UPDATE mirror SET written_at = $1', [new Date()]);
  await mirror.pool.query('UPDATE mirror SET (refreshed_at, osm_time) = ($1, $1)', [new Date()]);
  await tellDatabase();

  const start = () =>
    startServer({ ...mirror.settings, pollSeconds: 0.005, rateLimit: 0 }, mirror.log);
  let server = await start();
  const app = await openFinding({
    fetch: (url, options) => fetch(url.replace('http://127.0.0.1', server.url), options),
  });
  const refreshes = [];
  let repeatedAt = 0;
  // node/1 is never edited, as the mirror rightly refuses a world without tables.
  const objects = ['node/2', 'node/3', 'node/4', history.addWay(around(spot(0)))];
  const anObject = (n, type = '') =>
    one(
      objects.filter((ref) => ref.startsWith(type)),
      n,
    );

  async function pass(ms) {
    feed.publish();
    vi.setSystemTime(world.pass(ms));
    await tellDatabase();
  }

  const steps = {
    addNode: (n) => objects.push(history.addNode(spot(n), TABLE)),
    addWay: (n) => objects.push(history.addWay(around(spot(n)), one([TABLE, {}], n))),
    addRelation: (n) =>
      objects.push(
        history.addRelation(
          [{ type: 'way', ref: history.latest(anObject(n, 'way')).id, role: '' }],
          TABLE,
        ),
      ),
    retag: (n, m) => history.retag(anObject(n), one(EDITS, m)),
    move: (n, m) => history.move(anObject(n, 'node'), spot(m)),
    redraw: (n, m) => history.redraw(anObject(n, 'way'), around(spot(m))),
    moveCorner: (n) => history.move('node/5', { lat: -80, lon: -170 + (n % 9) / 8 }),
    remove: (n) => history.remove(anObject(n)),
    repeat(n, m) {
      if (feed.head() > repeatedAt) feed.repeat(one(history.versions(anObject(n)), m));
      repeatedAt = feed.head();
    },
    fault: (n, m) => faults.inject(...one(FAULTS, n), 1 + (m % 2)),
    lag: (n, m) => (faults.lagMs[one(['feed', 'overpass', 'api'], n)] = one(LAGS, m)),
    pass: (n) => pass(one([2, 2, 5, 5, 24, 40 * 24], n) * HOUR),
    refresh(n) {
      faults.lagMs.overpass = one(LAGS, n);
      return world.refresh().catch(() => {});
    },
    refreshMeanwhile: (n) => refreshes.push(steps.refresh(n)),
    async letServerWork() {
      const since = requests.length;
      await until(() => expect(requests.length).toBeGreaterThan(since + 8));
    },
    async restart(n) {
      await server.stop();
      if (n % 4 === 0) await Promise.all(refreshes).then(() => mirror.pool.query(EMPTY_DATABASE));
      await tellDatabase();
      server = await start();
    },
    sync: () => app.tables.sync().catch(() => {}),
  };

  const expectEqual = (shape) =>
    until(async () => {
      const truth = inOrder(
        Object.values(world.truth()).flatMap((place) => readTable(place) ?? []),
      );
      expect(shape(await clientOf(server.url).tables())).toEqual(shape(truth));
      await app.tables.sync();
      const stored = inOrder(await app.tables.inBox(WORLD));
      expect(shape(stored)).toMatchObject(shape(truth.map(asPacked)));
    });

  const stop = () => Promise.all([server.stop(), ...refreshes]).then(world.stop);
  return { ...world, steps, refreshes, pass, expectEqual, stop };
}

/** The feed does not tell when the parts of a way or relation move. */
const whatTheFeedTells = (tables) =>
  tables
    .filter(({ osmType }) => osmType !== 'relation')
    .map((table) => (table.osmType === 'way' ? { ...table, lat: 0, lon: 0 } : table));

const STEPS =
  `addNode addWay addRelation retag retag retag move redraw moveCorner remove remove repeat
  fault fault lag lag pass pass refresh refresh refresh refreshMeanwhile
  letServerWork letServerWork letServerWork letServerWork restart sync sync`.split(/\s+/);

test('whatever happens on the way, the server and a syncing app end equal to OpenStreetMap', async () => {
  const step = fc.tuple(fc.constantFrom(...STEPS), fc.nat(999), fc.nat(999));
  // Checked after each chapter, since a later refresh would cover up an earlier mistake.
  const chapter = fc.array(step, { minLength: 8, maxLength: 16 });
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.array(chapter, { minLength: 10, maxLength: 10 })),
      async (story) => {
        const run = await aRun();
        try {
          for (const steps of story) {
            for (const [name, n, m] of steps) {
              await run.steps[name](n, m);
              if (m % 2) await run.pass(HOUR / 2);
            }
            await Promise.all(run.refreshes);
            run.faults.clear();
            await run.expectEqual(whatTheFeedTells);
          }
          await run.refresh();
          await run.expectEqual((tables) => tables);
        } finally {
          await run.stop();
        }
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 5), endOnFailure: true },
  );
}, 600_000);
