import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

const GZIP_FIRST_BYTE = 0x1f;

/** The text of a UTF-8 file, gzipped or not, piece by piece. */
export async function* readText(source: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of inflate(source)) yield decoder.decode(chunk, { stream: true });
    yield decoder.decode();
  } catch (cause) {
    const code = cause instanceof Error && 'code' in cause ? String(cause.code) : '';
    if (code.startsWith('Z_')) throw new Error('Its gzip data is cut short or damaged', { cause });
    if (code.startsWith('ERR_ENCODING')) throw new Error('It is not UTF-8 text', { cause });
    throw cause;
  }
}

/** Goes by the bytes: where a host sends Content-Encoding, fetch has inflated the file already. */
async function* inflate(source: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  const chunks = source[Symbol.asyncIterator]();
  try {
    const first = await chunks.next();
    if (first.done) return;
    const whole = async function* () {
      yield first.value;
      yield* { [Symbol.asyncIterator]: () => chunks };
    };
    // The stream that is read here throws the pipeline's errors, which leaves its callback no work.
    yield* first.value[0] === GZIP_FIRST_BYTE
      ? pipeline(whole, createGunzip({ chunkSize: 64 * 1024 }), () => {})
      : whole();
  } finally {
    await chunks.return?.();
  }
}
