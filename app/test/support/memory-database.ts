import initSqlite from '@sqlite.org/sqlite-wasm';
import type { Database, SqlValue } from '../../src/services.ts';

const sqlite = await initSqlite();

/** Real SQLite, the browser's own build, held in memory. */
export function memoryDatabase(): Database {
  let file = new sqlite.oo1.DB();
  const run = (sql: string, params: readonly SqlValue[] = []) =>
    file.selectObjects(sql, params.length > 0 ? [...params] : undefined);

  return {
    query: async (sql, params) => run(sql, params).map((row) => ({ ...row }) as never),
    async transaction(statements) {
      file.transaction(() => statements.forEach(([sql, params]) => run(sql, params)));
    },
    async erase() {
      file.close();
      file = new sqlite.oo1.DB();
    },
  };
}
