import type { Point } from '@changing-table/core/geo';
import { HOUR_MS, MINUTE_MS } from '@changing-table/core/hours/wall-clock';
import type { TableRef } from '@changing-table/core/osm';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Lifecycle, Stop } from '../../services.ts';
import type { LocationState } from '../location/location.ts';
import type { Wishes } from '../tables/closest.ts';
import type { NearestResult } from '../tables/reads.ts';
import type { TablesFeature } from '../tables/tables.ts';

export interface NearestState {
  result: { status: 'noOrigin' } | (NearestResult & { origin: Point });
  /** Tables at which the user had no luck, the latest last. */
  passedOver: TableRef[];
}

/** A door that was shut this morning deserves another try in the afternoon. */
const PASSED_OVER_FOR_MS = HOUR_MS;

type Readable<State> = Pick<StoreApi<State>, 'getState' | 'subscribe'>;

interface Dependencies {
  tables: Pick<TablesFeature, 'store' | 'nearest' | 'loadAround' | 'now'>;
  settings: { store: Readable<Wishes> };
  location: { store: Readable<Pick<LocationState, 'fix' | 'picked'>> };
  lifecycle: Lifecycle;
}

export type NearestFeature = ReturnType<typeof createNearest>;

/** Nearest for the user's position, or for the point that they picked, kept up to date. */
export function createNearest({ tables, settings, location, lifecycle }: Dependencies) {
  const store = createStore<NearestState>(() => ({
    result: { status: 'noOrigin' },
    passedOver: [],
  }));
  let passedOverAt = 0;
  const turns = { begun: 0, shown: 0 };

  async function refresh(): Promise<void> {
    const turn = ++turns.begun;
    const show = (result: NearestState['result']) => {
      if (turn < turns.shown) return;
      turns.shown = turn;
      store.setState({ result });
    };

    const { picked, fix } = location.store.getState();
    const origin = picked ?? fix;
    if (!origin) return show({ status: 'noOrigin' });
    const { result, passedOver } = store.getState();
    if (result.status === 'noOrigin') show({ status: 'loading', grey: null, origin });

    tables.loadAround(origin);
    const found = await tables
      .nearest(origin, { ...settings.store.getState(), passedOver })
      .catch((): NearestResult => ({ status: 'unavailable', grey: null }));
    show({ ...found, origin });
  }

  function start(): Stop {
    let timer: ReturnType<typeof setTimeout> | undefined;

    /** Places open and close on the minute. */
    function tick(): void {
      clearTimeout(timer);
      if (!lifecycle.isInFront()) return;
      timer = setTimeout(tick, MINUTE_MS - (tables.now() % MINUTE_MS));
      const forgiven = Math.abs(Date.now() - passedOverAt) > PASSED_OVER_FOR_MS;
      if (forgiven && store.getState().passedOver.length > 0) store.setState({ passedOver: [] });
      else void refresh();
    }

    function follow<State>(source: Readable<State>, ...keys: (keyof State)[]): Stop {
      return source.subscribe((now, before) => {
        if (keys.some((key) => now[key] !== before[key])) void refresh();
      });
    }

    const stops = [
      follow(store, 'passedOver'),
      follow(location.store, 'fix', 'picked'),
      follow(settings.store, 'view', 'filters', 'hasCentralKey'),
      follow(tables.store, 'revision', 'outage', 'clockErrorMs'),
      lifecycle.onChange(tick),
      () => clearTimeout(timer),
    ];
    tick();
    return () => stops.forEach((stop) => stop());
  }

  return {
    store,
    start,

    /** Nearest for any other point, by the active view and filters. */
    from: (point: Point) => tables.nearest(point, settings.store.getState()),

    passOver: (ref: TableRef) => {
      passedOverAt = Date.now();
      store.setState(({ passedOver }) => ({ passedOver: [...new Set([...passedOver, ref])] }));
    },

    undoPassOver: () =>
      store.setState(({ passedOver }) => ({ passedOver: passedOver.slice(0, -1) })),
  };
}
