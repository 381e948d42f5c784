import { device } from '../device.ts';

/** op-sqlite's C++ half over real SQLite, with its habits as read in OPBridge.cpp and OPUtils.cpp. */
export const sqliteProxy = {
  open({ name }) {
    function file() {
      if (!device.databases.has(name)) device.databases.set(name, new outside.sqlite.oo1.DB());
      return device.databases.get(name);
    }
    return {
      execute: async (sql, params) => ({ rows: run(file(), sql, params) }),
      async executeBatch(commands) {
        if (commands.length === 0) throw new Error('No SQL commands provided');
        file().transaction(() => commands.forEach(([sql, params]) => run(file(), sql, params)));
      },
      flushPendingReactiveQueries: async () => {},
      delete: () => device.databases.delete(name),
    };
  },
};

function run(file, sql, params = []) {
  const statement = file.prepare(sql);
  try {
    params.forEach((value, index) => {
      // Whatever does not fit 32 bits is bound as a real number, OpenStreetMap's ids too.
      const isReal = typeof value === 'number' && value !== (value | 0);
      if (isReal) outside.sqlite.capi.sqlite3_bind_double(statement.pointer, index + 1, value);
      else statement.bind(index + 1, value);
    });
    const rows = [];
    while (statement.step()) rows.push({ ...statement.get({}) });
    return rows;
  } finally {
    statement.finalize();
  }
}
