import type { Table } from '@changing-table/core/table';
import { SLICE_SIZE } from '@changing-table/core/wire/format';
import type { Unpacked } from '@changing-table/core/wire/unpack';
import type { Database, Statement } from '../../services.ts';
import { idOf, rowOf } from './rows.ts';

/** Each commit rewrites most of the index of ids, but reads wait while a transaction runs. */
const SLICES_PER_COMMIT = 8;

const NO_WORLD = 'NOT EXISTS (SELECT * FROM table_world)';

/**
 * Nothing is removed before the last step, so a failure on the way loses no table. The world counts
 * as stored only if every row is still there: the file may have been rebuilt meanwhile.
 */
export async function storeWorld(database: Database, world: Unpacked): Promise<void> {
  const ids = await storeSlices(database, world);
  await database.transaction([
    [
      `DELETE FROM tables WHERE slot IN (
        SELECT slot FROM tables WHERE id NOT IN (SELECT value FROM json_each(?)))`,
      [JSON.stringify(ids)],
    ],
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

/** The world may be arriving at the same time, or have overtaken this. */
export function storeArea(database: Database, area: string, tables: Table[]): Promise<void> {
  const slices = Array.from({ length: Math.ceil(tables.length / SLICE_SIZE) }, (_, index) =>
    tables.slice(index * SLICE_SIZE, (index + 1) * SLICE_SIZE),
  );
  return database.transaction([
    ['DELETE FROM tables WHERE area = ?', [area]],
    ...slices.map((slice) => offer(slice, area)),
    [`INSERT OR REPLACE INTO table_areas SELECT ?, ? WHERE ${NO_WORLD}`, [area, Date.now()]],
  ]);
}

async function storeSlices(database: Database, { slices }: Unpacked): Promise<number[]> {
  const ids: number[] = [];
  const waiting: Statement[] = [];
  for (const tables of slices) {
    ids.push(...tables.map(idOf));
    waiting.push(offer(tables, null));
    // Any trip to the database gives the screen a turn and, unlike a timer, works in the background.
    await database.query('SELECT 1');
    if (waiting.length === SLICES_PER_COMMIT) await database.transaction(waiting.splice(0));
  }
  await database.transaction(waiting);
  return ids;
}

function offer(tables: Table[], area: string | null): Statement {
  const rows = tables.map(rowOf);
  const places = rows.map((row) => `(${row.map(() => '?').join()})`).join();
  return [
    `INSERT INTO tables SELECT NULL, *, ? AS area FROM (VALUES ${places})
      WHERE area IS NULL OR ${NO_WORLD} ON CONFLICT DO NOTHING`,
    [area, ...rows.flat()],
  ];
}
