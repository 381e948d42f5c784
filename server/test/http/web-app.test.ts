import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { createApi } from '../../src/http/create-api.ts';
import { webApp } from '../../src/http/web-app.ts';
import { keptLog } from '../support/kept-log.ts';

const BUILD = {
  'dist/index.html': '<p>The app</p>',
  'dist/_expo/app-1a2b.js': 'start()',
  'dist/_expo/app-1a2b.js.br': brotliCompressSync('start()'),
  'dist/worker.js': 'work()',
  'beside.txt': 'Not for the web',
};

async function serving(files: Record<string, string | Buffer>) {
  const root = mkdtempSync(join(tmpdir(), 'web-app-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(root, name)), { recursive: true });
    writeFileSync(join(root, name), content);
  }
  const { log, lines } = keptLog();
  const api = await createApi({ rateLimit: 0, trustProxy: [] }, log);
  await api.register(webApp, { folder: join(root, 'dist') });
  return { api, lines };
}

test.each([
  ['/', '*/*'],
  ['/nearest', '*/*'],
  ['/table/node/98765', '*/*'],
  ['/signed-in?code=98765', 'text/html'],
])('%s opens the app under a strict policy, and is not logged', async (url, accept) => {
  const { api, lines } = await serving(BUILD);
  const reply = await api.inject({ url, headers: { accept } });

  expect([reply.statusCode, reply.body]).toEqual([200, '<p>The app</p>']);
  expect(reply.headers).toMatchObject({
    'cache-control': 'no-cache',
    'referrer-policy': 'no-referrer',
    'content-security-policy':
      "script-src 'self' 'wasm-unsafe-eval';object-src 'none';base-uri 'none';frame-ancestors 'none'",
  });
  expect(JSON.stringify(lines)).not.toContain('98765');
});

test('files come compressed, and only those with a hashed name are kept for good', async () => {
  const { api } = await serving(BUILD);
  const headers = { 'accept-encoding': 'gzip, br' };
  const hashed = await api.inject({ url: '/_expo/app-1a2b.js', headers });
  const plain = await api.inject({ url: '/worker.js', headers });

  expect(brotliDecompressSync(hashed.rawPayload).toString()).toBe('start()');
  expect(hashed.headers['cache-control']).toContain('immutable');
  expect([plain.body, plain.headers['cache-control']]).toEqual(['work()', 'no-cache']);
});

test.each(['/_expo/gone.js', '/no-such-route', '/..%2fbeside.txt', '/%2e%2e/beside.txt'])(
  '%s is refused with a message, and not answered with the page',
  async (url) => {
    const { api } = await serving(BUILD);
    const reply = await api.inject(url);
    expect(reply.statusCode).toBeOneOf([403, 404]);
    expect(reply.json()).toEqual({ message: expect.any(String) });
  },
);

test('without a build, the page says how to make one', async () => {
  const { api } = await serving({});
  expect((await api.inject('/')).json().message).toContain('npm run build');
});
