import type { Point } from '@changing-table/core/geo';
import { createStore } from 'zustand/vanilla';
import type { Locator, Secrets } from '../../app/src/services.ts';

export type PretendLocation = ReturnType<typeof createPretendLocation>;

const NAME = 'pretend-location';
/** A real receiver repeats itself too, and the app distrusts an old fix. */
const REPEAT_MS = 10_000;

/** A location that the developer moves or denies. It is kept, since signing in reloads the page. */
export function createPretendLocation(home: Point, kept: Secrets) {
  const store = createStore<{ movedTo: Point | null; denied: boolean }>(() => ({
    movedTo: null,
    denied: false,
  }));
  const restored = kept.get(NAME).then((saved) => {
    if (saved) store.setState(JSON.parse(saved));
    store.subscribe((state) => void kept.set(NAME, JSON.stringify(state)));
  });

  const locator: Locator = {
    permission: () => restored.then(() => (store.getState().denied ? 'denied' : 'granted')),
    async request() {
      store.setState({ denied: false });
      return 'granted';
    },
    watch(onFix, onFailure) {
      function report() {
        const { movedTo, denied } = store.getState();
        if (denied) onFailure('denied');
        else onFix({ ...(movedTo ?? home), accuracyM: 15, takenAt: Date.now() });
      }
      void restored.then(report);
      const timer = setInterval(report, REPEAT_MS);
      const unsubscribe = store.subscribe(report);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    watchHeading: () => () => {},
  };

  return { store, locator };
}
