import { NO_FILTERS, type Filters } from '@changing-table/core/filters';
import { boxHolds, type Box, type Point } from '@changing-table/core/geo';
import { tableSchema, type Room } from '@changing-table/core/table';
import type { Database, SqlValue } from '../../services.ts';
import { RECTANGLES, rectanglesOf } from './grid.ts';
import type { ShownTable } from './overlay.ts';
import { amenitiesMask, tableOf } from './rows.ts';

export interface Position extends Point {
  id: number;
  room: Room;
}

export interface Selection {
  rooms: readonly Room[];
  filters: Filters;
}

export const EVERY_TABLE: Selection = {
  rooms: tableSchema.shape.room.options,
  filters: NO_FILTERS,
};

export const INDEXED_IN_RECTANGLES = `rectangles CROSS JOIN table_index
  ON max_x >= x0 AND x <= x1 AND max_y >= y0 AND y <= y1`;

export async function storedPositions(
  database: Database,
  box: Box,
  { rooms, filters }: Selection,
): Promise<Position[]> {
  const rows = await database.query<Position>(
    `WITH ${RECTANGLES} SELECT id, lat, lon, room FROM ${INDEXED_IN_RECTANGLES}
      WHERE ? >> amenities & 1 AND room IN (SELECT value FROM json_each(?))`,
    [rectanglesOf(box), amenitiesMask(filters), JSON.stringify(rooms)],
  );
  // The grid rounds, and ends short of the poles.
  return rows.filter((row) => boxHolds(box, row));
}

export async function storedByIds(database: Database, ids: number[]): Promise<ShownTable[]> {
  if (ids.length === 0) return [];
  return storedWhere(database, 'id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
}

/** Early matches in short names come first. */
export function storedByKey(database: Database, key: string, limit: number): Promise<ShownTable[]> {
  return storedWhere(
    database,
    `slot IN (
      SELECT slot FROM tables WHERE search_key IS NOT NULL AND instr(search_key, ?1)
      ORDER BY instr(search_key, ?1), length(search_key) LIMIT ?2)
    ORDER BY instr(search_key, ?1), length(search_key)`,
    [key, limit],
  );
}

async function storedWhere(database: Database, condition: string, params: SqlValue[]) {
  // Through `json()` a damaged record is SQLite's error, which gets the file rebuilt.
  const rows = await database.query<{ record: string }>(
    `SELECT json(record) AS record FROM tables WHERE ${condition}`,
    params,
  );
  return rows.map(({ record }) => tableOf(record));
}

/** Where the stored copy of the world stands, if there is one. */
export async function storedCursor(database: Database) {
  const [cursor] = await database.query<{ epoch: string; asOf: string }>(
    'SELECT epoch, as_of AS asOf FROM table_world',
  );
  return cursor;
}

export async function storedAreas(database: Database): Promise<Map<string, number>> {
  const rows = await database.query<{ area: string; fetchedAt: number }>(
    'SELECT area, fetched_at AS fetchedAt FROM table_areas',
  );
  return new Map(rows.map(({ area, fetchedAt }) => [area, fetchedAt]));
}
