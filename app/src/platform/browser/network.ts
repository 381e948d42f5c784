import type { Network } from '../../services.ts';
import { listen } from './listen.ts';

/** Only some browsers have it, and only on phones do they give its type. */
type WithConnection = Navigator & { connection?: { type?: string; saveData?: boolean } };

export const network: Network = {
  fetch: (url, init) => fetch(url, { ...init, credentials: 'omit', referrerPolicy: 'no-referrer' }),

  async isUnmetered() {
    const { connection, onLine }: WithConnection = navigator;
    if (!onLine || connection?.saveData) return false;
    if (connection?.type) return ['wifi', 'ethernet'].includes(connection.type);
    // A phone that will not say may be roaming; a computer is taken to be on Wi-Fi.
    return matchMedia('(pointer: fine)').matches;
  },

  onReconnect: (listener) => listen(window, 'online', () => listener()),
};
