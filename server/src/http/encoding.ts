import { pipeline, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { constants, createBrotliCompress, createGzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';

const ENCODINGS = ['br', 'gzip', 'identity'] as const;
export type Encoding = (typeof ENCODINGS)[number];

/** Past level 5 both compressors gain a few percent for many times the work. */
const LEVELS = { once: 1, often: 5 };

export function encodingFor(acceptEncoding = ''): Encoding {
  return negotiate(acceptEncoding, [...ENCODINGS]) ?? 'identity';
}

/** For a body that is sent once. It takes parts only as fast as the client reads. */
export function encodeAsRead(parts: Iterable<Buffer>, encoding: Encoding, level = LEVELS.once) {
  const plain = Readable.from(parts, { objectMode: false });
  if (encoding === 'identity') return plain;
  // A failure destroys the compressor too, which is how its reader learns of it.
  return pipeline(plain, compressor(encoding, level), () => {});
}

/** For a body that is kept and sent often. */
export function encode(parts: Iterable<Buffer>, encoding: Encoding): Promise<Buffer> {
  return buffer(encodeAsRead(parts, encoding, LEVELS.often));
}

function compressor(encoding: 'br' | 'gzip', level: number) {
  if (encoding === 'gzip') return createGzip({ level });
  // A window of 256 KB keeps the memory of each open reply small.
  return createBrotliCompress({
    params: { [constants.BROTLI_PARAM_QUALITY]: level, [constants.BROTLI_PARAM_LGWIN]: 18 },
  });
}
