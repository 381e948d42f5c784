import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { ServerError } from '../../src/features/server/server-error.ts';
import { createServer } from '../../src/features/server/server.ts';
import { noConnection, silence } from '../support/table-source.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function outcomeOf(fetch, options = {}) {
  return createServer({ config: { serverUrl: 'http://127.0.0.1' }, network: { fetch } })
    .getJson('/', (json) => z.string().parse(json), { maxBytes: 100, ...options })
    .catch((error) => (error instanceof ServerError ? error.failure : error.message));
}

/** Sends a byte every ten seconds. */
function trickle(text: string, then: 'close' | 'error' | 'stall') {
  return async (_: string, { signal }) => {
    const bytes = [...new TextEncoder().encode(text)];
    const body = new ReadableStream({
      start: (stream) => signal.addEventListener('abort', () => stream.error(signal.reason)),
      async pull(stream) {
        await new Promise((done) => setTimeout(done, 10_000));
        if (bytes.length > 0) stream.enqueue(Uint8Array.of(bytes.shift()!));
        else if (then !== 'stall') stream[then]();
      },
    });
    return new Response(body);
  };
}

test('a slow download finishes, and reports its progress', async () => {
  const progress: number[] = [];
  const outcome = outcomeOf(trickle('"Sö"', 'close'), { onProgress: (n) => progress.push(n) });
  await vi.runAllTimersAsync();
  expect([await outcome, progress]).toEqual(['Sö', [0, 1, 2, 3, 4, 5]]);
});

const reply = (body: string | Uint8Array, init?) => async () => new Response(body as string, init);

test.each([
  ['no connection', 'unreachable', noConnection],
  ['no reply', 'timeout', (_, options) => silence(options)],
  ['a body that stalls', 'timeout', trickle('"a', 'stall')],
  ['a body that breaks off', 'cutShort', trickle('"a', 'error')],
  ['a body without end', 'tooLarge', trickle('"'.padEnd(200), 'stall')],
  ['a sign-in page', 'intercepted', reply('Hello', { headers: { 'content-type': 'text/html' } })],
  ['an unlabelled sign-in page', 'intercepted', reply('\n<!doctype html>')],
  ['status 511', 'intercepted', reply('', { status: 511 })],
  ['status 503', 'refused', reply('{}', { status: 503 })],
  ['JSON of another shape', 'unreadable', reply('{}')],
])('%s fails as %s', async (_, failure, fetch) => {
  const outcome = outcomeOf(fetch);
  await vi.runAllTimersAsync();
  expect(await outcome).toBe(failure);
});

test('cancelling is no failure of the server, and leaves no timer behind', async () => {
  const caller = new AbortController();
  const outcome = outcomeOf((_, options) => silence(options), { signal: caller.signal });
  caller.abort();
  expect([await outcome, vi.getTimerCount()]).toEqual(['The request was cancelled.', 0]);
});

test('random bytes fail with a named cause', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 150, size: 'max' }), async (bytes) => {
      expect(['unreadable', 'intercepted', 'tooLarge']).toContain(await outcomeOf(reply(bytes)));
    }),
  ));
