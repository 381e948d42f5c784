import { z } from 'zod';
import { boxAround, type Point } from '../geo.ts';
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

type LabelPart = string | null | undefined;

/** How much of the map to show around something whose extent is not known. */
const RADIUS_M = { region: 100_000, town: 3000, street: 400, address: 150, table: 150, place: 150 };

/** The first part with any text is the name. */
export function spotResult(
  kind: SearchResult['kind'],
  { lat, lon }: Point,
  parts: LabelPart[],
): SearchResult {
  const bbox = boxAround({ lat, lon }, RADIUS_M[kind]);
  return { label: labelOf(...parts), name: parts.find(Boolean) ?? '', lat, lon, bbox, kind };
}

/** "Berlin, Germany" rather than "Berlin, Berlin, Germany". */
export function labelOf(...parts: LabelPart[]): string {
  return [...new Set(parts.filter(Boolean))].join(', ');
}

/** The label without the name. */
export function whereaboutsOf({ label, name }: SearchResult): string {
  return label.slice(name.length + ', '.length);
}
