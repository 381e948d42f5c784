import { createStore } from 'zustand/vanilla';
import type { Storage } from '../storage/storage.ts';
import type { Outage } from '../tables/outage.ts';
import type { TablesStore } from '../tables/state.ts';
import { readChosen } from './chosen.ts';
import type { City, Copy, OfflineCity, Progress } from './city.ts';
import { readCopies } from './copies.ts';

/** A download that is under way, or has failed. */
export interface Attempt {
  control: AbortController;
  /** The city was not in the list before. */
  isFirst: boolean;
  progress: Progress | null;
  failure: Outage | null;
}

export interface CitiesState {
  cities: OfflineCity[];
  /** Rises whenever the stored streets may have changed. */
  revision: number;
}

/** Derives each city's state from what is stored, so that a killed download leaves none behind. */
export async function openCityList(
  storage: Pick<Storage, 'user' | 'downloads' | 'store'>,
  tables: TablesStore,
) {
  const store = createStore<CitiesState>(() => ({ cities: [], revision: 0 }));
  const attempts = new Map<string, Attempt>();
  let chosen: City[] = [];
  let copies = new Map<string, Copy>();

  function describe(city: City): OfflineCity {
    const hasTables = tables.getState().asOf !== null;
    const copy = (hasTables && copies.get(city.id)) || null;
    const attempt = attempts.get(city.id);
    const failure = attempt?.failure ?? null;
    return attempt && !failure
      ? { ...city, state: 'downloading', copy, progress: attempt.progress, failure }
      : { ...city, state: copy ? 'ready' : 'failed', copy, progress: null, failure };
  }

  const publish = (revision = store.getState().revision) =>
    store.setState({ cities: chosen.map(describe), revision });
  const revise = () => publish(store.getState().revision + 1);

  async function reload(): Promise<void> {
    [chosen, copies] = await Promise.all([readChosen(storage.user), readCopies(storage.downloads)]);
    revise();
  }

  tables.subscribe((now, before) => {
    if (!now.asOf !== !before.asOf) publish();
  });
  storage.store.subscribe(() => {
    copies = new Map();
    revise();
  });
  await reload();
  return { store, attempts, publish, reload };
}
