import type { OsmType, TableRef } from '@changing-table/core/osm';
import type { Pool, PoolClient } from 'pg';
import type { Sighting } from './sighting.ts';

const SUMMARY = `ref, version,
  date_part('epoch', edited_at) * 1000 AS "editedAt",
  date_part('epoch', placed_at) * 1000 AS "placedAt",
  CASE WHEN lat IS NOT NULL THEN json_build_object('lat', lat, 'lon', lon) END AS position`;

export type Summary = Omit<Sighting, 'tags' | 'parts'>;
export type KnownIds = Record<OsmType, Set<number>>;

export async function selectRows(client: PoolClient, refs: TableRef[]) {
  const query = `SELECT ${SUMMARY}, tags, parts FROM osm_objects WHERE ref = ANY ($1)`;
  const { rows } = await client.query<Sighting>(query, [refs]);
  return new Map(rows.map((row) => [row.ref, row]));
}

/** Of every row, tombstones too. */
export async function selectKnownIds(pool: Pool): Promise<KnownIds> {
  const { rows } = await pool.query<{ type: OsmType; ids: number[] }>(
    `SELECT split_part(ref, '/', 1) AS type, json_agg(split_part(ref, '/', 2)::bigint) AS ids
     FROM osm_objects GROUP BY type`,
  );
  const idsOf = (wanted: OsmType) => new Set(rows.find(({ type }) => type === wanted)?.ids);
  return { node: idsOf('node'), way: idsOf('way'), relation: idsOf('relation') };
}

/** Every row that is no tombstone. */
export async function selectTables(database: Pool | PoolClient): Promise<Summary[]> {
  const query = `SELECT ${SUMMARY} FROM osm_objects WHERE tags IS NOT NULL`;
  return (await database.query<Summary>(query)).rows;
}

export async function selectUnplaced(pool: Pool): Promise<Summary[]> {
  const query = `SELECT ${SUMMARY} FROM osm_objects WHERE tags IS NOT NULL AND placed_at IS NULL`;
  return (await pool.query<Summary>(query)).rows;
}

/** Only a row that is news takes this write's revision and time, which is how readers find it. */
export async function upsertRows(client: PoolClient, rows: (Sighting & { isNews: boolean })[]) {
  if (rows.length === 0) return;
  const records = rows.map(({ tags, position, ...row }) => ({
    ...row,
    ...position,
    tags: tags && JSON.stringify(tags),
  }));
  await client.query(
    `INSERT INTO osm_objects AS stored
       (ref, version, edited_at, tags, parts, lat, lon, placed_at, revision, stored_at)
     SELECT ref, version, to_timestamp("editedAt" / 1000), tags::json, parts, lat, lon,
       to_timestamp("placedAt" / 1000),
       CASE WHEN "isNews" THEN revision ELSE 0 END,
       CASE WHEN "isNews" AND refreshed_at IS NOT NULL THEN written_at END
     FROM mirror, json_to_recordset($1) AS seen (ref text, version integer, "editedAt" float8,
       tags text, parts text, lat float8, lon float8, "placedAt" float8, "isNews" boolean)
     ON CONFLICT (ref) DO UPDATE SET
       version = excluded.version, edited_at = excluded.edited_at,
       tags = excluded.tags, parts = excluded.parts,
       lat = excluded.lat, lon = excluded.lon, placed_at = excluded.placed_at,
       revision = greatest(stored.revision, excluded.revision),
       stored_at = greatest(stored.stored_at, excluded.stored_at)`,
    [JSON.stringify(records)],
  );
}
