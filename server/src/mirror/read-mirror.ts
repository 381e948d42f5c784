import type { OsmKey, Tags } from '@changing-table/core/osm';
import type { TaggedPlace } from '@changing-table/core/tags/read-table';
import type { Pool, PoolClient } from 'pg';
import { selectInBatches } from '../database/select-in-batches.ts';
import { inTransaction } from '../database/transaction.ts';

export interface MirrorStatus {
  /** Changes when the database is rebuilt or restored. */
  epoch: string;
  revision: number;
  /**
   * How far OpenStreetMap has been read, so the mirror's lag is the time since. Whatever a reading
   * lacks will be stored at or after this time.
   */
  asOf: Date;
  refreshedAt: Date;
}

export interface MirrorRow extends OsmKey {
  version: number;
  /** Null for a row of the first load, which no copy of this epoch can lack. */
  storedAt: Date | null;
  /** Null once the table is gone, and while it has no position. */
  place: TaggedPlace | null;
}

export interface MirrorReading extends MirrorStatus {
  /** True if the batches hold every row, and so replace whatever was read before. */
  whole: boolean;
  batches: AsyncIterable<MirrorRow[]>;
}

/** Hands over what changed since an earlier reading, in one snapshot. Null before the first load. */
export function readMirror<T>(
  pool: Pool,
  since: Pick<MirrorStatus, 'epoch' | 'revision'> | null,
  take: (reading: MirrorReading) => Promise<T>,
): Promise<T | null> {
  return inTransaction(pool, 'REPEATABLE READ', async (client) => {
    const [status] = (await client.query<MirrorStatus>(STATUS)).rows;
    if (!status) return null;
    // A lower revision means that a backup was restored.
    const continues = since?.epoch === status.epoch && since.revision <= status.revision;
    const after = continues ? since.revision : 0;
    return take({ ...status, whole: !continues, batches: batches(client, after, status) });
  });
}

async function* batches(client: PoolClient, after: number, { revision }: MirrorStatus) {
  if (after === revision) return;
  for await (const rows of selectInBatches<Selected>(client, ROWS, [after])) {
    yield rows.map(toMirrorRow);
  }
}

// A restored dump gets a new table id, and with it a new epoch: apps may know more than it does.
const STATUS = `
  SELECT epoch || '-' || tableoid AS epoch, revision,
    osm_time AS "asOf", refreshed_at AS "refreshedAt"
  FROM mirror WHERE refreshed_at IS NOT NULL`;

const ROWS = `
  SELECT split_part(ref, '/', 1) AS "osmType", split_part(ref, '/', 2)::float8 AS "osmId",
    version, to_char(edited_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS"Z"') AS "editedAt",
    tags, lat, lon, stored_at AS "storedAt"
  FROM osm_objects WHERE revision > $1`;

interface Selected extends OsmKey {
  version: number;
  editedAt: string;
  tags: Tags | null;
  lat: number | null;
  lon: number | null;
  storedAt: Date | null;
}

function toMirrorRow(row: Selected): MirrorRow {
  const { osmType, osmId, version, editedAt, tags, lat, lon, storedAt } = row;
  const place =
    tags && lat !== null && lon !== null
      ? { osmType, osmId, version, editedAt, tags, lat, lon }
      : null;
  return { osmType, osmId, version, storedAt, place };
}
