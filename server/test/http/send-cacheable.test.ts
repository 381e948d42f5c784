import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { encode } from '../../src/http/encoding.ts';
import { sendCacheable } from '../../src/http/send-cacheable.ts';
import { TRAY_BYTES } from '../../src/http/trays.ts';

test('replies that wait for a slow client are not overwritten by later ones', async () => {
  const api = Fastify({ forceCloseConnections: true });
  onTestFinished(() => api.close());
  let asked = 0;
  api.get('/:sign', ({ params }: any, reply) => {
    asked += 1;
    const body = (encoding) => encode([Buffer.alloc(TRAY_BYTES, params.sign)], encoding, 'quick');
    return sendCacheable(reply, { type: 'text/plain', version: '1', sharedSeconds: 0, body });
  });
  const url = await api.listen({ host: '127.0.0.1', port: 0 });

  // More than the system's buffers hold, so that most of it waits in the server.
  const count = 30;
  const slow = connect(Number(new URL(url).port), '127.0.0.1');
  const request = 'GET /~ HTTP/1.1\r\nHost: test\r\n';
  slow.write(`${`${request}\r\n`.repeat(count - 1)}${request}Connection: close\r\n\r\n`);
  await expect.poll(() => asked, { timeout: 30_000 }).toBe(count);

  for (const encoding of ['identity', 'br', 'gzip', 'identity']) {
    const reply = await fetch(`${url}/x`, { headers: { 'accept-encoding': encoding } });
    expect((await reply.text()) === 'x'.repeat(TRAY_BYTES)).toBe(true);
  }
  const lengths = (await text(slow)).match(/~+/g)!.map((body) => body.length);
  expect(lengths).toEqual(Array(count).fill(TRAY_BYTES));
});
