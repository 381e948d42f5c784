import type { Box } from '@changing-table/core/geo';
import type { StoreApi } from 'zustand/vanilla';
import { areasCover } from './area.ts';
import type { Outage } from './outage.ts';

export interface TablesState {
  /** Rises whenever a read may give another result. */
  revision: number;
  /** The time up to which the stored world is complete. Null until it has arrived. */
  asOf: string | null;
  /** The areas that stand in until then, each with when it was fetched. */
  areas: ReadonlyMap<string, number>;
  /** Set from the first failure until a sync succeeds, however often the app tries in between. */
  outage: Outage | null;
  /** When the last try to sync ended, well or not. */
  checkedAt: number | null;
  /** How far the device's clock is ahead, or 0 where it is about right. */
  clockErrorMs: number;
}

export const NOTHING_STORED: TablesState = {
  revision: 0,
  asOf: null,
  areas: new Map(),
  outage: null,
  checkedAt: null,
  clockErrorMs: 0,
};

export type TablesStore = StoreApi<TablesState>;

export type Availability = 'ready' | 'loading' | 'unavailable';

/** Whether every table in the box is on the device. */
export function availabilityOf({ asOf, areas, outage }: TablesState, box: Box): Availability {
  if (asOf || areasCover(areas, box)) return 'ready';
  return outage ? 'unavailable' : 'loading';
}

/** Epoch milliseconds, right even where the device's clock is not. */
export function nowOf({ clockErrorMs }: TablesState): number {
  return Date.now() - clockErrorMs;
}
