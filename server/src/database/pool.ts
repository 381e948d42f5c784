import pg from 'pg';
import type { Log } from '../log.ts';
import { reasonOf } from '../reason.ts';

export function createPool(url: string, log: Log, options: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'changing-table-map',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...options,
  });
  // An unheard error event ends the process. The pool hears those of idle connections only; a
  // borrowed one also fails its next query, which is where the borrower learns of it.
  pool.on('error', (error) => log.warn({ reason: reasonOf(error) }, 'Lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}
