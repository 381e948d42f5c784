import { searchResultSchema } from '@changing-table/core/search/result';
import type { Server } from '../server/server.ts';
import type { Geocoder } from './geocoder.ts';

const MAX_BYTES = 100_000;

/** A newer server may know more kinds. */
const replySchema = searchResultSchema
  .extend({ kind: searchResultSchema.shape.kind.catch('place') })
  .array();

export function createServerGeocoder(server: Pick<Server, 'getJson'>): Geocoder {
  return {
    search(text, signal) {
      // encodeURIComponent throws on half an emoji, which a keyboard's backspace can leave.
      const q = encodeURIComponent(text.replace(/[\ud800-\udfff]/gu, '\ufffd'));
      const read = (json: unknown) => replySchema.parse(json);
      return server.getJson(`/search?q=${q}`, read, { maxBytes: MAX_BYTES, signal });
    },
  };
}
