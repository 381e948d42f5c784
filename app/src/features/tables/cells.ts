import type { Filters } from '@changing-table/core/filters';
import type { Box } from '@changing-table/core/geo';
import type { Table } from '@changing-table/core/table';
import type { Database } from '../../services.ts';
import { GRID_ZOOM, RECTANGLES, rectanglesOf, toGrid, type GridPoint } from './grid.ts';
import { amenitiesMask, idOf } from './rows.ts';
import { INDEXED_IN_RECTANGLES } from './stored.ts';

/** The tables in a square that is smaller on screen than a pin, at their mean position. */
export interface Cell extends GridPoint {
  count: number;
  /** About how far its tables lie from that position. */
  spread: number;
  /** Separated by commas. Null for several tables of which only the totals were read. */
  ids: string | null;
}

/** A cell is 2^5 points wide on screen. */
const CELL_SHIFT = 5;
/** The finest of the `table_grids`. */
const FINEST_TOTALS = 16;

const FROM_TABLES = `WITH ${RECTANGLES}
  SELECT count(*) AS count, avg(x) AS x, avg(y) AS y, group_concat(id) AS ids,
    max(max(x) - min(x), max(y) - min(y)) / 2 AS spread
  FROM ${INDEXED_IN_RECTANGLES}
  WHERE ?3 >> amenities & 1 AND id NOT IN (SELECT value FROM json_each(?4))
  GROUP BY x >> ?2, y >> ?2`;

// Where one table is left in a cell, the sum of ids is its id.
const FROM_TOTALS = `WITH ${RECTANGLES},
  parts AS (
    SELECT x, y, amenities, count, sum_x, sum_y, sum_id FROM rectangles CROSS JOIN table_totals
    WHERE shift = (SELECT max(shift) FROM table_grids WHERE shift <= ?2)
      AND x BETWEEN x0 AND x1 AND y BETWEEN y0 AND y1
    UNION ALL
    SELECT x, y, amenities, -1, -x, -y, -id FROM rectangles CROSS JOIN tables
    WHERE id IN (SELECT value FROM json_each(?4)) AND x BETWEEN x0 AND x1 AND y BETWEEN y0 AND y1)
  SELECT sum(count) AS count, sum(sum_x) / sum(count) AS x, sum(sum_y) / sum(count) AS y,
    iif(sum(count) = 1, CAST(sum(sum_id) AS TEXT), NULL) AS ids,
    iif(sum(count) = 1, 0, 1 << ?2 >> 1) AS spread
  FROM parts WHERE ?3 >> amenities & 1
  GROUP BY x >> ?2, y >> ?2 HAVING sum(count) > 0`;

/** As many rows as fit on a screen, however many tables there are. `zoom` is a whole number. */
export function storedCells(
  database: Database,
  { box, zoom, filters }: { box: Box; zoom: number; filters: Filters },
  exceptIds: number[],
): Promise<Cell[]> {
  const shift = GRID_ZOOM - zoom + CELL_SHIFT;
  return database.query<Cell>(shift < FINEST_TOTALS ? FROM_TABLES : FROM_TOTALS, [
    // Some way past the edges, so that a short pan changes no cluster.
    rectanglesOf(box, shift + 2),
    shift,
    amenitiesMask(filters),
    JSON.stringify(exceptIds),
  ]);
}

export function cellOf(table: Table): Cell {
  return { ...toGrid(table), count: 1, spread: 0, ids: String(idOf(table)) };
}
