import { wrap } from 'comlink';
import type { Database } from '../../services.ts';

/** Each file has a worker of its own, so that storing the world never holds up an answer. */
export function openDatabase(name: string): Database {
  const worker = new Worker('/workers/database-worker.js', { type: 'module', name });
  const remote = wrap<Database>(worker);

  // A worker that fails to load answers nothing, so its callers would wait for ever.
  let failure: Error | undefined;
  const waiting = new Set<(error: Error) => void>();
  worker.addEventListener('error', ({ message }) => {
    failure = new Error(message || 'SQLite could not be loaded.');
    for (const reject of waiting) reject(failure);
  });
  const unlessBroken = <Result>(reply: Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      if (failure) return reject(failure);
      waiting.add(reject);
      void reply.then(resolve, reject).finally(() => waiting.delete(reject));
    });

  return {
    query: (sql, params) => unlessBroken(remote.query(sql, params) as Promise<never[]>),
    transaction: (statements) => unlessBroken(remote.transaction(statements)),
    erase: () => unlessBroken(remote.erase()),
  };
}
