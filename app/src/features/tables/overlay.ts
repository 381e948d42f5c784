import type { TableRef } from '@changing-table/core/osm';
import type { Table } from '@changing-table/core/table';

/** A table with the user's answers laid over it. It is pending while one of them is unsent. */
export type ShownTable = Table & { pending: boolean };

/**
 * For each object that the user has answered, what to show in place of the stored record, given
 * the time up to which the mirror is known to be complete. Null is a table that is not there.
 */
export type Overlay = ReadonlyMap<
  TableRef,
  (stored: Table | null, asOf: string | null) => ShownTable | null
>;

export interface OverlayState {
  overlay: Overlay;
  /** The real ref of each point that was added under a provisional one. */
  moved: ReadonlyMap<TableRef, TableRef>;
}
