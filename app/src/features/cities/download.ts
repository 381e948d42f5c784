import {
  bytesOf,
  MAX_CELL_BYTES,
  MAX_PLAN_BYTES,
  streetCellSchema,
  streetPlanSchema,
  type PlannedCell,
  type StreetPlan,
} from '@changing-table/core/cities/street-cells';
import { formatBbox } from '@changing-table/core/wire/bbox';
import type { Database } from '../../services.ts';
import type { Server } from '../server/server.ts';
import { cellIdOf, replaceCell } from './cell-rows.ts';
import type { City, Progress } from './city.ts';
import { cellsOfEdition } from './copies.ts';

const CELLS_AT_ONCE = 3;

export function fetchPlan(server: Server, city: City, signal?: AbortSignal): Promise<StreetPlan> {
  const path = `/streets?bbox=${formatBbox(city.bbox)}`;
  const options = { maxBytes: MAX_PLAN_BYTES, signal };
  return server.getJson(path, (json) => streetPlanSchema.parse(json), options);
}

interface Download {
  server: Server;
  downloads: Database;
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}

/**
 * Stores the cells that are missing or out of date. Each takes the place of its older self in one
 * transaction, so an earlier copy has no gap wherever this stops, and needs no room beside it.
 */
export async function downloadCells(
  { edition, cells }: StreetPlan,
  { server, downloads, signal, onProgress }: Download,
): Promise<void> {
  const current = await cellsOfEdition(downloads, edition);
  const due = cells.filter((cell) => !current.has(cellIdOf(cell)));
  const totalBytes = bytesOf(cells);

  async function fetchRows(cell: PlannedCell) {
    const path = `/streets/${cell.x}/${cell.y}`;
    const options = { maxBytes: MAX_CELL_BYTES, signal };
    const { lines } = await server.getJson(path, (json) => streetCellSchema.parse(json), options);
    return replaceCell(cellIdOf(cell), edition, lines);
  }

  while (due.length > 0) {
    onProgress({ doneBytes: totalBytes - bytesOf(due), totalBytes });
    const rows = await Promise.all(due.splice(0, CELLS_AT_ONCE).map(fetchRows));
    await downloads.transaction(rows.flat());
  }
}
