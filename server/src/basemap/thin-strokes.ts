import { STREET_KINDS } from '@changing-table/core/cities/street-line';
import type { Stroke } from './read-strokes.ts';

/** A line within one or two of these of another shows a walker nothing new. */
const PATCH_M = 12;
const WORTH_A_LINE_M = 120;

/**
 * Drops pavements, crossings, fountains and yards. Tiles hold each named street twice, once
 * without its name, and that copy goes the same way: it runs beside a line that is kept.
 */
export function thinStrokes(strokes: Stroke[], metresPerUnit: number): Stroke[] {
  const covered = new Set<number>();
  const names = new Set<string>();

  return strokes
    .toSorted((a, b) => turnOf(a) - turnOf(b))
    .filter(({ kind, name, hasBridge, points }) => {
      const patches = patchesAlong(points, PATCH_M / metresPerUnit);
      if (kind === 'water') return patches.length * PATCH_M >= 2 * WORTH_A_LINE_M;

      const fresh = patches.filter((patch) => !covered.has(patch)).length;
      const isRoad = kind !== 'path';
      const isKept =
        (name !== null && (isRoad || !names.has(name))) ||
        (isRoad && fresh > patches.length / 2) ||
        (hasBridge && fresh > 0) ||
        fresh * PATCH_M >= WORTH_A_LINE_M;
      if (!isKept) return false;

      if (name) names.add(name);
      for (const patch of patches) for (const beside of AROUND) covered.add(patch + beside);
      return true;
    });
}

/** Named roads, other roads, named paths, other paths. */
function turnOf({ kind, name }: Stroke): number {
  return (kind === 'path' ? 20 : 0) + (name ? 0 : 10) + STREET_KINDS.indexOf(kind);
}

const ROW = 2 ** 15;
const AROUND = [-ROW, 0, ROW].flatMap((row) => [row - 1, row, row + 1]);

/** The squares of a grid that the line is in, at every `side` of its length. */
function patchesAlong(points: Stroke['points'], side: number): number[] {
  const patches: number[] = [];
  let ahead = 0;
  points.forEach(([toX, toY], index) => {
    const [x, y] = points[index - 1] ?? [toX, toY];
    const length = Math.hypot(toX - x, toY - y);
    for (; ahead < length; ahead += side) {
      const column = Math.floor((x + ((toX - x) * ahead) / length) / side);
      const row = Math.floor((y + ((toY - y) * ahead) / length) / side);
      patches.push(row * ROW + column);
    }
    ahead -= length;
  });
  return patches;
}
