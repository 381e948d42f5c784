import { openDatabase } from './database/open-database.ts';
import { createApi } from './http/create-api.ts';
import { createLog } from './log.ts';
import type { Settings } from './settings.ts';

export interface Server {
  url: string;
  stop: () => Promise<void>;
}

/** Resolves once it listens. `/health` says when it has tables. */
export async function startServer(
  settings: Settings,
  log = createLog(settings.logLevel),
): Promise<Server> {
  const pool = await openDatabase(settings.databaseUrl, log);
  const api = await createApi();
  const url = await api.listen({ host: settings.host, port: settings.port });
  return {
    url,
    async stop() {
      await api.close();
      await pool.end();
    },
  };
}
