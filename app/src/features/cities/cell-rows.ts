import { CELL_ZOOM, type PlannedCell } from '@changing-table/core/cities/street-cells';
import {
  boundsOf,
  storedBytesOf,
  STREET_KINDS,
  type StreetLine,
} from '@changing-table/core/cities/street-line';
import { keyOf, spellingsOf } from '@changing-table/core/search/text';
import type { Statement } from '../../services.ts';

/** The list of cells comes last, as the others are emptied by it. */
export const CELL_TABLES = ['street_lines', 'street_names', 'street_cells'];

export function cellIdOf({ x, y }: PlannedCell): number {
  return y * 2 ** CELL_ZOOM + x;
}

/** The statements that put these lines in place of all that was stored for the cell. */
export function replaceCell(cell: number, edition: string, lines: StreetLine[]): Statement[] {
  const longestByName = new Map<string, { size: number; key: number[] }>();
  const lineRows = lines.map(({ kind, name, path }, number) => {
    const key = [STREET_KINDS.indexOf(kind), number];
    const { south, west, height, width } = boundsOf(path);
    const size = height + width;
    if (name && size >= (longestByName.get(name)?.size ?? 0))
      longestByName.set(name, { size, key });
    return [...key, south, west, height, width, name, path];
  });
  const nameRows = [...longestByName].map(([name, { key }]) => [
    spellingsOf(name).map(keyOf).join(' '),
    ...key,
  ]);

  return [
    ...CELL_TABLES.map((table): Statement => [`DELETE FROM ${table} WHERE cell = ?`, [cell]]),
    [
      `INSERT INTO street_lines
       SELECT ?, value->>0, value->>1, value->>2, value->>3, value->>4, value->>5, value->>6, value->>7
       FROM json_each(?)`,
      [cell, JSON.stringify(lineRows)],
    ],
    [
      `INSERT OR IGNORE INTO street_names
       SELECT ?, value->>0, value->>1, value->>2 FROM json_each(?) ORDER BY 2`,
      [cell, JSON.stringify(nameRows)],
    ],
    [
      `INSERT INTO street_cells
       SELECT ?, ?, ?, min(south), min(west),
              max(south + height) - min(south), max(west + width) - min(west)
       FROM street_lines WHERE cell = ?`,
      [cell, edition, storedBytesOf(lines), cell],
    ],
  ];
}
