import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';
import type { Log } from '../log.ts';
import { reasonOf } from '../reason.ts';
import { createPool } from './pool.ts';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url).href);

/** A pool on a database that has every migration. End it with `pool.end()`. */
export async function openDatabase(url: string, log: Log): Promise<Pool> {
  const pool = createPool(url, log);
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

async function migrate(pool: Pool, log: Log): Promise<void> {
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
