import type { SearchResult } from '@changing-table/core/search/result';

/** Finds places by text alone: it is never told where the user is. */
export interface Geocoder {
  search: (text: string, signal?: AbortSignal) => Promise<SearchResult[]>;
}
