import type { Colour } from './colour.ts';
import { openingOf, type Opening } from './hours/opening.ts';
import type { Table } from './table.ts';

export const NEAREST_RADIUS_M = 50_000;
const LISTED = 10;

export interface Nearby<T extends Table = Table> {
  table: T;
  distanceM: number;
}

export interface Found<T extends Table = Table> extends Nearby<T> {
  opening: Opening;
  /** For this user, who may hold the key. */
  locked: boolean;
}

export interface Nearest<T extends Table = Table> {
  /** The closest green table that is not known to be closed or locked, or else the closest green. */
  lead: Found<T> | null;
  /** The nine closest of the other green tables. */
  next: Found<T>[];
  /** A grey table that is closer than the lead, chosen in the same way. */
  grey: Found<T> | null;
}

/** Gives at most `count` tables of a colour, the closest first. */
export type Closest<T extends Table> = (
  colour: Colour,
  count: number,
  withinM: number,
) => Promise<Nearby<T>[]>;

interface Visit {
  /** Epoch milliseconds. */
  now: number;
  hasCentralKey: boolean;
}

export function isLocked({ lock }: Pick<Table, 'lock'>, hasCentralKey: boolean): boolean {
  return lock !== null && !(lock === 'centralKey' && hasCentralKey);
}

export async function findNearest<T extends Table>(
  closest: Closest<T>,
  { now, hasCentralKey }: Visit,
): Promise<Nearest<T>> {
  /** The closest `least` tables, and as many more as it takes to reach a usable one. */
  async function upToUsable(colour: Colour, least: number, withinM: number) {
    for (let count = LISTED; ; count *= 4) {
      const found: Found<T>[] = [];
      let usable: Found<T> | undefined;
      for (const { table, distanceM } of await closest(colour, count, withinM)) {
        const opening = await openingOf(table, now);
        const one = { table, distanceM, opening, locked: isLocked(table, hasCentralKey) };
        found.push(one);
        if (!one.locked && opening.state !== 'closed') usable ??= one;
        if (usable && found.length >= least) break;
      }
      if (usable || found.length < count) return { found, best: usable ?? found[0] ?? null };
    }
  }

  const { found, best: lead } = await upToUsable('green', LISTED, NEAREST_RADIUS_M);
  // Distances are shown in whole metres, so less than one does not count as closer.
  const { best: grey } = await upToUsable('grey', 1, lead ? lead.distanceM - 1 : NEAREST_RADIUS_M);
  return { lead, next: found.filter((one) => one !== lead).slice(0, LISTED - 1), grey };
}
