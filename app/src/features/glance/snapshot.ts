import { z } from 'zod';

/** What every surface shows for a while, in finished words. Snapshot.swift has the same fields. */
export const frameSchema = z.object({
  from: z.number().describe("Epoch milliseconds on the device's clock."),
  mark: z.enum(['tick', 'warning', 'none']).describe('A tick only while the table can be trusted.'),
  distance: z.string().nullable(),
  title: z.string(),
  detail: z.string(),
  status: z.string().describe('How old the result is, after whatever is wrong with it.'),
  spoken: z.string(),
});
export type Frame = z.infer<typeof frameSchema>;

/** It leaves the app's own storage, so it never holds the user's coordinates. */
export const snapshotSchema = z.object({
  state: z.enum(['found', 'noneNearby', 'noLocation', 'notReady']),
  tableRef: z.string().nullable(),
  name: z.string().nullable(),
  distanceM: z.number().nullable(),
  colour: z.enum(['green', 'red', 'grey']).nullable(),
  computedAt: z.iso.datetime(),
  link: z.string(),
  frames: z.tuple([frameSchema], frameSchema).describe('Surfaces age through these unaided.'),
});
export type NearestSnapshot = z.infer<typeof snapshotSchema>;

const MAX_LENGTH = 50_000;

/** Null for nothing, and for whatever a crash or another version of the app left behind. */
export function parseSnapshot(text: string | null): NearestSnapshot | null {
  if (!text || text.length > MAX_LENGTH) return null;
  try {
    return snapshotSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function frameAt({ frames }: NearestSnapshot, now: number): Frame {
  return frames.reduce((shown, frame) => (frame.from <= now ? frame : shown));
}
