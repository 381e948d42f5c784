import type { Point } from '@changing-table/core/geo';
import { createStore } from 'zustand/vanilla';
import type { Fix, Permission, Services, Stop } from '../../services.ts';

export interface LocationState {
  permission: Permission;
  fix: Fix | null;
  /** The device may be asked, but cannot tell where it is. */
  unavailable: boolean;
  /** A point that the user chose in place of their position. */
  picked: (Point & { label: string | null }) | null;
}

/** A device that lies still may report nothing more. Asking again tells that from a lost signal. */
const ASK_AGAIN_MS = 45_000;

export type LocationFeature = ReturnType<typeof createLocation>;

/** The user's position, watched while the app is in front and held only in memory. */
export function createLocation({ location, lifecycle }: Pick<Services, 'location' | 'lifecycle'>) {
  const store = createStore<LocationState>(() => ({
    permission: 'unasked',
    fix: null,
    unavailable: false,
    picked: null,
  }));
  let started = false;
  let stopWatching: Stop | null = null;

  function pause() {
    stopWatching?.();
    stopWatching = null;
  }

  function follow(permission: Permission) {
    pause();
    if (permission !== 'granted')
      return store.setState({ permission, fix: null, unavailable: false });
    store.setState({ permission });
    if (!started || !lifecycle.isInFront()) return;
    stopWatching = location.watch(
      (fix) => store.setState({ fix: noLaterThanNow(fix), unavailable: false }),
      (cause) => (cause === 'denied' ? follow(cause) : store.setState({ unavailable: true })),
    );
  }

  /** A question that failed or was waved away counts as a no, so that screens offer another way. */
  async function check(ask: () => Promise<Permission>) {
    follow((await ask().catch(() => null)) === 'granted' ? 'granted' : 'denied');
  }

  /** A yes "for this time only" lapses and is asked for again. A no is left in peace. */
  async function askUnlessRefused() {
    const permission = await location.permission();
    const mayAsk = permission === 'unasked' && store.getState().permission !== 'denied';
    return mayAsk ? location.request() : permission;
  }

  function recheck() {
    if (store.getState().permission !== 'unasked') void check(askUnlessRefused);
  }

  function start(): Stop {
    started = true;
    void check(askUnlessRefused);
    const stopListening = lifecycle.onChange((inFront) => (inFront ? recheck() : pause()));
    const timer = setInterval(() => {
      const silentFor = Date.now() - (store.getState().fix?.takenAt ?? 0);
      if (silentFor >= ASK_AGAIN_MS && lifecycle.isInFront()) recheck();
    }, ASK_AGAIN_MS);

    return () => {
      started = false;
      clearInterval(timer);
      stopListening();
      pause();
    };
  }

  return {
    store,
    start,
    pick: (picked: LocationState['picked']) => store.setState({ picked }),

    /** Goes back to the user's own position, asking for it if need be. Says whether it may. */
    async enable(): Promise<boolean> {
      if (!store.getState().fix) await check(location.request);
      const granted = store.getState().permission === 'granted';
      if (granted) store.setState({ picked: null });
      return granted;
    },
  };
}

/** A fix can bear the satellites' time, and would never age on a device whose clock is behind. */
function noLaterThanNow(fix: Fix): Fix {
  return { ...fix, takenAt: Math.min(fix.takenAt, Date.now()) };
}

/** There is no position yet, but one may come by itself. */
export function isLocating({ permission, fix, unavailable }: LocationState): boolean {
  return !fix && !unavailable && permission !== 'denied';
}
