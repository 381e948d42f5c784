import type { Table } from '@changing-table/core/table';
import type { Unpacked } from '@changing-table/core/wire/unpack';
import type { Database, Statement } from '../../services.ts';
import { toGrid } from './grid.ts';
import { amenitiesCode, idOf, searchKeyOf } from './rows.ts';

const NO_WORLD = 'NOT EXISTS (SELECT * FROM table_world)';

/**
 * Nothing is removed before the last step, so a failure on the way loses no table. The world counts
 * as stored only if every row is still there: the file may have been rebuilt meanwhile.
 */
export async function storeWorld(database: Database, world: Unpacked): Promise<void> {
  const ids = await storeSlices(database, world);
  await database.transaction([
    ['DELETE FROM tables WHERE id NOT IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]],
    ['DELETE FROM table_areas'],
    ['DELETE FROM table_world'],
    [
      'INSERT INTO table_world SELECT ?, ? WHERE (SELECT count(*) FROM tables) = ?',
      [world.epoch, world.asOf, world.count],
    ],
  ]);
}

export async function storeChanges(database: Database, changes: Unpacked): Promise<void> {
  await storeSlices(database, changes);
  const removed = JSON.stringify(changes.removed.map(idOf));
  await database.transaction([
    ['DELETE FROM tables WHERE id IN (SELECT value FROM json_each(?))', [removed]],
    ['UPDATE table_world SET as_of = ?', [changes.asOf]],
  ]);
}

/** Never touches a row of the world, which may be arriving at the same time. */
export function storeArea(database: Database, area: string, tables: Table[]): Promise<void> {
  return database.transaction([
    ['DELETE FROM tables WHERE area = ?', [area]],
    insertMissing(rowsOf(tables), area),
    [`INSERT OR REPLACE INTO table_areas SELECT ?, ? WHERE ${NO_WORLD}`, [area, Date.now()]],
  ]);
}

/** A transaction for each slice, so that the screen and its reads get their turns in between. */
async function storeSlices(database: Database, { slices }: Unpacked): Promise<number[]> {
  const ids: number[] = [];
  for (const tables of slices) {
    const rows = rowsOf(tables);
    await database.transaction([deleteChanged(rows), insertMissing(rows, null)]);
    ids.push(...tables.map(idOf));
  }
  return ids;
}

function rowsOf(tables: Table[]): string {
  return JSON.stringify(
    tables.map((table) => {
      const { x, y } = toGrid(table);
      return [idOf(table), x, y, amenitiesCode(table), searchKeyOf(table), table];
    }),
  );
}

function deleteChanged(rows: string): Statement {
  return [
    `DELETE FROM tables WHERE id IN (
      SELECT tables.id FROM json_each(?) CROSS JOIN tables ON tables.id = value ->> 0
      WHERE area IS NOT NULL OR record <> value -> 5)`,
    [rows],
  ];
}

function insertMissing(rows: string, area: string | null): Statement {
  return [
    `INSERT INTO tables (id, x, y, amenities, search_key, record, area)
      SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value -> 5, ?2
      FROM json_each(?1) WHERE ?2 IS NULL OR ${NO_WORLD}
      ON CONFLICT DO NOTHING`,
    [rows, area],
  ];
}
