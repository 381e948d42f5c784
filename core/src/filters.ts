import type { Table } from './table.ts';

export interface Filters {
  accessible: boolean;
  /** Widens `accessible`, and means nothing without it. */
  includingLimited: boolean;
  playCorner: boolean;
  highChair: boolean;
}

export const NO_FILTERS: Filters = {
  accessible: false,
  includingLimited: false,
  playCorner: false,
  highChair: false,
};

export type Amenities = Pick<Table, 'wheelchair' | 'playCorner' | 'highChair'>;

export function passes(
  { wheelchair, playCorner, highChair }: Amenities,
  filters: Filters,
): boolean {
  const accessible = wheelchair === 'yes' || (filters.includingLimited && wheelchair === 'limited');
  return (
    (accessible || !filters.accessible) &&
    (playCorner || !filters.playCorner) &&
    (highChair || !filters.highChair)
  );
}
