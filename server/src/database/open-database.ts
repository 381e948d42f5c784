import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import type { Log } from '../log.ts';
import { reasonOf } from '../reason.ts';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url).href);

/** A pool on a database that has every migration. End it with `pool.end()`. */
export async function openDatabase(url: string, log: Log): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'changing-table-map',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // An unheard error event ends the process. The pool hears those of idle connections only; a
  // borrowed one also fails its next query, which is where the borrower learns of it.
  pool.on('error', (error) => log.warn({ reason: reasonOf(error) }, 'Lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));

  try {
    await migrate(pool, log);
    return pool;
  } catch (error) {
    await pool.end();
    throw new Error(`Cannot use the database at DATABASE_URL: ${reasonOf(error)}`, {
      cause: error,
    });
  }
}

async function migrate(pool: pg.Pool, log: Log): Promise<void> {
  const client = await pool.connect();
  try {
    const applied = await runner({
      dbClient: client,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => log.debug(message),
    });
    for (const { name } of applied) log.info({ migration: name }, 'Migrated the database');
  } finally {
    client.release();
  }
}
