import type { TableRef } from '@changing-table/core/osm';
import type { Pool, PoolClient } from 'pg';
import { selectTables } from './rows.ts';
import type { Sighting } from './sighting.ts';
import { applySightings, recordSnapshot, writeMirror } from './write-mirror.ts';

/** Every table in the world at one time, from a source that has proven itself complete. */
export interface Snapshot {
  base: number;
  listed: Set<TableRef>;
  /** The list is no older than this. */
  completeUntil: number;
  /** At least those objects that differ from the stored ones. */
  sightings: Sighting[];
}

/** An edit can bear a time this much before a snapshot's base and still be missing from it. */
export const MARGIN_MS = 3_600_000;

const BELIEVABLE_LOSS = { tables: 50, share: 0.02 };

export function snapshotOf({ base, sightings }: Pick<Snapshot, 'base' | 'sightings'>): Snapshot {
  const listed = new Set(sightings.filter(({ tags }) => tags).map(({ ref }) => ref));
  return { base, listed, completeUntil: base, sightings };
}

/** Merges a snapshot, or changes nothing and says why. `force` accepts the loss of many tables. */
export async function storeSnapshot(pool: Pool, snapshot: Snapshot, force: boolean) {
  const { base, listed } = snapshot;
  if (listed.size === 0) throw new Error('It holds no changing tables');
  const dated = `Its data is from ${new Date(base).toISOString()}`;
  if (base > Date.now() + MARGIN_MS) throw new Error(`${dated}, which lies in the future`);

  return writeMirror(pool, async (client, { snapshotBase }) => {
    if (snapshotBase && base < snapshotBase.getTime()) {
      throw new Error(`${dated}, before that of the last refresh, ${snapshotBase.toISOString()}`);
    }
    const tombstones = await tombstonesFor(client, snapshot, force);
    const changed = await applySightings(client, [...tombstones, ...snapshot.sightings]);
    await recordSnapshot(client, base, snapshot.completeUntil);
    return { tables: listed.size, changed };
  });
}

/** A table that a snapshot lacks is gone, unless it is too new for the snapshot to know it. */
async function tombstonesFor(client: PoolClient, snapshot: Snapshot, force: boolean) {
  const { base, listed } = snapshot;
  const tables = await selectTables(client);
  const lost = tables.filter(
    ({ ref, editedAt }) => !listed.has(ref) && editedAt < base - MARGIN_MS,
  );
  const believable = Math.max(BELIEVABLE_LOSS.tables, BELIEVABLE_LOSS.share * tables.length);
  if (lost.length > believable && !force) {
    throw new Error(
      `It lacks ${lost.length} of the ${tables.length} stored tables. ` +
        'If they are really gone, run: npm run refresh -- --force',
    );
  }
  const untagged = new Set(snapshot.sightings.filter(({ tags }) => !tags).map(({ ref }) => ref));
  return lost
    .filter(({ ref }) => !untagged.has(ref))
    .map((row): Sighting => ({ ...row, tags: null, parts: '', position: null, placedAt: base }));
}
