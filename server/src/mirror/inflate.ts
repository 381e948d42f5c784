import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

const GZIP_FIRST_BYTE = 0x1f;

/** Goes by the bytes: where a host sends Content-Encoding, fetch has inflated the file already. */
export async function* inflate(source: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  const chunks = source[Symbol.asyncIterator]();
  try {
    const first = await chunks.next();
    if (first.done) return;
    const whole = async function* () {
      yield first.value;
      yield* { [Symbol.asyncIterator]: () => chunks };
    };
    if (first.value[0] !== GZIP_FIRST_BYTE) yield* whole();
    // A failure on either side is thrown by the stream that is read here.
    else yield* pipeline(whole, createGunzip({ chunkSize: 256 * 1024 }), () => {});
  } finally {
    await chunks.return?.();
  }
}
