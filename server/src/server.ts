import { basemapRoutes } from './basemap/routes.ts';
import { openDatabase } from './database/open-database.ts';
import { closeApi, createApi } from './http/create-api.ts';
import { webApp } from './http/web-app.ts';
import { createLog } from './log.ts';
import { startMirror } from './mirror/start-mirror.ts';
import { searchRoutes } from './search/routes.ts';
import type { Settings } from './settings.ts';
import { healthRoute } from './tables/health.ts';
import { startLiveCatalogue } from './tables/live-catalogue.ts';
import { tableRoutes } from './tables/routes.ts';

export interface Server {
  url: string;
  stop: () => Promise<void>;
}

/** Resolves once it listens. `/health` says when it has tables. */
export async function startServer(
  settings: Settings,
  log = createLog(settings.logLevel),
): Promise<Server> {
  const api = await createApi(settings, log);
  const pool = await openDatabase(settings.databaseUrl, log);
  const live = startLiveCatalogue(settings, log);
  const jobs: Pick<Server, 'stop'>[] = [live];

  async function stop() {
    await Promise.all([closeApi(api), ...jobs.map((job) => job.stop())]);
    if (!pool.ending) await pool.end();
  }

  try {
    await api.register(tableRoutes, { live });
    await api.register(healthRoute, { live });
    await api.register(searchRoutes, { pool, settings, log });
    await api.register(basemapRoutes, { basemap: settings.basemap, log });
    await api.register(webApp, { folder: settings.webApp });
    const url = await api.listen({ host: settings.host, port: settings.port });
    log.info({ url }, 'Listening');
    jobs.push(startMirror({ pool, settings, log }));
    return { url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
