import { refOf, type OsmKey, type TableRef } from '@changing-table/core/osm';
import { DAY_MS } from '@changing-table/core/wire/format';

export const DAYS_KEPT = 30;

/** When each object last changed, for the last `DAYS_KEPT` whole UTC days. */
export function createChangeLog() {
  const changes = new Map<TableRef, { key: OsmKey; time: number }>();
  let keptSince = -Infinity;

  return {
    /** Days are counted back from the as-of time, which lies in the past while the feed stalls. */
    advanceTo(asOf: Date): void {
      const start = (Math.floor(asOf.getTime() / DAY_MS) - DAYS_KEPT) * DAY_MS;
      if (start <= keptSince) return;
      keptSince = start;
      for (const [ref, { time }] of changes) if (time < keptSince) changes.delete(ref);
    },

    note({ osmType, osmId }: OsmKey, storedAt: Date): void {
      const change = { key: { osmType, osmId }, time: storedAt.getTime() };
      if (change.time >= keptSince) changes.set(refOf(change.key), change);
    },

    /** Null if that day is no longer kept. */
    since(day: string): OsmKey[] | null {
      const start = Date.parse(day);
      if (start < keptSince) return null;
      return [...changes.values()].filter(({ time }) => time >= start).map(({ key }) => key);
    },
  };
}
