import { z } from 'zod';

export const osmTypeSchema = z.enum(['node', 'way', 'relation']);
export type OsmType = z.infer<typeof osmTypeSchema>;

export const tagsSchema = z.record(z.string(), z.string());
export type Tags = z.infer<typeof tagsSchema>;

const everyElement = {
  id: z.int(),
  version: z.int(),
  timestamp: z.iso.datetime(),
  tags: tagsSchema.default({}),
};

/** An object as the editing API sends it, which leaves out empty tags and lists. */
export const elementSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('node'), ...everyElement, lat: z.number(), lon: z.number() }),
  z.object({ type: z.literal('way'), ...everyElement, nodes: z.array(z.int()).default([]) }),
  z.object({
    type: z.literal('relation'),
    ...everyElement,
    members: z.array(z.object({ type: osmTypeSchema, ref: z.int(), role: z.string() })).default([]),
  }),
]);
export type OsmElement = z.infer<typeof elementSchema>;

/** Ids are unique per type only, so an object is always named by both. */
export interface OsmKey {
  osmType: OsmType;
  osmId: number;
}

/** `node/123`. A point that is not on OpenStreetMap yet has a negative id. */
export type TableRef = `${OsmType}/${number}`;

export function refOf({ osmType, osmId }: OsmKey): TableRef {
  return `${osmType}/${osmId}`;
}

export function parseRef(text: string): OsmKey | null {
  const [, type, id] = /^([a-z]+)\/(-?[1-9]\d{0,14})$/.exec(text) ?? [];
  const osmType = osmTypeSchema.options.find((known) => known === type);
  return osmType ? { osmType, osmId: Number(id) } : null;
}
