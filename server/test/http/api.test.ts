import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { closeApi, createApi } from '../../src/http/create-api.ts';
import { keptLog } from '../support/kept-log.ts';

async function anApi(settings = {}) {
  const { log, lines } = keptLog();
  const api = await createApi({ rateLimit: 0, trustProxy: [], ...settings }, log);
  onTestFinished(() => api.close());

  const querystring = z.object({ q: z.string().min(20, 'must be longer').optional() });
  api.get('/things/:name', { schema: { querystring } }, () => 'fine');
  api.get('/broken', ({ url }, reply) => {
    reply.headers({ 'cache-control': 'public', etag: '"1"', 'content-encoding': 'br' });
    throw new Error(`Cannot read\n    at ${url}`);
  });

  const statusFor = async (remoteAddress: string, forwardedFor = '') => {
    const headers = { 'x-forwarded-for': forwardedFor };
    return (await api.inject({ url: '/things/1', remoteAddress, headers })).statusCode;
  };
  return { api, lines, statusFor };
}

test('the log holds route, status and duration, and nothing that the caller sent', async () => {
  const { api, lines } = await anApi({ rateLimit: 3 });
  const urls = [
    '/things/SECRET',
    '/things/1?q=SECRET',
    '/broken?SECRET',
    '/things/SECRET',
    '/SECRET',
    '/SECRET%E0',
  ];
  for (const url of urls) {
    await api.inject({ url, remoteAddress: '192.0.2.77', headers: { 'user-agent': 'SECRET' } });
  }

  expect(JSON.stringify(lines)).not.toMatch(/SECRET|192\.0\.2/);
  const line = { level: 30, msg: 'Answered', ms: expect.any(Number) };
  expect(lines.filter(({ status }) => status)).toEqual([
    { ...line, route: '/things/:name', status: 200 },
    { ...line, route: '/things/:name', status: 400 },
    { ...line, route: '/broken', status: 500 },
    { ...line, route: '/things/:name', status: 429 },
    { ...line, route: null, status: 404 },
  ]);
});

test('a failure is logged with its place in the code, and its reply is never cached', async () => {
  const { api, lines } = await anApi();
  const reply = await api.inject('/broken');

  expect(reply.json()).toEqual({ message: 'The server failed to answer. Try again later.' });
  expect(reply.headers['cache-control']).toBe('no-store');
  expect(reply.headers).not.toHaveProperty('etag');
  expect(reply.headers).not.toHaveProperty('content-encoding');
  expect(lines[0].stack).toContainEqual(expect.stringContaining('api.test.ts'));
});

test('bad input gets 400 and a message that names the cause', async () => {
  const { api } = await anApi();
  const replies = [await api.inject('/things/1?q=a'), await api.inject('/things/%E0')];
  expect(replies.map((reply) => [reply.statusCode, reply.json().message])).toEqual([
    [400, 'q must be longer.'],
    [400, expect.stringContaining('not a valid url')],
  ]);
});

test('a caller past the limit is told when to come back, also on another origin', async () => {
  const { api, statusFor } = await anApi({ rateLimit: 1 });
  const allowed = await api.inject('/things/1');
  const refused = await api.inject({ url: '/things/2', headers: { origin: 'http://localhost:1' } });

  expect(Object.keys(allowed.headers).join()).not.toMatch(/ratelimit|cookie/);
  expect(refused.statusCode).toBe(429);
  expect(refused.json().message).toContain('Rate limit exceeded');
  expect(refused.headers).toMatchObject({
    'retry-after': expect.stringMatching(/^[1-9]\d?$/),
    'cache-control': 'no-store',
    'access-control-allow-origin': '*',
    'access-control-expose-headers': '*',
  });
  expect(await statusFor('192.0.2.2')).toBe(200);
});

test('without a trusted proxy, a forwarding header does not lift the limit', async () => {
  const { statusFor } = await anApi({ rateLimit: 1 });
  expect(await statusFor('127.0.0.1', '192.0.2.1')).toBe(200);
  expect(await statusFor('127.0.0.1', '192.0.2.2')).toBe(429);
});

test('behind a trusted proxy, callers are counted by the address that the proxy saw', async () => {
  const { statusFor } = await anApi({ rateLimit: 1, trustProxy: ['10.0.0.0/8'] });
  expect(await statusFor('10.0.0.1', '192.0.2.1')).toBe(200);
  expect(await statusFor('10.0.0.1', '192.0.2.2')).toBe(200);
  expect(await statusFor('10.0.0.1', '192.0.2.3, 192.0.2.2')).toBe(429);
  expect(await statusFor('192.0.2.1', '192.0.2.4')).toBe(429);
});

test('closing finishes a reply under way, and gives up on one that never ends', async () => {
  const { api } = await anApi();
  const waiting = new Map();
  api.get('/slow/:name', ({ params }: any, reply) => void waiting.set(params.name, reply));
  const url = await api.listen({ host: '127.0.0.1', port: 0 });
  const replies = Promise.allSettled(
    ['late', 'never'].map(async (name) => (await fetch(`${url}/slow/${name}`)).text()),
  );
  await expect.poll(() => waiting.size, { timeout: 30_000 }).toBe(2);

  const closed = closeApi(api);
  await expect.poll(() => api.server.listening, { timeout: 30_000 }).toBe(false);
  waiting.get('late').send('done');
  await closed;

  expect(await replies).toMatchObject([{ value: 'done' }, { status: 'rejected' }]);
});
