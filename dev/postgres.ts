import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { reasonOf } from '@changing-table/server/reason';
import pg from 'pg';

export interface OwnDatabase {
  url: string;
  drop: () => Promise<void>;
  run: (sql: string) => Promise<void>;
  /** Outages of this database alone. */
  cutConnections: () => Promise<void>;
  refuseConnections: (refuse: boolean) => Promise<void>;
}

/** An empty database with a name of its own, for one test or benchmark. */
export function createThrowawayDatabase(): Promise<OwnDatabase> {
  return recreateDatabase(`changing_table_test_${randomBytes(6).toString('hex')}`);
}

/** An empty database on the server of DATABASE_URL, or else on the local one. */
export async function recreateDatabase(name: string): Promise<OwnDatabase> {
  const server = await findServer();
  const quoted = pg.escapeIdentifier(name);
  const drop = () => run(server, `DROP DATABASE IF EXISTS ${quoted} WITH (FORCE)`);
  await drop();
  await run(server, `CREATE DATABASE ${quoted} TEMPLATE template0 ENCODING 'UTF8'`);

  const url = new URL(server);
  url.pathname = name;
  const sessions = `pg_stat_activity WHERE datname = ${pg.escapeLiteral(name)} AND usename = user`;
  return {
    url: url.href,
    drop,
    run: (sql) => run(url.href, sql),
    cutConnections: () => run(server, `SELECT pg_terminate_backend(pid) FROM ${sessions}`),
    refuseConnections: (refuse) =>
      run(server, `ALTER DATABASE ${quoted} ALLOW_CONNECTIONS ${!refuse}`),
  };
}

/** The ways in which Homebrew, Linux packages and Docker let a developer in. */
function localServers(): string[] {
  const { PGHOST = '127.0.0.1', PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  const at = (user: string, host: string) =>
    `postgres://${user}@${encodeURIComponent(host)}:${PGPORT}/postgres`;
  const me = encodeURIComponent(PGUSER);
  return [at(me, PGHOST), at(me, '/var/run/postgresql'), at('postgres', PGHOST)];
}

async function findServer(): Promise<string> {
  const failures = [];
  for (const server of process.env.DATABASE_URL ? [process.env.DATABASE_URL] : localServers()) {
    try {
      await run(server, 'SELECT 1');
      return server;
    } catch (error) {
      failures.push(error);
    }
  }
  throw new Error(
    `Cannot reach PostgreSQL (${reasonOf(failures[0])}): start PostgreSQL 15 or newer, or set ` +
      'DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/postgres for a user who may create databases.',
  );
}

async function run(server: string, sql: string): Promise<void> {
  const client = new pg.Client({ connectionString: server, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}
