import type { Config, Network } from '../../services.ts';
import { readBody } from './read-body.ts';
import { ServerError } from './server-error.ts';

/** Only silence counts, so a slow download still finishes. */
const SILENCE_MS = 15_000;
export const BACK_OFF_MS = 30_000;
const BUSY_STATUSES = [429, 504];

export interface RequestOptions {
  /** Of the body once it is decompressed, which is also what progress counts. */
  maxBytes: number;
  signal?: AbortSignal;
  onHeaders?: (headers: Headers) => void;
  onProgress?: (receivedBytes: number) => void;
}

export type Server = ReturnType<typeof createServer>;

/** The one client of our server. It rejects with a `ServerError`, unless the caller cancelled. */
export function createServer({
  config,
  network,
}: {
  config: Pick<Config, 'serverUrl'>;
  network: Pick<Network, 'fetch'>;
}) {
  // On the monotonic clock, which nobody can set.
  let pausedUntil = 0;

  function check({ status, headers }: Response): void {
    if (BUSY_STATUSES.includes(status)) {
      pausedUntil = performance.now() + BACK_OFF_MS;
      throw new ServerError('busy', { status });
    }
    const isPage = headers.get('content-type')?.toLowerCase().startsWith('text/html');
    if (status === 511 || (status === 200 && isPage)) throw new ServerError('intercepted');
    if (status !== 200) throw new ServerError('refused', { status });
  }

  async function getBytes(path: string, options: RequestOptions): Promise<Uint8Array> {
    const { maxBytes, signal, onHeaders, onProgress } = options;
    if (performance.now() < pausedUntil) throw new ServerError('busy');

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
      const response = await network.fetch(config.serverUrl + path, { signal: request.signal });
      check(response);
      onHeaders?.(response.headers);
      heard(0);
      return await readBody(response, maxBytes, heard);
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

  async function getText(path: string, options: RequestOptions): Promise<string> {
    const text = new TextDecoder().decode(await getBytes(path, options));
    if (/^\s*</.test(text)) throw new ServerError('intercepted');
    return text;
  }

  /** What `read` throws becomes the cause of an `unreadable` failure. */
  async function getJson<Reply>(
    path: string,
    read: (json: unknown) => Reply,
    options: RequestOptions,
  ): Promise<Reply> {
    const text = await getText(path, options);
    try {
      return read(JSON.parse(text));
    } catch (cause) {
      throw new ServerError('unreadable', { cause });
    }
  }

  return { getBytes, getText, getJson };
}
