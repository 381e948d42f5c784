import { z } from 'zod';
import { osmTypeSchema } from '../osm.ts';

export const MAX_RESULTS = 10;

const lat = z.number().min(-90).max(90);
const lon = z.number().min(-180).max(180);

export const searchResultSchema = z.object({
  label: z.string().describe('The name, then whatever tells it from its namesakes.'),
  name: z.string().describe('The start of the label.'),
  lat,
  lon,
  bbox: z.tuple([lat, lon, lat, lon]).readonly().describe('South, west, north, east.'),
  kind: z.enum(['town', 'region', 'street', 'address', 'table', 'place']),
  tableRef: z.templateLiteral([osmTypeSchema, '/', z.number()]).optional(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

/** "Berlin, Germany" rather than "Berlin, Berlin, Germany". */
export function labelOf(...parts: (string | null | undefined)[]): string {
  return [...new Set(parts.filter(Boolean))].join(', ');
}

/** The label without the name. */
export function whereaboutsOf({ label, name }: SearchResult): string {
  return label.slice(name.length + ', '.length);
}
