import type { Database, Statement } from '../../services.ts';
import { CELL_TABLES } from './cell-rows.ts';
import type { Copy } from './city.ts';

/** By city. A copy counts only with all its cells, which a rebuild during its download undoes. */
export async function readCopies(downloads: Database): Promise<Map<string, Copy>> {
  const rows = await downloads.query<Copy & { cityId: string }>(
    `SELECT city_id AS cityId, downloaded_at AS downloadedAt, total(bytes) AS sizeBytes
     FROM city_copies
     LEFT JOIN json_each(cells) AS wanted
     LEFT JOIN street_cells ON cell = wanted.value
     GROUP BY city_id HAVING count(cell) = count(wanted.value)`,
  );
  return new Map(rows.map(({ cityId, ...copy }) => [cityId, copy]));
}

export function recordCopy(downloads: Database, cityId: string, cells: number[], now: number) {
  return downloads.transaction([
    ['INSERT OR REPLACE INTO city_copies VALUES (?, ?, ?)', [cityId, now, JSON.stringify(cells)]],
  ]);
}

export async function cellsOfEdition(downloads: Database, edition: string): Promise<Set<number>> {
  const sql = 'SELECT cell FROM street_cells WHERE edition = ?';
  return new Set((await downloads.query<{ cell: number }>(sql, [edition])).map(({ cell }) => cell));
}

/** Deletes whatever the copies of these cities do not need. */
export function keepOnly(downloads: Database, cityIds: string[]): Promise<void> {
  return downloads.transaction([
    [
      'DELETE FROM city_copies WHERE city_id NOT IN (SELECT value FROM json_each(?))',
      [JSON.stringify(cityIds)],
    ],
    ...CELL_TABLES.map((table): Statement => [
      `DELETE FROM ${table} WHERE cell IN (
         SELECT cell FROM street_cells EXCEPT SELECT value FROM city_copies, json_each(cells))`,
    ]),
  ]);
}
