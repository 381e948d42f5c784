import { NO_FILTERS } from '@changing-table/core/filters';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Database } from '../../services.ts';
import type { Migrations } from '../storage/migrate.ts';

export const settingsMigrations: Migrations = [
  ['CREATE TABLE settings (name TEXT PRIMARY KEY, json TEXT NOT NULL)'],
];

const flag = z.boolean().catch(false);

/** A setting that is missing or unreadable takes its default, and leaves the others alone. */
const settingsSchema = z.object({
  view: z.enum(['dad', 'mum']).catch('dad'),
  filters: z
    .object({ accessible: flag, includingLimited: flag, playCorner: flag, highChair: flag })
    .catch(NO_FILTERS),
  hasCentralKey: flag,
  navApp: z.string().nullable().catch(null),
  lastViewport: z
    .object({ lat: z.number(), lon: z.number(), zoom: z.number(), movedAt: z.number() })
    .nullable()
    .catch(null),
  /** Null follows the device. */
  language: z.string().nullable().catch(null),
  deviceUnits: flag,
  backgroundRefresh: flag,
});
export type Settings = z.infer<typeof settingsSchema>;

export type SettingsFeature = Awaited<ReturnType<typeof openSettings>>;

export async function openSettings(database: Database) {
  const rows = await database.query<{ name: string; json: string }>('SELECT * FROM settings');
  const stored = Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
  const store = createStore<Settings>(() => settingsSchema.parse(stored));

  /** Takes effect at once, and rejects if it could not also be stored. */
  function update(changes: Partial<Settings>): Promise<void> {
    store.setState(changes);
    return database.transaction(
      Object.entries(changes).map(([name, value]) => [
        'INSERT OR REPLACE INTO settings VALUES (?, ?)',
        [name, JSON.stringify(value)],
      ]),
    );
  }

  return { store, update };
}
