import type { Point } from '@changing-table/core/geo';

/** A row of `places`. */
export interface Place extends Point {
  id: number;
  kind: 'town' | 'district' | 'region';
  name: string;
  radius: number;
  county: string | null;
  region: string | null;
  region_code: string | null;
  country: string;
}

/** A row of `place_names`. */
export interface PlaceName {
  key: string;
  /** The names with this key that are fit to show. */
  spellings: string[];
  /** The logarithm of the population, less for a name that is seldom meant. */
  weight: number;
}

export interface NewPlace extends Omit<Place, 'id'> {
  names: PlaceName[];
}

/** Keeps a town's box within the 50 km that an offline city may span. */
export const LARGEST_TOWN_RADIUS_M = 24_500;
const SMALLEST_TOWN_RADIUS_M = 2000;

/** GeoNames has no outlines, so this assumes some 2,600 people to a square kilometre. */
export function townRadiusOf(population: number): number {
  const radius = Math.round(11 * Math.sqrt(population));
  return Math.min(LARGEST_TOWN_RADIUS_M, Math.max(SMALLEST_TOWN_RADIUS_M, radius));
}
