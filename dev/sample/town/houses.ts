import type { Random } from '../random.ts';
import { along, apart, areaOf, centreOf, sidesOf, within, type Plot } from './plot.ts';

export interface House {
  plot: Plot;
  street: string;
}

const SETBACK_M = 10;
const TERRACED_WITHIN_M = 1300;

/** Terraces round a courtyard in the centre, and detached houses further out. */
export function housesOf(block: Plot, random: Random): House[] {
  const terraced = apart(centreOf(block), [0, 0]) < TERRACED_WITHIN_M * random.between(0.8, 1.2);
  const ground = within(block, SETBACK_M);
  const houses: House[] = [];

  for (const side of sidesOf(ground)) {
    for (let start = 0; side.street && start < side.length - 10;) {
      const end = start + (terraced ? random.between(14, 36) : random.between(10, 16));
      const hasWing = terraced && end - start < 22 && random.chance(0.5);
      const depth = hasWing ? random.between(24, 38) : random.between(11, 18);
      const shape = [
        along(side, start),
        along(side, end),
        along(side, end, depth),
        along(side, start, depth),
      ].map((at) => ({ at, street: null }));

      const plot = within(ground, 0.1, shape);
      if (areaOf(plot) > 60) houses.push({ plot, street: side.street });
      start = end + (terraced && random.chance(0.85) ? 0 : random.between(8, 18));
    }
  }
  return houses;
}
