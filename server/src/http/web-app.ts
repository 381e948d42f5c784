import { existsSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import helmet from '@fastify/helmet';
import files from '@fastify/static';
import type { FastifyPluginAsync, FastifyReply, FastifyRequest } from 'fastify';

const APP_LINKS = ['/', '/nearest', '/find', '/mine', '/table/:type/:id'];

/** The names of the files in these folders change with their content. */
const HASHED_FOLDERS = ['_expo', 'assets'];

export const webApp: FastifyPluginAsync<{ folder: string }> = async (api, { folder }) => {
  // The page carries the rest of its policy, as only its build knows the addresses it may call.
  await api.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: helmet.contentSecurityPolicy.dangerouslyDisableDefaultSrc,
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });

  await api.register(files, {
    root: folder,
    preCompressed: true,
    setHeaders(reply, path) {
      const [top = ''] = relative(folder, path).split(sep);
      const lasting = HASHED_FOLDERS.includes(top);
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  const sendPage = (_request: FastifyRequest, reply: FastifyReply) =>
    existsSync(join(folder, 'index.html'))
      ? reply.sendFile('index.html')
      : reply.code(404).send({ message: 'The web app is not built: run `npm run build`.' });

  for (const link of APP_LINKS) api.get(link, { schema: { hide: true } }, sendPage);

  // A browser that reloads any other screen gets the app too.
  api.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && request.headers.accept?.includes('text/html')
      ? sendPage(request, reply)
      : reply.code(404).send({ message: 'There is no such route. /openapi.json lists them all.' }),
  );
};
