import { pipeline, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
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
const QUICK = { level: 1, params: { [QUALITY]: 0, [WINDOW_BITS]: 18 } };
const SMALL = { level: 5, params: { [QUALITY]: 5, [WINDOW_BITS]: 18 } };

const PART_BYTES = 256_000;

/** What fits in here takes less to compress on the spot than to hand to another thread. */
const workbench = Buffer.alloc(1_000_000);

export function encodingFor(acceptEncoding = ''): Encoding {
  return negotiate(acceptEncoding, ['br', 'gzip', 'identity']) ?? 'identity';
}

/** The pieces as one body. A long one is made only as fast as the client reads it. */
export function encode(pieces: Buffer[], encoding: Encoding, effort = QUICK): Buffer | Readable {
  const length = pieces.reduce((sum, piece) => sum + piece.length, 0);
  if (length > workbench.length) {
    const plain = Readable.from(inParts(pieces), { objectMode: false });
    if (encoding === 'identity') return plain;
    // A failure destroys the compressor too, which is how its reader learns of it.
    return pipeline(plain, COMPRESSORS[encoding].asRead(effort), () => {});
  }

  if (encoding === 'identity') return Buffer.concat(pieces, length);
  let end = 0;
  for (const piece of pieces) {
    workbench.set(piece, end);
    end += piece.length;
  }
  return COMPRESSORS[encoding].now(workbench.subarray(0, end), effort);
}

/** For a body that is kept and sent often. */
export async function encodeToKeep(pieces: Buffer[], encoding: Encoding): Promise<Buffer> {
  const body = encode(pieces, encoding, SMALL);
  return body instanceof Readable ? buffer(body) : body;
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
