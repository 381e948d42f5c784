import initSqlite, { type Database as Connection } from '@sqlite.org/sqlite-wasm';
import type { Database, SqlValue } from '../../src/services.ts';

// It would log each statement that a test makes fail.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: () => {} } });
const sqlite = initSqlite();

const connect = async () => new (await sqlite).oo1.DB();
const run = (file: Connection, sql: string, params: readonly SqlValue[] = []) =>
  file.selectObjects(sql, params.length > 0 ? [...params] : undefined);

/** Real SQLite, the browser's own build, held in memory. */
export function memoryDatabase(): Database {
  let connection = connect();
  return {
    query: async (sql, params) =>
      run(await connection, sql, params).map((row) => ({ ...row }) as never),
    async transaction(statements) {
      const file = await connection;
      file.transaction(() => statements.forEach(([sql, params]) => run(file, sql, params)));
    },
    async erase() {
      connection = connection.then((file) => file.close()).then(connect);
      await connection;
    },
  };
}
