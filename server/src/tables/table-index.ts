import { splitAtDateLine, type Box } from '@changing-table/core/geo';
import { refOf, type OsmKey, type TableRef } from '@changing-table/core/osm';
import type { Table } from '@changing-table/core/table';
import RBush, { type BBox } from 'rbush';

export interface Entry extends BBox {
  /** The table's JSON after a comma, so that a reply is only a matter of joining bytes. */
  json: Buffer;
}

export type TableIndex = ReturnType<typeof createTableIndex>;

/** Every listed table, by name and by position. */
export function createTableIndex() {
  const entries = new Map<TableRef, Entry>();
  // Wide nodes shorten `all`, the one step of preparing a world that cannot be split.
  const tree = new RBush<Entry>(32);

  function set(key: OsmKey, table: Table | null): void {
    const ref = refOf(key);
    const before = entries.get(ref);
    if (before) tree.remove(before);
    entries.delete(ref);
    if (!table) return;

    const { lat, lon } = table;
    const json = Buffer.from(`,${JSON.stringify(table)}`);
    const entry = { minX: lon, minY: lat, maxX: lon, maxY: lat, json };
    entries.set(ref, entry);
    tree.insert(entry);
  }

  return {
    set,
    get: (key: OsmKey) => entries.get(refOf(key)),
    count: () => entries.size,
    /** Neighbours on the map come together. */
    all: () => tree.all(),
    within: (box: Box) =>
      splitAtDateLine(box)
        .map(([minY, minX, maxY, maxX]) => tree.search({ minX, minY, maxX, maxY }))
        .reduce((west, east) => west.concat(east)),
  };
}

/** Records are kept only as bytes, which halves their memory, and are read a slice at a time. */
export function tablesOf(entries: Entry[]) {
  return {
    length: entries.length,
    slice: (start: number, end: number): Table[] =>
      entries.slice(start, end).map(({ json }) => JSON.parse(json.toString('utf8', 1))),
  };
}
