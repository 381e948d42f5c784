import { json } from 'node:stream/consumers';
import { distanceM } from '@changing-table/core/geo';
import {
  MAX_RESULTS,
  searchResultSchema,
  spotResult,
  type SearchResult,
} from '@changing-table/core/search/result';
import { keyOf } from '@changing-table/core/search/text';
import { z } from 'zod';
import type { Log } from '../log.ts';
import { createBackOff } from '../upstream/back-off.ts';
import { download, StatusError } from '../upstream/download.ts';
import type { Findings } from './search-database.ts';
import { streetLineOf } from './sites/address.ts';

const PATIENCE_MS = 2500;
const MAX_BYTES = 200_000;
const SAME_WITHIN_M = {
  town: 5000,
  region: 500_000,
  street: 3000,
  address: 100,
  table: 100,
  place: 100,
};

const { lat, lon } = searchResultSchema.shape;
const text = z.string().optional();

const featureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([lon, lat]) }),
  properties: z.object({
    type: text,
    name: text,
    housenumber: text,
    street: text,
    postcode: text,
    city: text,
    state: text,
    country: text,
    countrycode: text,
    extent: z.tuple([lon, lat, lon, lat]).optional(),
  }),
});
const replySchema = z.object({ features: z.array(featureSchema.nullable().catch(null)) });

const KINDS = new Map<string | undefined, SearchResult['kind']>([
  ['street', 'street'],
  ['district', 'town'],
  ['city', 'town'],
  ['county', 'region'],
  ['state', 'region'],
  ['country', 'region'],
]);

/** Asks Photon with the text alone. While it fails, it finds nothing. */
export function createPhoton(url: string, contact: string | undefined, log: Log) {
  const backOff = createBackOff({ firstMs: 500, longestMs: 60_000 });

  return async (q: string): Promise<SearchResult[]> => {
    if (backOff.remainingMs() > 0) return [];
    const query = new URLSearchParams({ q, limit: String(MAX_RESULTS), lang: 'default' });
    const signal = AbortSignal.timeout(PATIENCE_MS);
    try {
      const call = { contact, maxBytes: MAX_BYTES, silenceMs: PATIENCE_MS, signal };
      const { features } = replySchema.parse(
        await json(download(`${url}/api?${query.toString()}`, call)),
      );
      backOff.succeeded();
      return features
        .flatMap((feature) => (feature ? resultOf(feature) : []))
        .filter(({ name }) => name);
    } catch (error) {
      // Searches that were under way together count as one failure.
      if (backOff.remainingMs() === 0) backOff.failed(error);
      // Not the message: a parser's quotes the reply, which may repeat the text.
      const reason = error instanceof StatusError ? error.message : 'no usable reply in time';
      log.warn({ reason }, 'Searching without Photon');
      return [];
    }
  };
}

function resultOf({ geometry, properties }: z.infer<typeof featureSchema>): SearchResult {
  const { type, name, housenumber, street, postcode, city, state, country, extent } = properties;
  const [lon, lat] = geometry.coordinates;
  const kind = KINDS.get(type) ?? (name ? 'place' : 'address');
  const result = spotResult(kind, { lat, lon }, [
    name,
    streetLineOf({ street, number: housenumber }, properties.countrycode),
    city ? [postcode, city].filter(Boolean).join(' ') : state,
    country,
  ]);
  if (!extent) return result;
  const [west, north, east, south] = extent;
  return { ...result, bbox: [south, west, north, east] };
}

/** Ours lead if they fit the whole text, but leave Photon half of the list. */
export function mergeWithPhoton({ results, fitWholeText }: Findings, photon: SearchResult[]) {
  const leading = fitWholeText ? MAX_RESULTS / 2 : 0;
  return [...results.slice(0, leading), ...photon, ...results.slice(leading)]
    .filter((result, at, all) => !all.slice(0, at).some((earlier) => repeats(result, earlier)))
    .slice(0, MAX_RESULTS);
}

function repeats(result: SearchResult, earlier: SearchResult): boolean {
  const isClose = distanceM(result, earlier) <= SAME_WITHIN_M[result.kind];
  return result.label === earlier.label || (isClose && keyOf(result.name) === keyOf(earlier.name));
}
