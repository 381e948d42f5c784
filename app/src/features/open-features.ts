import type { Services, Stop } from '../services.ts';
import { openAccount } from './account/account.ts';
import { openAnswers } from './answers/answers.ts';
import { answersMigrations } from './answers/ledger.ts';
import { openCities } from './cities/cities.ts';
import { citiesMigrations, streetsMigrations } from './cities/schema.ts';
import { createGlance } from './glance/glance.ts';
import { createLanguage } from './language/language.ts';
import { createLocation } from './location/location.ts';
import { createNearest } from './nearest/nearest.ts';
import { openPlaces, placesMigrations } from './places/places.ts';
import { createRoute } from './route/route.ts';
import { createLocalGeocoder } from './search/local-geocoder.ts';
import { createSearch } from './search/search.ts';
import { createServerGeocoder } from './search/server-geocoder.ts';
import { createServer } from './server/server.ts';
import { openSettings, settingsMigrations } from './settings/settings.ts';
import { openStorage } from './storage/storage.ts';
import { tablesMigrations } from './tables/schema.ts';
import { openTables } from './tables/tables.ts';

export type Features = Awaited<ReturnType<typeof openFeatures>>;

/** Opens what is stored. Nothing is requested, watched or sent before `start`. */
export async function openFeatures(services: Services) {
  const storage = await openStorage(services, {
    user: {
      settings: settingsMigrations,
      answers: answersMigrations,
      places: placesMigrations,
      cities: citiesMigrations,
    },
    downloads: { tables: tablesMigrations, streets: streetsMigrations },
  });
  const settings = await openSettings(storage.user);
  const language = createLanguage(services, settings);
  const location = createLocation(services);
  const route = createRoute(services, settings);
  const account = openAccount(services);
  const answers = await openAnswers(services, storage.user, account);
  const tables = await openTables({
    ...services,
    storage,
    server: createServer(services),
    overlay: answers.store,
  });
  const nearest = createNearest({ ...services, tables, settings, location });
  const cities = await openCities({ ...services, storage, tables, server: createServer(services) });
  const places = await openPlaces({ ...services, database: storage.user });
  const search = createSearch({
    ...services,
    geocoder: createServerGeocoder(createServer(services)),
    fallback: createLocalGeocoder({ tables, places, cities, location }),
  });
  const glance =
    services.glance &&
    createGlance(services.glance, { ...services, settings, language, location, tables, nearest });

  const running = {
    storage,
    language,
    location,
    account,
    answers,
    tables,
    nearest,
    cities,
    places,
    search,
    glance,
  };

  function start(): Stop {
    const stops = Object.values(running).map((feature) => feature?.start());
    return () => stops.forEach((stop) => stop?.());
  }

  return { ...running, services, settings, route, start };
}
