import type { Point } from '@changing-table/core/geo';
import { STEADY_CITY } from '../generate-tables.ts';
import { offset } from '../offset.ts';
import { RIVER } from './lay-out.ts';
import { apart, between, type Spot } from './plot.ts';

const STEP_M = 30;

/**
 * From the drawing board to the earth. Long waves bend everything alike, so the river meanders
 * and streets curve, while no house comes to stand on either.
 */
export function pointOf([x, y]: Spot): Point {
  const nearRiver = Math.exp(-(((y - x * Math.tan(RIVER.angle)) / 800) ** 2));
  const north = y + 150 * Math.sin(x / 700 + y / 2100) - 150 * nearRiver * Math.sin(x / 340);
  const east = x + 90 * Math.sin(north / 730) + 14 * Math.sin(north / 190 - x / 530);
  return offset(STEADY_CITY, east, north);
}

/** A line with enough points to take the bends. */
export function pointsOf(line: Spot[]): Point[] {
  return line.flatMap((to, index) => {
    const from = line[index - 1] ?? to;
    const steps = Math.ceil(apart(from, to) / STEP_M) || 1;
    return Array.from({ length: steps }, (_, step) =>
      pointOf(between(from, to, (step + 1) / steps)),
    );
  });
}
