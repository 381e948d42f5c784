import { z } from 'zod';
import { osmTypeSchema } from '../osm.ts';
import { tableSchema } from '../table.ts';

/**
 * A pack is lines of JSON: a header, then one line of columns for each slice of tables. Raise the
 * version with any change that an installed app could not read; it ignores added fields.
 */
export const FORMAT_VERSION = 1;

/** How every pack begins, whatever its version. */
export const SIGNATURE = '{"changingTables":';

/** Few enough tables to pack or unpack between two frames. */
export const SLICE_SIZE = 500;

/** About a metre. */
export const STEPS_PER_DEGREE = 100_000;
export const DAY_MS = 86_400_000;

export const headerSchema = z.object({
  /** `start-over` stands in for changes that are no longer kept: fetch the world again. */
  kind: z.enum(['world', 'changes', 'start-over']),
  epoch: z.string(),
  asOf: z.iso.datetime(),
  count: z.int().nonnegative(),
  removed: z.array(z.object({ osmType: osmTypeSchema, osmId: z.int() })),
});
export type Header = z.infer<typeof headerSchema>;

// Fields that vary together have few combinations. Each is sent once, and after that by number.

export const placeSchema = tableSchema.pick({
  osmType: true,
  kind: true,
  floor: true,
  fee: true,
  playCorner: true,
  playCornerRecorded: true,
  highChair: true,
  highChairRecorded: true,
});

export const accessSchema = tableSchema.pick({
  room: true,
  spots: true,
  roomText: true,
  roomInferred: true,
  makeshift: true,
  customersOnly: true,
  lock: true,
  wheelchair: true,
  toiletWheelchair: true,
  tags: true,
});
