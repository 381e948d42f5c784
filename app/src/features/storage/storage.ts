import { createStore } from 'zustand/vanilla';
import type { Database, Services, Stop } from '../../services.ts';
import { isDamage } from './failures.ts';
import { migrate, NewerDatabaseError, type Migrations } from './migrate.ts';

const TOPIC = 'storage';

export type Storage = Awaited<ReturnType<typeof openStorage>>;

/**
 * Migrates both databases. Whenever the downloads prove damaged they start again empty, and
 * `rebuilds` rises. What the user made is never erased.
 */
export async function openStorage(
  { databases, exclusively, otherTabs }: Pick<Services, 'databases' | 'exclusively' | 'otherTabs'>,
  migrations: Record<keyof Services['databases'], Record<string, Migrations>>,
) {
  const { user, downloads: file } = databases;
  const store = createStore(() => ({ rebuilds: 0 }));
  const countRebuild = () => store.setState(({ rebuilds }) => ({ rebuilds: rebuilds + 1 }));

  async function rebuild(): Promise<void> {
    await file.erase();
    await migrate(file, migrations.downloads);
    countRebuild();
    otherTabs.tell(TOPIC);
  }

  function rebuildingIfNeeded<Result>(work: () => Promise<Result>): Promise<Result> {
    return exclusively(TOPIC, () => ifUnusable(work, () => rebuild().then(work)));
  }

  /** Tries again under the lock first, since another caller or tab may have rebuilt it by then. */
  function mending<Result>(work: () => Promise<Result>): Promise<Result> {
    return ifUnusable(work, () => rebuildingIfNeeded(work));
  }

  await exclusively(TOPIC, () => migrate(user, migrations.user));
  await rebuildingIfNeeded(() => migrate(file, migrations.downloads));

  const downloads: Database = {
    query: (sql, params) => mending(() => file.query(sql, params)),
    transaction: (statements) => mending(() => file.transaction(statements)),
    erase: () => exclusively(TOPIC, rebuild),
  };
  return { user, downloads, store, start: (): Stop => otherTabs.listen(TOPIC, countRebuild) };
}

function ifUnusable<Result>(work: () => Promise<Result>, recover: () => Promise<Result>) {
  return work().catch((error: unknown) => {
    if (isDamage(error) || error instanceof NewerDatabaseError) return recover();
    throw error;
  });
}
