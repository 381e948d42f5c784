import { NO_FILTERS, type Filters } from '@changing-table/core/filters';
import { boxAround, WORLD, type Box, type Point } from '@changing-table/core/geo';
import { findNearest, NEAREST_RADIUS_M, type Nearest } from '@changing-table/core/nearest';
import { parseRef, type TableRef } from '@changing-table/core/osm';
import type { Database } from '../../services.ts';
import { areaOf } from './area.ts';
import { closestOf, closestTo, type Wishes } from './closest.ts';
import type { OverlayState, ShownTable } from './overlay.ts';
import { pinsOf } from './pins.ts';
import { idOf } from './rows.ts';
import { openShown, type Shown } from './shown.ts';
import { availabilityOf, nowOf, type TablesState, type TablesStore } from './state.ts';

export type Lookup =
  { status: 'found'; table: ShownTable } | { status: 'missing' | 'loading' | 'unavailable' };

export type NearestResult =
  /** Unless it is `complete`, a closer table may lie in an area that has not arrived. */
  | ({ status: 'ready'; complete: boolean; computedAt: number } & Nearest<ShownTable>)
  | ({ status: 'loading' | 'unavailable' } & Pick<Nearest<ShownTable>, 'grey'>);

/** What screens and other features may ask. None of it makes a request. */
export function createReads(database: Database, store: TablesStore, answers: () => OverlayState) {
  let latest: { revision: number; shown: Shown } | undefined;

  /** Reads again if the tables changed meanwhile, so that a result never mixes two states. */
  async function read<Result>(work: (shown: Shown, state: TablesState) => Promise<Result>) {
    for (;;) {
      const state = store.getState();
      const { revision, asOf } = state;
      if (latest?.revision !== revision) {
        latest = { revision, shown: await openShown(database, answers().overlay, asOf) };
      }
      const result = await work(latest.shown, state);
      if (store.getState().revision === revision) return result;
    }
  }

  const table = (ref: TableRef) =>
    read(async (shown, state): Promise<Lookup> => {
      const key = parseRef(answers().moved.get(ref) ?? ref);
      if (!key) return { status: 'missing' };
      const [found] = (await shown.byIds([idOf(key)])).values();
      if (found) return { status: 'found', table: found };
      const availability = availabilityOf(state, WORLD);
      return { status: availability === 'ready' ? 'missing' : availability };
    });

  const nearest = (origin: Point, wishes: Wishes) =>
    read(async (shown, state): Promise<NearestResult> => {
      const now = nowOf(state);
      const found = await findNearest(closestTo(origin, shown, wishes), { ...wishes, now });
      const status = availabilityOf(state, boxAround(origin, NEAREST_RADIUS_M));
      const isBestForNow = status === 'unavailable' || state.areas.has(areaOf(origin));
      return status === 'ready' || (found.lead && isBestForNow)
        ? { status: 'ready', complete: status === 'ready', computedAt: now, ...found }
        : { status, grey: isBestForNow ? found.grey : null };
    });

  const nearestGrey = (box: Box, from: Point) =>
    read(async (shown) => {
      const grey = await shown.positionsIn(box, { rooms: ['unknown'], filters: NO_FILTERS });
      return closestOf(grey, from, shown);
    });

  const coverage = (box: Box) =>
    read(async (shown) => {
      const all = await shown.positionsIn(box);
      return { total: all.length, known: all.filter(({ room }) => room !== 'unknown').length };
    });

  const inBox = (box: Box) =>
    read(async (shown) => {
      const ids = (await shown.positionsIn(box)).map(({ id }) => id);
      return [...(await shown.byIds(ids)).values()];
    });

  const pins = (viewport: { box: Box; zoom: number }, filters: Filters) =>
    read((shown) => pinsOf(shown, viewport, filters));

  /** Tables whose name or street holds the text, whatever its case, accents and spaces. */
  const findByName = (text: string, limit: number) => read((shown) => shown.byName(text, limit));

  return { table, nearest, nearestGrey, coverage, inBox, pins, findByName };
}
