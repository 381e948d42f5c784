import type { FetchOptions, Network } from '../../services.ts';
import { readLines } from './read-body.ts';
import { ServerError } from './server-error.ts';

/** Only silence counts, so a slow download still finishes. */
const SILENCE_MS = 15_000;

export interface ExchangeOptions extends FetchOptions {
  /** Of the body once it is decompressed, which is also what progress counts. */
  maxBytes: number;
  onProgress?: (receivedBytes: number) => void;
  /** Sees the reply before its body is read, and may refuse it with a `ServerError`. */
  check?: (response: Response) => void;
}

/** One request and its whole reply. Rejects with a `ServerError`, unless the caller cancelled. */
export async function exchange(
  network: Pick<Network, 'fetch'>,
  url: string,
  { maxBytes, signal, onProgress, check, ...init }: ExchangeOptions,
): Promise<{ status: number; lines: string[] }> {
  const request = new AbortController();
  const abort = () => request.abort();
  let silence = setTimeout(abort, SILENCE_MS);
  const heard = (receivedBytes: number) => {
    clearTimeout(silence);
    silence = setTimeout(abort, SILENCE_MS);
    onProgress?.(receivedBytes);
  };
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();

  try {
    const response = await network.fetch(url, { ...init, signal: request.signal });
    check?.(response);
    heard(0);
    return { status: response.status, lines: await readLines(response, maxBytes, heard) };
  } catch (cause) {
    if (signal?.aborted) throw new Error('The request was cancelled.', { cause });
    if (request.signal.aborted) throw new ServerError('timeout');
    abort();
    throw cause instanceof ServerError ? cause : new ServerError('unreachable', { cause });
  } finally {
    clearTimeout(silence);
    signal?.removeEventListener('abort', abort);
  }
}
