import { expect, test } from 'vitest';
import { openSettings, settingsMigrations } from '../src/features/settings/settings.ts';
import { migrate } from '../src/features/storage/migrate.ts';
import { memoryDatabase } from './support/memory-database.ts';

test('settings survive a restart, and an unreadable one loses no other', async () => {
  const database = memoryDatabase();
  await migrate(database, { settings: settingsMigrations });
  await (await openSettings(database)).update({ view: 'mum', navApp: 'waze', hasCentralKey: true });
  await database.query(`UPDATE settings SET json = '[1]' WHERE name = 'navApp'`);

  const reopened = await openSettings(database);
  expect(reopened.store.getState()).toMatchObject({
    view: 'mum',
    navApp: null,
    hasCentralKey: true,
  });
});
