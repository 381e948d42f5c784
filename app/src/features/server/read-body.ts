import { ServerError } from './server-error.ts';

/** Reads a reply as it arrives, and stops as soon as it outgrows the limit. */
export async function readBody(
  response: Response,
  maxBytes: number,
  onProgress: (receivedBytes: number) => void,
): Promise<Uint8Array> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  let received = 0;
  while (reader) {
    const { done, value } = await reader.read().catch((cause: unknown) => {
      throw new ServerError('cutShort', { cause });
    });
    if (done) break;
    received += value.length;
    if (received > maxBytes) throw new ServerError('tooLarge');
    chunks.push(value);
    onProgress(received);
  }

  const body = new Uint8Array(received);
  let offset = 0;
  for (const chunk of chunks) {
    body.set(chunk, offset);
    offset += chunk.length;
  }
  return body;
}
