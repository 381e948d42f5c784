import type { Table } from '../../src/table.ts';

/** A table as it comes out of a pack: placed to the metre and dated to the day. */
export function asPacked(table: Table): Table {
  const round = (degrees: number) => Math.round(degrees * 1e5) / 1e5 + 0;
  const editedAt = `${table.editedAt.slice(0, 10)}T00:00:00Z`;
  return { ...table, lat: round(table.lat), lon: round(table.lon), editedAt };
}
