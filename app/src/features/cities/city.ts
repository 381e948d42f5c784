import { clipToCity, fitsACity } from '@changing-table/core/cities/city-box';
import type { Box } from '@changing-table/core/geo';
import type { SearchResult } from '@changing-table/core/search/result';
import type { Outage } from '../tables/outage.ts';

export const MAX_CITIES = 10;

export interface City {
  id: string;
  name: string;
  label: string;
  bbox: Box;
  /** The place is larger than the 50 × 50 km that are kept of it. */
  clipped: boolean;
}

export interface Copy {
  /** Epoch milliseconds. */
  downloadedAt: number;
  /** Of its streets: 0 where the server has none. Its tables are those of the stored world. */
  sizeBytes: number;
}

export interface Progress {
  doneBytes: number;
  totalBytes: number;
}

export interface OfflineCity extends City {
  state: 'downloading' | 'ready' | 'failed';
  /** What works offline. It stays while a newer one downloads, and when that fails. */
  copy: Copy | null;
  /** Null until a download knows its size. */
  progress: Progress | null;
  /** Why the last download failed, if that was in this run of the app. */
  failure: Outage | null;
}

type Town = Pick<SearchResult, 'name' | 'label' | 'lat' | 'lon' | 'bbox'>;

/** The id follows from the box, so that Munich and München are one city. */
export function cityOf(town: Town): City {
  const bbox = clipToCity(town.bbox, town);
  const id = bbox.map((edge) => edge.toFixed(3)).join();
  return { id, name: town.name, label: town.label, bbox, clipped: !fitsACity(town.bbox) };
}

export function hasRoomFor(city: City, saved: City[]): boolean {
  return saved.length < MAX_CITIES || saved.some(({ id }) => id === city.id);
}

/** The name, or the whole label where another saved city has that name too. */
export function titleAmong(saved: City[], city: City): string {
  const hasNamesake = saved.some(({ id, name }) => id !== city.id && name === city.name);
  return hasNamesake ? city.label : city.name;
}
