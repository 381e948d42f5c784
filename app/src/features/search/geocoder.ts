import type { SearchResult } from '@changing-table/core/search/result';

/** Finds places by text, the best first. */
export interface Geocoder {
  search: (text: string, signal?: AbortSignal) => Promise<SearchResult[]>;
}
