import { ServerError } from './server-error.ts';

const NEWLINE = 0x0a;

export async function readBytes(response: Response, maxBytes: number): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await readChunks(response, maxBytes, (chunk) => chunks.push(chunk));
  return joined(chunks);
}

/** The text, split at each newline. Decoding a large body in one go would freeze the screen. */
export async function readLines(
  response: Response,
  maxBytes: number,
  onProgress: (receivedBytes: number) => void,
): Promise<string[]> {
  const decoder = new TextDecoder();
  const lines: string[] = [];
  const pieces: Uint8Array[] = [];
  const endLine = () => lines.push(decoder.decode(joined(pieces.splice(0))));

  await readChunks(response, maxBytes, (chunk, received) => {
    let start = 0;
    for (let end; (end = chunk.indexOf(NEWLINE, start)) >= 0; start = end + 1) {
      pieces.push(chunk.subarray(start, end));
      endLine();
    }
    pieces.push(chunk.subarray(start));
    onProgress(received);
  });
  endLine();
  return lines;
}

/** Stops as soon as the body outgrows the limit. */
async function readChunks(
  response: Response,
  maxBytes: number,
  onChunk: (chunk: Uint8Array, receivedBytes: number) => void,
): Promise<void> {
  const reader = response.body?.getReader();
  let received = 0;
  while (reader) {
    const { done, value } = await reader.read().catch((cause: unknown) => {
      throw new ServerError('cutShort', { cause });
    });
    if (done) break;
    received += value.length;
    if (received > maxBytes) throw new ServerError('tooLarge');
    onChunk(value, received);
  }
}

function joined(chunks: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole;
}
