import { isIPv6, type AddressInfo } from 'node:net';
import proxy from '@fastify/http-proxy';
import Fastify from 'fastify';
import { API_PATHS } from '../app/scripts/web/api-paths.mts';

interface Upstreams {
  server: string;
  bundler: string;
}

/** Sign-in may return to 127.0.0.1, but not to another name for this machine. */
const THIS_MACHINE = ['localhost', '0.0.0.0', '::'];

/** One address for the API and the app, as in production. Requests wait until it leads to them. */
export async function openGateway(host: string, wantedPort: number) {
  let upstreams: Upstreams | undefined;
  let leadTo: (upstreams: Upstreams) => void = () => {};
  const ready = new Promise<Upstreams>((resolve) => (leadTo = resolve));

  const gateway = Fastify();
  gateway.addHook('onRequest', async () => {
    upstreams = await ready;
  });
  await gateway.register(proxy, {
    upstream: '',
    websocket: true,
    replyOptions: {
      getUpstream: ({ url }) => upstreams?.[API_PATHS.test(url) ? 'server' : 'bundler'] ?? '',
      // Both build their links from the address that the client used.
      rewriteRequestHeaders: (request, headers) => ({ ...headers, host: request.headers.host }),
    },
  });
  await gateway.listen({ host, port: wantedPort }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${wantedPort} is taken: stop what uses it, or set PORT to another.`);
  });

  const { port } = gateway.server.address() as AddressInfo;
  const name = THIS_MACHINE.includes(host) ? '127.0.0.1' : isIPv6(host) ? `[${host}]` : host;
  const urlOf = (anyPort: number | string) => `http://${name}:${anyPort}`;
  return { port, url: urlOf(port), urlOf, leadTo };
}
