import { open, type DB } from '@op-engineering/op-sqlite';
import pLimit from 'p-limit';
import type { Database } from '../../services.ts';
import { DATABASE_FOLDER } from './native-names.ts';

export function phoneDatabase(name: string): Database {
  // op-sqlite starts a batch a tick late, so a read would overtake the write that came before it.
  const inTurn = pLimit(1);
  let connection: DB | null = null;
  const file = () => (connection ??= open({ name, location: DATABASE_FOLDER }));

  return {
    query: (sql, params = []) =>
      inTurn(async () => (await file().execute(sql, [...params])).rows as never[]),

    // A batch is one native job from BEGIN to COMMIT, so no read can land inside it.
    transaction: (statements) =>
      inTurn(async () => {
        if (statements.length === 0) return;
        await file().executeBatch(statements.map(([sql, params = []]) => [sql, [...params]]));
      }),

    erase: () =>
      inTurn(() => {
        const damaged = file();
        connection = null;
        damaged.delete();
      }),
  };
}
