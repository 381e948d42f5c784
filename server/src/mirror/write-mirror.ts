import type { Pool, PoolClient } from 'pg';
import { isServedDifferently, merge } from './merge.ts';
import { selectRows, upsertRows } from './rows.ts';
import type { Sighting } from './sighting.ts';
import { inTransaction } from '../database/transaction.ts';

export interface Progress {
  /** Differs after each diff and each snapshot. */
  cursor: string;
  /** Null until a diff has followed the last snapshot. */
  sequence: number | null;
  /** These are null before the first load. */
  completeUntil: Date | null;
  snapshotBase: Date | null;
  refreshedAt: Date | null;
}

export async function readProgress(database: Pool | PoolClient): Promise<Progress> {
  const { rows } = await database.query<Progress>(
    `SELECT concat_ws(' ', epoch, refreshes, sequence) AS cursor, sequence,
       complete_until AS "completeUntil", snapshot_base AS "snapshotBase",
       refreshed_at AS "refreshedAt"
     FROM mirror`,
  );
  if (!rows[0]) throw new Error('The table "mirror" has lost its row');
  return rows[0];
}

/**
 * All of a write happens or none of it, and one write at a time. Its time is taken under the lock
 * and never goes back, so no row can be stored earlier than an as-of time that a reader has seen.
 */
export function writeMirror<T>(
  pool: Pool,
  write: (client: PoolClient, before: Progress) => Promise<T>,
): Promise<T> {
  return inTransaction(pool, 'READ COMMITTED', async (client) => {
    // A frozen process, or one whose machine has vanished, must not keep the lock.
    await client.query(`SET LOCAL idle_in_transaction_session_timeout = '60s';
      SELECT FROM mirror FOR UPDATE`);
    const before = await readProgress(client);
    await client.query(`UPDATE mirror
      SET revision = revision + 1, written_at = greatest(written_at, clock_timestamp())`);
    return write(client, before);
  });
}

const BATCH = 500;

/** Gives the number of tables that changed. */
export async function applySightings(client: PoolClient, sightings: Sighting[]): Promise<number> {
  let changed = 0;
  for (let start = 0; start < sightings.length; start += BATCH) {
    changed += await applyBatch(client, sightings.slice(start, start + BATCH));
  }
  return changed;
}

async function applyBatch(client: PoolClient, sightings: Sighting[]): Promise<number> {
  const refs = sightings.map(({ ref }) => ref);
  const stored = await selectRows(client, refs);
  const merged = new Map(stored);
  for (const seen of sightings) {
    const row = merge(merged.get(seen.ref), seen);
    if (row) merged.set(row.ref, row);
  }
  const rows = [...merged.values()]
    .filter((row) => row !== stored.get(row.ref))
    .map((row) => ({ ...row, isNews: isServedDifferently(stored.get(row.ref), row) }));
  await upsertRows(client, rows);
  return rows.filter(({ isNews }) => isNews).length;
}

/** OpenStreetMap's time can go backwards, and can be ahead of ours. */
const advance = (column: string) => `${column} = greatest(${column}, least($1, written_at))`;

export async function recordDiff(client: PoolClient, sequence: number, time: number) {
  await client.query(
    `UPDATE mirror SET ${advance('osm_time')}, ${advance('complete_until')}, sequence = $2`,
    [new Date(time), sequence],
  );
}

/**
 * Sends the follower back to replay what a lagging snapshot missed. After an outage or a hole in
 * the feed it sends it forward, but only as far as the snapshot is proven to reach.
 */
export async function recordSnapshot(client: PoolClient, base: number, completeUntil: number) {
  await client.query(
    `UPDATE mirror SET ${advance('osm_time')}, snapshot_base = $1,
       sequence = NULL, complete_until = least($1, greatest(complete_until, $2)),
       refreshes = refreshes + 1, refreshed_at = written_at`,
    [new Date(base), new Date(completeUntil)],
  );
  await client.query('DELETE FROM overpass_pauses');
}
