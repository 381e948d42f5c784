import { colourOf, type View } from '@changing-table/core/colour';
import type { Filters } from '@changing-table/core/filters';
import { boxAround, distanceM, type Point } from '@changing-table/core/geo';
import { refOf, type TableRef } from '@changing-table/core/osm';
import type { Closest, Nearby } from '@changing-table/core/nearest';
import type { ShownTable } from './overlay.ts';
import type { Shown } from './shown.ts';
import { EVERY_TABLE, type Position } from './stored.ts';

export interface Wishes {
  view: View;
  filters: Filters;
  hasCentralKey: boolean;
  passedOver?: readonly TableRef[];
}

const FIRST_RADIUS_M = 800;

/** Searches ever wider circles, so that the work depends on the neighbourhood alone. */
export function closestTo(origin: Point, shown: Shown, wishes: Wishes): Closest<ShownTable> {
  const { view, filters, passedOver = [] } = wishes;
  return async (colour, count, withinM) => {
    const rooms = EVERY_TABLE.rooms.filter((room) => colourOf(room, view) === colour);
    const needed = count + passedOver.length;

    let ranked: Ranked[] = [];
    let radiusM = 0;
    while (ranked.length < needed && radiusM < withinM) {
      radiusM = Math.min(withinM, Math.max(FIRST_RADIUS_M, radiusM * 4));
      const positions = await shown.positionsIn(boxAround(origin, radiusM), { rooms, filters });
      ranked = rank(positions, origin).filter((one) => one.distanceM <= radiusM);
    }
    const nearby = await withRecords(ranked.slice(0, needed), shown);
    return nearby.filter(({ table }) => !passedOver.includes(refOf(table))).slice(0, count);
  };
}

export async function closestOf(positions: Position[], origin: Point, shown: Shown) {
  const [first] = await withRecords(rank(positions, origin).slice(0, 1), shown);
  return first?.table ?? null;
}

interface Ranked {
  id: number;
  distanceM: number;
}

function rank(positions: Position[], origin: Point): Ranked[] {
  return positions
    .map((position) => ({ id: position.id, distanceM: distanceM(origin, position) }))
    .sort((a, b) => a.distanceM - b.distanceM || a.id - b.id);
}

async function withRecords(ranked: Ranked[], shown: Shown): Promise<Nearby<ShownTable>[]> {
  const records = await shown.byIds(ranked.map(({ id }) => id));
  return ranked.flatMap(({ id, distanceM }) => {
    const table = records.get(id);
    return table ? [{ table, distanceM }] : [];
  });
}
