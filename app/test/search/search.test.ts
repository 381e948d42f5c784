import { spotResult } from '@changing-table/core/search/result';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createSearch } from '../../src/features/search/search.ts';
import { createServerGeocoder } from '../../src/features/search/server-geocoder.ts';
import { createServer } from '../../src/features/server/server.ts';
import { HOME, tableDevice } from '../support/open-finding.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const resultFor = (text) => spotResult('town', HOME, [text]);

/** A server that finds whatever it is asked for, until a test changes its answer. */
function aSearch() {
  const device = tableDevice();
  const server = { asked: [] as string[], answer: async (q) => Response.json([resultFor(q)]) };
  const fetch = (url: string) => {
    server.asked.push(new URL(url).search);
    return server.answer(new URL(url).searchParams.get('q'));
  };
  const client = createServer({ config: { serverUrl: 'http://127.0.0.1' }, network: { fetch } });
  const fallback = { search: async (text) => [resultFor(`${text} on the device`)] };
  const search = createSearch({
    geocoder: createServerGeocoder(client),
    fallback,
    network: device,
  });

  async function settled(): Promise<any> {
    await vi.waitUntil(() => !search.store.getState().searching, { timeout: 30_000, interval: 20 });
    return search.store.getState().outcome;
  }
  return { ...search, device, server, fallback, settled };
}

test('nothing is sent for one letter or for too many, and one request after a pause in typing', async () => {
  const { type, server, settled } = aSearch();
  type(' b ');
  expect(await settled()).toEqual({ status: 'tooShort' });
  type('b'.repeat(201));
  expect(await settled()).toEqual({ status: 'tooLong' });

  for (const text of ['be', 'ber', 'b&r #1']) {
    type(text);
    await vi.advanceTimersByTimeAsync(299);
  }
  expect(server.asked).toEqual([]);
  await vi.advanceTimersByTimeAsync(1);
  expect(server.asked).toEqual(['?q=b%26r%20%231']);
  expect(await settled()).toMatchObject({ results: [resultFor('b&r #1')], failure: null });
});

test.each(['bern', ''])('a late reply never replaces what "%s" shows', async (newer) => {
  const { type, server, fallback, settled, store } = aSearch();
  const { answer } = server;
  let arrive;
  server.answer = () => Promise.reject(new TypeError('offline'));
  fallback.search = () => new Promise((resolve) => (arrive = resolve));
  type('be');
  await vi.waitUntil(() => arrive, { timeout: 30_000 });

  server.answer = answer;
  type(newer);
  const shown = await settled();
  arrive([resultFor('late')]);
  await vi.advanceTimersByTimeAsync(1000);
  expect(store.getState().outcome).toBe(shown);
});

test.each([
  ['unreachable', () => Promise.reject(new TypeError('offline'))],
  ['intercepted', async () => new Response('<html>Sign in</html>')],
  ['unreadable', async () => Response.json([{ label: 'No position' }])],
  ['refused', async () => new Response('', { status: 500 })],
])('while the server is %s the device is searched, until it reconnects', async (failure, fail) => {
  const { type, server, settled, start, device } = aSearch();
  const { answer } = server;
  const stop = start();
  server.answer = fail;
  type('zoo');
  expect(await settled()).toMatchObject({ results: [{ name: 'zoo on the device' }], failure });

  server.answer = answer;
  device.reconnect();
  expect(await settled()).toMatchObject({ results: [{ name: 'zoo' }], failure: null });
  stop();
});

test('half an emoji is searched for, and a kind from a newer server is shown as a place', async () => {
  const { type, server, settled } = aSearch();
  server.answer = async (q) => Response.json([{ ...resultFor(q), kind: 'island' }]);
  type('😀 zoo \ud83d');
  expect(await settled()).toMatchObject({ results: [{ name: '😀 zoo \ufffd', kind: 'place' }] });
});
