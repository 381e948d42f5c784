import type { Database, Statement } from '../../services.ts';

/** One feature's schema, oldest step first. A released step is never edited: add another. */
export type Migrations = readonly (readonly string[])[];

export class NewerDatabaseError extends Error {}

/** Brings each feature's tables up to date, all in one transaction. */
export async function migrate(
  database: Database,
  features: Record<string, Migrations>,
): Promise<void> {
  await database.query(
    'CREATE TABLE IF NOT EXISTS schema_versions (feature TEXT PRIMARY KEY, version INTEGER NOT NULL)',
  );
  const stored = await database.query<{ feature: string; version: number }>(
    'SELECT feature, version FROM schema_versions',
  );

  const due = Object.entries(features).flatMap(([feature, steps]): Statement[] => {
    const version = stored.find((row) => row.feature === feature)?.version ?? 0;
    if (version > steps.length) {
      throw new NewerDatabaseError(`A newer version of the app stored the ${feature}.`);
    }
    if (version === steps.length) return [];
    return [
      ...steps.slice(version).flatMap((step) => step.map((sql): Statement => [sql])),
      ['INSERT OR REPLACE INTO schema_versions VALUES (?, ?)', [feature, steps.length]],
    ];
  });
  if (due.length > 0) await database.transaction(due);
}
