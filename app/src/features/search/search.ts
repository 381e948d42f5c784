import type { SearchResult } from '@changing-table/core/search/result';
import { lengthOf, MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@changing-table/core/search/text';
import { createStore } from 'zustand/vanilla';
import type { Network, Stop } from '../../services.ts';
import { ServerError, type ServerFailure } from '../server/server-error.ts';
import type { Geocoder } from './geocoder.ts';

const DEBOUNCE_MS = 300;

export type Outcome =
  | { status: 'tooShort' | 'tooLong' }
  /** With a failure, the results are only what the device holds. */
  | { status: 'searched'; query: string; results: SearchResult[]; failure: ServerFailure | null };

export interface SearchState {
  text: string;
  /** While `searching`, this still belongs to an earlier text. */
  outcome: Outcome;
  searching: boolean;
}

interface Dependencies {
  geocoder: Geocoder;
  fallback: Geocoder;
  network: Pick<Network, 'onReconnect'>;
}

/** The text and its results, held only in memory. */
export function createSearch({ geocoder, fallback, network }: Dependencies) {
  const store = createStore<SearchState>(() => ({
    text: '',
    outcome: { status: 'tooShort' },
    searching: false,
  }));
  let cancel: Stop = () => {};

  async function outcomeOf(query: string, signal: AbortSignal): Promise<Outcome> {
    try {
      const results = await geocoder.search(query, signal);
      return { status: 'searched', query, results, failure: null };
    } catch (error) {
      const results = signal.aborted ? [] : await fallback.search(query).catch(() => []);
      const failure = error instanceof ServerError ? error.failure : 'unreachable';
      return { status: 'searched', query, results, failure };
    }
  }

  function searchAfter(delayMs: number): void {
    cancel();
    const query = store.getState().text.trim();
    const length = lengthOf(query);
    if (length < MIN_QUERY_LENGTH || length > MAX_QUERY_LENGTH) {
      const status = length < MIN_QUERY_LENGTH ? 'tooShort' : 'tooLong';
      return store.setState({ outcome: { status }, searching: false });
    }

    const request = new AbortController();
    const timer = setTimeout(async () => {
      const outcome = await outcomeOf(query, request.signal);
      if (!request.signal.aborted) store.setState({ outcome, searching: false });
    }, delayMs);
    cancel = () => {
      clearTimeout(timer);
      request.abort();
    };
    store.setState({ searching: true });
  }

  return {
    store,
    searchNow: () => searchAfter(0),

    type: (text: string) => {
      const before = store.getState().text;
      store.setState({ text });
      if (text.trim() !== before.trim()) searchAfter(DEBOUNCE_MS);
    },

    start: (): Stop => {
      const stopListening = network.onReconnect(() => {
        const { outcome } = store.getState();
        if (outcome.status === 'searched' && outcome.failure) searchAfter(0);
      });
      return () => {
        stopListening();
        cancel();
      };
    },
  };
}
