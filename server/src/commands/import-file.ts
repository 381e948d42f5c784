import type { Pool } from 'pg';
import { openDatabase } from '../database/open-database.ts';
import { createLog } from '../log.ts';
import { runCommand, typedPath } from './run-command.ts';

/** Runs a command that takes one file, and prints the line that it resolves to. */
export function importFile(usage: string, work: (pool: Pool, path: string) => Promise<string>) {
  return runCommand(async ({ databaseUrl, logLevel }) => {
    const [file, ...others] = process.argv.slice(2);
    if (!file || others.length > 0) throw new Error(`Name one file: ${usage}`);
    const pool = await openDatabase(databaseUrl, createLog(logLevel));
    try {
      console.log(await work(pool, typedPath(file)));
    } finally {
      await pool.end();
    }
  });
}
