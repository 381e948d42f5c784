import { randomBytes } from 'node:crypto';
import { openPlaces, placesMigrations } from '../../src/features/places/places.ts';
import { migrate } from '../../src/features/storage/migrate.ts';
import { tableDevice } from './open-finding.ts';

export async function openSaving(device = tableDevice()) {
  const database = device.databases.user;
  await migrate(database, { places: placesMigrations });
  const places = await openPlaces({ database, randomBytes, otherTabs: device.newTab() });
  const all = () => places.store.getState().places;
  return { ...places, all, labels: () => all().map(({ label }) => label) };
}
