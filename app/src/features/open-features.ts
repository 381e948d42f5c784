import type { Services, Stop } from '../services.ts';
import { createLanguage } from './language/language.ts';
import { createLocation } from './location/location.ts';
import { createRoute } from './route/route.ts';
import { openSettings, settingsMigrations } from './settings/settings.ts';
import { migrate } from './storage/migrate.ts';

export type Features = Awaited<ReturnType<typeof openFeatures>>;

/** Opens what is stored. Nothing is requested, watched or sent before `start`. */
export async function openFeatures(services: Services) {
  await migrate(services.databases.user, { settings: settingsMigrations });
  const settings = await openSettings(services.databases.user);
  const language = createLanguage(services, settings);
  const location = createLocation(services);
  const route = createRoute(services, settings);

  function start(): Stop {
    const stops = [language, location].map((feature) => feature.start());
    return () => stops.forEach((stop) => stop());
  }

  return { services, settings, language, location, route, start };
}
