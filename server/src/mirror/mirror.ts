import type { Pool } from 'pg';
import type { Log } from '../log.ts';
import type { Settings } from '../settings.ts';

/** What each of the mirror's jobs is handed. */
export interface Mirror {
  pool: Pool;
  log: Log;
  settings: Pick<
    Settings,
    'overpassUrls' | 'replicationUrl' | 'osmApiUrl' | 'pollSeconds' | 'contact'
  >;
  signal?: AbortSignal;
}
