import type { OsmElement } from '@changing-table/core/osm';
import cors from '@fastify/cors';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { createChangesets } from './editing/changesets.ts';
import { editingApi } from './editing/routes.ts';
import { applyFaults, createFaults } from './faults.ts';
import { createFeed, serveFeed } from './feed.ts';
import { createHistory } from './history.ts';
import { serveOverpass } from './overpass.ts';
import { serveReads } from './reads.ts';
import { createAccounts } from './sign-in/accounts.ts';
import { serveSignIn } from './sign-in/oauth.ts';

export interface StandInOptions {
  elements: OsmElement[];
  host?: string;
  port?: number;
  now?: () => number;
}

export interface SeenRequest {
  method: string;
  url: string;
  headers: Record<string, string | string[] | undefined>;
  body: unknown;
}

const REQUESTS_KEPT = 10_000;

/** A stand-in OpenStreetMap: every service that the product calls, over one history. */
export async function startStandIn(options: StandInOptions) {
  const { elements, host = '127.0.0.1', port = 0, now } = options;
  const history = createHistory(elements, now);
  const faults = createFaults();
  const feed = createFeed(history, faults);
  const accounts = createAccounts();
  const changesets = createChangesets(history);
  const requests: SeenRequest[] = [];

  function createOrigin() {
    const origin = Fastify({ forceCloseConnections: true });
    origin.addHook('preValidation', async ({ method, url, headers, body }) => {
      if (requests.push({ method, url, headers, body }) > REQUESTS_KEPT) requests.shift();
    });
    applyFaults(origin, faults);
    return origin;
  }

  const fileStore = createOrigin();
  serveFeed(fileStore, feed, faults);
  const fileStoreUrl = await fileStore.listen({ host: '127.0.0.1', port: 0 });

  const app = createOrigin();
  // Answered before any fault is taken, so that a fault of the feed strikes the file itself.
  app.addHook('onRequest', (request, reply, next) => {
    if (!request.url.startsWith('/replication/minute/')) return next();
    reply.redirect(`${fileStoreUrl}/planet${request.url}`);
  });
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  await app.register(formbody);
  serveOverpass(app, history, faults);
  serveReads(app, history, faults);
  serveSignIn(app, accounts, history.now);
  await app.register(editingApi, { prefix: '/api/0.6', history, faults, accounts, changesets });
  const url = await app.listen({ host, port });

  return {
    url,
    /** The server's settings for this stand-in. */
    env: {
      OVERPASS_URL: `${url}/api/interpreter`,
      REPLICATION_URL: `${url}/replication/minute`,
      OSM_API_URL: url,
    },
    history,
    feed,
    faults,
    accounts,
    changesets,
    requests,
    stop: async () => {
      await Promise.all([app.close(), fileStore.close()]);
    },
  };
}
