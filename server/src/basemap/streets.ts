import { bytesOf, CELL_ZOOM, type StreetPlan } from '@changing-table/core/cities/street-cells';
import { storedBytesOf } from '@changing-table/core/cities/street-line';
import type { Box } from '@changing-table/core/geo';
import { LRUCache } from 'lru-cache';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import pLimit from 'p-limit';
import type { Archive } from './archive.ts';
import { CUT_VERSION, cutCell, sourceTilesOf } from './cut-cell.ts';
import { tilesIn, type Tile } from './tile-grid.ts';

const CACHE_BYTES = 16_000_000;
/** More could not be cut before their apps gave up waiting. */
export const MAX_WAITING_CELLS = 50;
const SAMPLED_CELLS = 4;

export class TooManyCellsError extends Error {}

interface CutCell {
  gzipped: Buffer;
  storedBytes: number;
}

/** Cuts one cell at a time, whoever asks, and keeps those asked for lately. */
export function createStreets(archive: Archive) {
  const inTurn = pLimit(1);
  const cache = new LRUCache<string, CutCell, Tile>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ gzipped }) => gzipped.buffer.byteLength,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: cell }) {
      if (inTurn.pendingCount >= MAX_WAITING_CELLS) throw new TooManyCellsError();
      const lines = await inTurn(() => cutCell(archive, cell));
      const gzipped = await promisify(gzip)(JSON.stringify({ lines }));
      return { gzipped, storedBytes: storedBytesOf(lines) };
    },
  });

  const currentEdition = async () => `${CUT_VERSION}-${(await archive.describe()).edition}`;
  const cut = (edition: string, { x, y }: Omit<Tile, 'z'>) =>
    cache.forceFetch(`${edition}/${x}/${y}`, { context: { z: CELL_ZOOM, x, y } });

  /** Weighs each cell's tiles, and cuts a few cells to learn what share of that is left. */
  async function plan(box: Box): Promise<StreetPlan> {
    const edition = await currentEdition();
    const cells: StreetPlan['cells'] = [];
    for (const cell of tilesIn(box, CELL_ZOOM)) {
      const bytes = bytesOf(await sourceTilesOf(archive, cell));
      if (bytes > 0) cells.push({ x: cell.x, y: cell.y, bytes });
      await setImmediate();
    }

    let share = 0;
    for (const cell of sampleByWeight(cells)) {
      share += (await cut(edition, cell)).storedBytes / cell.bytes / SAMPLED_CELLS;
    }
    return {
      edition,
      cells: cells.map((cell) => ({ ...cell, bytes: Math.round(cell.bytes * share) })),
    };
  }

  async function gzippedCell(cell: Omit<Tile, 'z'>): Promise<Buffer> {
    return (await cut(await currentEdition(), cell)).gzipped;
  }

  return { plan, gzippedCell };
}

/** From the lightest to the heaviest, each standing for an equal share of the bytes. */
function sampleByWeight(cells: StreetPlan['cells']): StreetPlan['cells'] {
  const step = bytesOf(cells) / SAMPLED_CELLS;
  const sample: StreetPlan['cells'] = [];
  let passed = 0;
  for (const cell of cells.toSorted((a, b) => a.bytes - b.bytes)) {
    passed += cell.bytes;
    while ((sample.length + 0.5) * step < passed) sample.push(cell);
  }
  return sample;
}
