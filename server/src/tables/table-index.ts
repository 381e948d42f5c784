import { splitAtDateLine, type Box } from '@changing-table/core/geo';
import { refOf, type OsmKey, type TableRef } from '@changing-table/core/osm';
import type { Table } from '@changing-table/core/table';
import RBush, { type BBox } from 'rbush';

export interface Entry extends BBox {
  table: Table;
  /** The table's JSON after a comma, so that a reply is only a matter of joining bytes. */
  json: Buffer;
}

export type TableIndex = ReturnType<typeof createTableIndex>;

/** Every listed table, by name and by position. */
export function createTableIndex() {
  const entries = new Map<TableRef, Entry>();
  const tree = new RBush<Entry>();

  function set(key: OsmKey, table: Table | null): void {
    const ref = refOf(key);
    const before = entries.get(ref);
    if (before) tree.remove(before);
    entries.delete(ref);
    if (!table) return;

    const { lat, lon } = table;
    const json = Buffer.from(`,${JSON.stringify(table)}`);
    const entry = { minX: lon, minY: lat, maxX: lon, maxY: lat, table, json };
    entries.set(ref, entry);
    tree.insert(entry);
  }

  return {
    set,
    get: (key: OsmKey) => entries.get(refOf(key))?.table,
    count: () => entries.size,
    /** Neighbours on the map come together. */
    all: () => tree.all().map(({ table }) => table),
    within: (box: Box) =>
      splitAtDateLine(box).flatMap(([minY, minX, maxY, maxX]) =>
        tree.search({ minX, minY, maxX, maxY }),
      ),
  };
}
