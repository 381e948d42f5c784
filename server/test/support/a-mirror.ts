import { refOfElement } from '@changing-table/core/element-refs';
import { refOf } from '@changing-table/core/osm';
import { hasTable } from '@changing-table/core/tags/read-table';
import { positionOf } from '@changing-table/dev/osm/overpass';
import { startStandIn } from '@changing-table/dev/osm/stand-in';
import { TINY_PLACES } from '@changing-table/dev/places/tiny-places';
import { createThrowawayDatabase } from '@changing-table/dev/postgres';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { openDatabase } from '../../src/database/open-database.ts';
import { createLog } from '../../src/log.ts';
import { createFollower } from '../../src/mirror/follower.ts';
import { createPlacer } from '../../src/mirror/placer.ts';
import { readMirror } from '../../src/mirror/read-mirror.ts';
import { refresh } from '../../src/mirror/refresh.ts';
import { readSettings } from '../../src/settings.ts';
import { keptLog } from './kept-log.ts';

export const HOUR = 3_600_000;
export const EMPTY_DATABASE =
  'DELETE FROM mirror; DELETE FROM osm_objects; DELETE FROM overpass_pauses; INSERT INTO mirror DEFAULT VALUES';
export const TABLE = { amenity: 'toilets', changing_table: 'yes' };
export const SPOT = { lat: 52.5, lon: 13.4 };

const WAITING_FOR_A_ROW = `SELECT FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event IN ('transactionid', 'tuple')`;

/** Two corners of a building with this centre. */
export const around = ({ lat, lon }) => [
  { lat: lat - 0.001, lon: lon - 0.001 },
  { lat: lat + 0.001, lon: lon + 0.001 },
];

/** `node/1` and so on, all mapped long ago. */
export function oldTables(count) {
  return Array.from({ length: count }, (_, index) => ({
    type: 'node' as const,
    id: index + 1,
    version: 1,
    timestamp: '2020-01-01T00:00:00Z',
    lat: 48 + index / 1024,
    lon: 11,
    tags: TABLE,
  }));
}

/** What the mirror should serve. */
function tablesOf({ history }) {
  const view = history.view();
  const tables = view.all().filter((one) => hasTable(one.tags) && positionOf(one, view));
  return Object.fromEntries(
    tables.map((one) => {
      const { type: osmType, id: osmId, timestamp: editedAt, version, tags } = one;
      const place = { osmType, osmId, version, editedAt, tags, ...positionOf(one, view) };
      return [refOfElement(one), place];
    }),
  );
}

/** One database for a test file. Each call of the result empties it and starts a new stand-in. */
export function useMirrors() {
  let database, pool;
  beforeAll(async () => {
    database = await createThrowawayDatabase();
    pool = await openDatabase(database.url, createLog('silent'));
  });
  afterAll(async () => {
    await pool.end();
    await database.drop();
  });

  const read = (since = null) =>
    readMirror(pool, since, async ({ batches, ...status }) => {
      const rows = [];
      for await (const batch of batches) rows.push(...batch);
      return { ...status, rows, refs: rows.map(refOf).sort() };
    });

  return async function aMirror({ elements = oldTables(3), loaded = true, hoursAgo = 12 } = {}) {
    await pool.query(EMPTY_DATABASE);
    // The stand-in's clock starts in the past, so that a test can let hours go by.
    let time = Math.floor(Date.now() / 1000) * 1000 - hoursAgo * HOUR;
    const osm = await startStandIn({ elements, now: () => time });
    onTestFinished(osm.stop);

    const { log, lines: logged } = keptLog();
    const env = {
      ...osm.env,
      DATABASE_URL: database.url,
      PLACES_FILE: TINY_PLACES,
      PORT: '0',
      POLL_SECONDS: '0.02',
    };
    const mirror = { pool, log, settings: readSettings(env) };
    if (loaded) await refresh(mirror);

    return {
      ...osm,
      env,
      mirror,
      logged,
      read,
      pass: (ms) => (time += ms),
      refresh: (options?) => refresh(mirror, options),
      follow: createFollower(mirror),
      place: () => createPlacer(mirror)(),
      truth: () => tablesOf(osm),
      served: async () => {
        const rows = (await read())?.rows.filter(({ place }) => place) ?? [];
        return Object.fromEntries(rows.map((row) => [refOf(row), row.place]));
      },
      waitingWriters: async () => (await pool.query(WAITING_FOR_A_ROW)).rowCount,
      /** Every stored byte, to show that a refusal changed nothing. */
      dump: async () => [
        (await pool.query('SELECT * FROM mirror')).rows,
        (await pool.query('SELECT * FROM osm_objects ORDER BY ref')).rows,
      ],
    };
  };
}
