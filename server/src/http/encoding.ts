import { pipeline, Readable } from 'node:stream';
import zlib from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { joinOnTray, returnTray, TRAY_BYTES } from './trays.ts';

export type Encoding = 'br' | 'gzip' | 'identity';

const COMPRESSORS = {
  br: { now: zlib.brotliCompressSync, asRead: zlib.createBrotliCompress },
  gzip: { now: zlib.gzipSync, asRead: zlib.createGzip },
};

// gzip reads `level` and Brotli `params`, whose 256 KB window keeps each open reply small.
// Past level 5 both gain a few percent for many times the work.
const { BROTLI_PARAM_QUALITY: QUALITY, BROTLI_PARAM_LGWIN: WINDOW_BITS } = zlib.constants;
const EFFORTS = {
  quick: { level: 1, params: { [QUALITY]: 0, [WINDOW_BITS]: 18 } },
  small: { level: 5, params: { [QUALITY]: 5, [WINDOW_BITS]: 18 } },
};
type Effort = keyof typeof EFFORTS;

const PART_BYTES = 64_000;

export function encodingFor(acceptEncoding = ''): Encoding {
  return negotiate(acceptEncoding, ['br', 'gzip', 'identity']) ?? 'identity';
}

export function isLong(pieces: Buffer[]): boolean {
  return pieces.reduce((sum, piece) => sum + piece.length, 0) > TRAY_BYTES;
}

/** The pieces as one body: a short one at once, and a long one as it is read. */
export function encode(pieces: Buffer[], encoding: Encoding, effort: Effort): Buffer | Readable {
  if (isLong(pieces)) return encodeAsRead(pieces, encoding, effort);

  const plain = joinOnTray(pieces);
  if (encoding === 'identity') return plain;
  const compressed = COMPRESSORS[encoding].now(plain, EFFORTS[effort]);
  returnTray(plain);
  return compressed;
}

/** Compresses on another thread, and no faster than the result is read. */
export function encodeAsRead(pieces: Buffer[], encoding: Encoding, effort: Effort): Readable {
  const plain = Readable.from(inParts(pieces), { objectMode: false });
  if (encoding === 'identity') return plain;
  // A failure destroys the compressor too, which is how its reader learns of it.
  return pipeline(plain, COMPRESSORS[encoding].asRead(EFFORTS[effort]), () => {});
}

function* inParts(pieces: Buffer[]): Generator<Buffer> {
  let [start, length] = [0, 0];
  for (const [index, piece] of pieces.entries()) {
    length += piece.length;
    if (length < PART_BYTES && index < pieces.length - 1) continue;
    yield Buffer.concat(pieces.slice(start, index + 1));
    [start, length] = [index + 1, 0];
  }
}
