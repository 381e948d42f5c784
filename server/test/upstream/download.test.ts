import { startStandIn } from '@changing-table/dev/osm/stand-in';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createBackOff } from '../../src/upstream/back-off.ts';
import { download } from '../../src/upstream/download.ts';

let osm;
beforeEach(async () => {
  osm = await startStandIn({ elements: [] });
});
afterEach(async () => {
  vi.useRealTimers();
  await osm.stop();
});

function call(fault, options = {}) {
  osm.faults.inject(/secret/, fault);
  return text(
    download(`${osm.env.REPLICATION_URL}/state.txt?q=secret`, {
      maxBytes: 1000,
      silenceMs: 30_000,
      ...options,
    }),
  );
}

test('a call names the product and its operator', async () => {
  expect(await call({ status: 200, body: 'hello' }, { contact: 'ops@example.org' })).toBe('hello');
  expect(osm.requests[0].headers['user-agent']).toMatch(
    /^ChangingTableMap\/[\d.]+ \(ops@example\.org\)$/,
  );
});

test.each([
  [{ status: 503 }, {}, 'answered with HTTP 503'],
  [{ status: 206, body: 'a part' }, {}, 'answered with HTTP 206'],
  [{ drop: 'before' }, {}, 'failed: other side closed'],
  [{ drop: 'mid-body' }, {}, 'failed: other side closed'],
  [{ hang: 'before' }, { silenceMs: 200 }, 'was silent for 0.2 s'],
  [{ hang: 'mid-body' }, { silenceMs: 200 }, 'was silent for 0.2 s'],
])('%j fails with its cause, and without the query', async (fault, options, cause) => {
  const { message } = await call(fault, options).catch((error) => error);
  expect(message).toContain(cause);
  expect(message).not.toContain('secret');
});

test('the size limit counts inflated bytes', async () => {
  const body = gzipSync('x'.repeat(1001));
  const headers = { 'content-encoding': 'gzip' };
  await expect(call({ status: 200, body, headers })).rejects.toThrow('limit of 1000 bytes');
});

test('a signal ends a call that is waiting', async () => {
  const signal = AbortSignal.timeout(20);
  await expect(call({ hang: 'before' }, { signal })).rejects.toThrow('aborted');
});

test('pauses double up to the longest, and start afresh after a success', () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const backOff = createBackOff({ firstMs: 10, longestMs: 50 });
  const fail = () => (backOff.failed(new Error()), backOff.remainingMs());
  expect([fail(), fail(), fail(), fail()]).toEqual([10, 20, 40, 50]);
  backOff.succeeded();
  expect(fail()).toBe(10);
});

test.each([
  [{ status: 429 }, 30_000],
  [{ status: 509, headers: { 'retry-after': '600' } }, 600_000],
  [{ status: 504 }, 10],
])('after %j the pause is %i ms', async (fault, pauseMs) => {
  const cause = await call(fault).catch((error) => error);
  vi.useFakeTimers({ toFake: ['performance'] });
  const backOff = createBackOff({ firstMs: 10, longestMs: 50 });
  backOff.failed(new Error('wrapped', { cause }));
  expect(backOff.remainingMs()).toBe(pauseMs);
});
