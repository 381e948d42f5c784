import { z } from 'zod';
import { streetLineSchema } from './street-line.ts';

/** Streets travel in cells: the squares of map tiles at this zoom, 6 km across in Berlin. */
export const CELL_ZOOM = 12;

/** A city of 50 × 50 km has about 80 cells, and 3,600 where the map ends near the poles. */
const MAX_CELLS = 4000;
export const MAX_PLAN_BYTES = 250_000;

/** The centre of a capital has about a tenth of these. */
export const MAX_CELL_LINES = 30_000;
export const MAX_CELL_BYTES = 4_000_000;

const cellNumber = z
  .int()
  .min(0)
  .max(2 ** CELL_ZOOM - 1);

export const streetPlanSchema = z.object({
  edition: z.string().max(100).describe('Changes whenever the streets do.'),
  cells: z
    .array(
      z.object({
        x: cellNumber,
        y: cellNumber,
        bytes: z.int().nonnegative().describe('An estimate of the room that it takes on a device.'),
      }),
    )
    .max(MAX_CELLS)
    .describe('Empty where the server has no streets.'),
});
export type StreetPlan = z.infer<typeof streetPlanSchema>;
export type PlannedCell = StreetPlan['cells'][number];

export const streetCellSchema = z.object({ lines: z.array(streetLineSchema).max(MAX_CELL_LINES) });

export function bytesOf(cells: { bytes: number }[]): number {
  return cells.reduce((sum, cell) => sum + cell.bytes, 0);
}
