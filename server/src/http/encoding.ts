import { pipeline, Readable } from 'node:stream';
import zlib from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';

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

const PART_BYTES = 256_000;

/** What fits in here is compressed on the spot, in milliseconds, with no stream or new buffer. */
const workbench = Buffer.alloc(1_000_000);

export function encodingFor(acceptEncoding = ''): Encoding {
  return negotiate(acceptEncoding, ['br', 'gzip', 'identity']) ?? 'identity';
}

/** The pieces as one body: a short one at once, and a long one as it is read. */
export function encode(pieces: Buffer[], encoding: Encoding, effort: Effort): Buffer | Readable {
  const length = pieces.reduce((sum, piece) => sum + piece.length, 0);
  if (length > workbench.length) return encodeAsRead(pieces, encoding, effort);
  if (encoding === 'identity') return Buffer.concat(pieces, length);

  let end = 0;
  for (const piece of pieces) {
    workbench.set(piece, end);
    end += piece.length;
  }
  return COMPRESSORS[encoding].now(workbench.subarray(0, end), EFFORTS[effort]);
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
