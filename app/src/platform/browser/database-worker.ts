import initSqlite, { type Database as Connection, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { Database, SqlValue } from '../../services.ts';

const FILE = '/main.sqlite';
/** The database, its journal and one to spare. */
const POOL_SIZE = 3;
const TURN_MS = 200;
const IDLE_MS = 1000;
const TRIES = 25;

let turn: Promise<SAHPoolUtil> | undefined;
let connection: Connection | undefined;
let outOfRoom = false;
let lastUsed = 0;

Object.assign(globalThis, {
  sqlite3ApiConfig: {
    // The other storage drivers would each start a worker, or warn that they cannot.
    disable: { vfs: { opfs: true, 'opfs-wl': true, kvvfs: true } },
    // The driver calls every refused write an I/O error, and only logs the reason.
    error(...logged: unknown[]) {
      outOfRoom ||= /quota|write\(\) failure/i.test(logged.join());
    },
  },
});
const sqlite = initSqlite();

const oneTurn = () => new Promise((resolve) => setTimeout(resolve, TURN_MS));

async function openPool(triesLeft = TRIES): Promise<SAHPoolUtil> {
  const options = {
    name: self.name,
    initialCapacity: POOL_SIZE,
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
    verbosity: 1,
  };
  try {
    const pool = await (await sqlite).installOpfsSAHPoolVfs(options);
    return await pool.unpauseVfs();
  } catch (error) {
    // A tab that closes during its turn gives up the lock a moment before the files.
    const stillHeld =
      error instanceof DOMException &&
      ['NoModificationAllowedError', 'InvalidStateError'].includes(error.name);
    if (!stillHeld || triesLeft === 0) throw error;
    await oneTurn();
    return openPool(triesLeft - 1);
  }
}

function connect(pool: SAHPoolUtil): Connection {
  connection = new pool.OpfsSAHPoolDb(FILE);
  // Each page is a call to the browser, and in a private window a slow one.
  return connection.exec('PRAGMA page_size = 65536');
}

function disconnect() {
  connection?.close();
  connection = undefined;
}

/** Closing the file empties SQLite's cache, but an idle tab may be frozen while it holds it. */
async function mayKeep(lock: string): Promise<boolean> {
  const { pending = [] } = await navigator.locks.query();
  return performance.now() - lastUsed < IDLE_MS && !pending.some(({ name }) => name === lock);
}

/** Only one tab at a time can have the file open. */
function takeTurn(): Promise<SAHPoolUtil> {
  const lock = `sqlite:${self.name}`;
  return (turn ??= new Promise((resolve, reject) => {
    navigator.locks
      .request(lock, async () => {
        let pool: SAHPoolUtil | undefined;
        try {
          pool = await openPool();
          // A first start that was cut short leaves a pool too small for a journal.
          await pool.reserveMinimumCapacity(POOL_SIZE);
          resolve(pool);
          do await oneTurn();
          while (await mayKeep(lock));
        } finally {
          turn = undefined;
          disconnect();
          pool?.pauseVfs();
        }
      })
      .catch(reject);
  }));
}

/** The work is synchronous, so a turn never ends in the middle of it. */
async function connected<Result>(work: (file: Connection) => Result): Promise<Result> {
  const pool = await takeTurn();
  outOfRoom = false;
  try {
    return work(connection ?? connect(pool));
  } catch (cause) {
    throw outOfRoom ? new Error('SQLITE_FULL: database or disk is full', { cause }) : cause;
  } finally {
    lastUsed = performance.now();
  }
}

function run(file: Connection, sql: string, params: readonly SqlValue[] = []) {
  return file.selectObjects(sql, params.length > 0 ? [...params] : undefined);
}

// Opens the file while the app is still starting. A failure shows at the first query.
takeTurn().catch(() => {});

expose({
  query: (sql, params) => connected((file) => run(file, sql, params) as never[]),
  transaction: (statements) =>
    connected((file) =>
      file.transaction(() => statements.forEach(([sql, params]) => run(file, sql, params))),
    ),
  async erase() {
    const pool = await takeTurn();
    disconnect();
    for (const name of pool.getFileNames()) pool.unlink(name);
  },
} satisfies Database);
