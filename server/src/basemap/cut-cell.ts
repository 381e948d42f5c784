import { MAX_CELL_LINES } from '@changing-table/core/cities/street-cells';
import { pathOf, STREET_KINDS, type StreetLine } from '@changing-table/core/cities/street-line';
import { setImmediate } from 'node:timers/promises';
import simplify from 'simplify-js';
import type { Archive } from './archive.ts';
import { joinStrokes } from './join-strokes.ts';
import { CELL_UNITS, readStrokes, type Stroke } from './read-strokes.ts';
import { thinStrokes } from './thin-strokes.ts';
import { positionOf, quartersOf, type Tile } from './tile-grid.ts';

/** Raise this with any change to what is cut: it makes every app fetch its cities' streets again. */
export const CUT_VERSION = 1;

const DETAIL_ZOOM = 14;
const TOLERANCE_M = 3;
const EQUATOR_M = 40_075_017;

/** A tile, and the parts of its square for which the archive has nothing more detailed. */
export interface SourceTile {
  tile: Tile;
  parts: Tile[];
  bytes: number;
}

export async function sourceTilesOf(archive: Archive, tile: Tile): Promise<SourceTile[]> {
  const bytes = await archive.sizeOf(tile);
  if (bytes === 0) return [];

  const quarters = tile.z < DETAIL_ZOOM ? quartersOf(tile) : [];
  const finer: SourceTile[] = [];
  const parts: Tile[] = [];
  for (const quarter of quarters) {
    const sources = await sourceTilesOf(archive, quarter);
    if (sources.length === 0) parts.push(quarter);
    finer.push(...sources);
  }
  if (finer.length === 0) return [{ tile, parts: [tile], bytes }];
  if (parts.length === 0) return finer;
  return [...finer, { tile, parts, bytes: (bytes * parts.length) / quarters.length }];
}

/** The little of a cell that a walker needs. Other requests get a turn after each tile. */
export async function cutCell(archive: Archive, cell: Tile): Promise<StreetLine[]> {
  const [, lat] = positionOf(cell);
  const metresPerUnit = (EQUATOR_M * Math.cos((lat * Math.PI) / 180)) / 2 ** cell.z / CELL_UNITS;

  const sources = await sourceTilesOf(archive, cell);
  const contents = await Promise.all(sources.map(({ tile }) => archive.read(tile)));
  const kept: Stroke[][] = [];
  for (const [index, { tile, parts }] of sources.entries()) {
    const strokes = readStrokes(contents[index] ?? new Uint8Array(), tile, parts);
    await setImmediate();
    kept.push(thinStrokes(joinStrokes(strokes), metresPerUnit));
    await setImmediate();
  }

  const joined = joinStrokes(kept.flat())
    .sort((a, b) => STREET_KINDS.indexOf(a.kind) - STREET_KINDS.indexOf(b.kind))
    .slice(0, MAX_CELL_LINES);
  await setImmediate();
  return joined.map(({ kind, name, points }) => {
    const corners = simplify(
      points.map(([x, y]) => ({ x, y })),
      TOLERANCE_M / metresPerUnit,
      true,
    );
    const positions = corners.map(({ x, y }) =>
      positionOf({ z: cell.z, x: cell.x + x / CELL_UNITS, y: cell.y + y / CELL_UNITS }),
    );
    return { kind, name, path: pathOf(positions) };
  });
}
