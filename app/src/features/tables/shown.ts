import { passes, type Filters } from '@changing-table/core/filters';
import { boxAround, boxHolds, type Box } from '@changing-table/core/geo';
import { parseRef } from '@changing-table/core/osm';
import { keyOf } from '@changing-table/core/search/text';
import type { Database } from '../../services.ts';
import { cellOf, storedCells, type Cell } from './cells.ts';
import type { Overlay, ShownTable } from './overlay.ts';
import { idOf, searchKeyOf } from './rows.ts';
import {
  EVERY_TABLE,
  storedByIds,
  storedByKey,
  storedPositions,
  type Position,
  type Selection,
} from './stored.ts';

const SAME_SPOT_M = 2;

export type Shown = Awaited<ReturnType<typeof openShown>>;

/** The stored tables as the user sees them. Every read goes through here, and so has the answers. */
export async function openShown(database: Database, overlay: Overlay, asOf: string | null) {
  const answered = await applyOverlay(database, overlay, asOf);
  const added: ShownTable[] = [];
  for (const table of answered.values()) {
    if (table && !(await hasArrived(database, table))) added.push(table);
  }

  return {
    /** Leaves out those that are not there. */
    async byIds(ids: number[]): Promise<Map<number, ShownTable>> {
      const unanswered = ids.filter((id) => !answered.has(id));
      const stored = await storedByIds(database, unanswered);
      const tables = [...stored, ...ids.flatMap((id) => answered.get(id) ?? [])];
      return new Map(tables.map((table) => [idOf(table), table]));
    },

    async positionsIn(box: Box, selection: Selection = EVERY_TABLE): Promise<Position[]> {
      const stored = await storedPositions(database, box, selection);
      const own = added
        .filter((table) => selection.rooms.includes(table.room) && passes(table, selection.filters))
        .filter((table) => boxHolds(box, table))
        .map((table) => ({ ...table, id: idOf(table) }));
      return [...stored.filter(({ id }) => !answered.has(id)), ...own];
    },

    async cellsIn(box: Box, zoom: number, filters: Filters): Promise<Cell[]> {
      const stored = await storedCells(database, { box, zoom, filters }, [...answered.keys()]);
      const own = added.filter((table) => boxHolds(box, table) && passes(table, filters));
      return [...stored, ...own.map(cellOf)];
    },

    async byName(text: string, limit: number): Promise<ShownTable[]> {
      const key = keyOf(text);
      if (!key) return [];
      const stored = await storedByKey(database, key, limit + answered.size);
      const own = added.filter((table) => searchKeyOf(table)?.includes(key));
      return [...own, ...stored.filter((table) => !answered.has(idOf(table)))].slice(0, limit);
    },
  };
}

/** By id, what stands in place of each row that answers still change. */
async function applyOverlay(database: Database, overlay: Overlay, asOf: string | null) {
  const entries = [...overlay].flatMap(([ref, apply]) => {
    const key = parseRef(ref);
    return key ? [{ id: idOf(key), apply }] : [];
  });
  const ids = entries.map(({ id }) => id);
  const stored = new Map((await storedByIds(database, ids)).map((table) => [idOf(table), table]));

  const answered = new Map<number, ShownTable | null>();
  for (const { id, apply } of entries) {
    const before = stored.get(id) ?? null;
    const after = apply(before, asOf);
    if (!after || JSON.stringify(after) !== JSON.stringify(before)) answered.set(id, after);
  }
  return answered;
}

/** A new point whose reply was lost can reach the mirror before the app has learnt its id. */
async function hasArrived(database: Database, table: ShownTable): Promise<boolean> {
  if (table.osmId > 0) return false;
  const near = await storedPositions(database, boxAround(table, SAME_SPOT_M), EVERY_TABLE);
  const ids = near.map(({ id }) => id);
  return (await storedByIds(database, ids)).some(
    ({ osmType, name, kind, room }) =>
      osmType === 'node' && name === table.name && kind === table.kind && room === table.room,
  );
}
