import type { Services, Stop } from '../services.ts';
import { createLanguage } from './language/language.ts';
import { createLocation } from './location/location.ts';
import { createNearest } from './nearest/nearest.ts';
import { createRoute } from './route/route.ts';
import { createServer } from './server/server.ts';
import { openSettings, settingsMigrations } from './settings/settings.ts';
import { createStore } from 'zustand/vanilla';
import { openStorage } from './storage/storage.ts';
import { tablesMigrations } from './tables/schema.ts';
import { openTables } from './tables/tables.ts';

export type Features = Awaited<ReturnType<typeof openFeatures>>;

/** Opens what is stored. Nothing is requested, watched or sent before `start`. */
export async function openFeatures(services: Services) {
  const storage = await openStorage(services, {
    user: { settings: settingsMigrations },
    downloads: { tables: tablesMigrations },
  });
  const settings = await openSettings(storage.user);
  const language = createLanguage(services, settings);
  const location = createLocation(services);
  const route = createRoute(services, settings);
  const tables = await openTables({
    ...services,
    storage,
    server: createServer(services),
    overlay: createStore(() => ({ overlay: new Map(), moved: new Map() })),
  });
  const nearest = createNearest({ ...services, tables, settings, location });

  function start(): Stop {
    const stops = [storage, language, location, tables, nearest].map((feature) => feature.start());
    return () => stops.forEach((stop) => stop());
  }

  return { services, storage, settings, language, location, route, tables, nearest, start };
}
