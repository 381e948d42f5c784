import type { Config, Network } from '../../services.ts';
import { exchange, type ExchangeOptions } from './exchange.ts';
import { ServerError } from './server-error.ts';

export const BACK_OFF_MS = 30_000;
const BUSY_STATUSES = [429, 504];

interface RequestOptions extends Pick<ExchangeOptions, 'maxBytes' | 'signal' | 'onProgress'> {
  onHeaders?: (headers: Headers) => void;
}

interface Dependencies {
  config: Pick<Config, 'serverUrl'>;
  network: Pick<Network, 'fetch'>;
}

export type Server = ReturnType<typeof createServer>;

/** A client of our server. Each backs off alone, so a busy search need not hold up the tables. */
export function createServer({ config, network }: Dependencies) {
  // On the monotonic clock, which nobody can set.
  let pausedUntil = 0;
  const pauseLeftMs = () => Math.max(0, pausedUntil - performance.now());

  function checkStatus({ status, headers }: Response): void {
    if (BUSY_STATUSES.includes(status)) {
      pausedUntil = performance.now() + BACK_OFF_MS;
      throw new ServerError('busy', { status });
    }
    const isPage = headers.get('content-type')?.toLowerCase().startsWith('text/html');
    if (status === 511 || (status === 200 && isPage)) throw new ServerError('intercepted');
    if (status !== 200) throw new ServerError('refused', { status });
  }

  async function getLines(path: string, { onHeaders, ...options }: RequestOptions) {
    if (pauseLeftMs() > 0) throw new ServerError('busy');
    const check = (response: Response) => {
      checkStatus(response);
      onHeaders?.(response.headers);
    };
    const { lines } = await exchange(network, config.serverUrl + path, { ...options, check });
    const firstLine = lines.find((line) => line.trim());
    if (firstLine?.trim().startsWith('<')) throw new ServerError('intercepted');
    return lines;
  }

  /** What `read` throws becomes the cause of an `unreadable` failure. */
  async function getJson<Reply>(
    path: string,
    read: (json: unknown) => Reply,
    options: RequestOptions,
  ): Promise<Reply> {
    const text = (await getLines(path, options)).join('\n');
    try {
      return read(JSON.parse(text));
    } catch (cause) {
      throw new ServerError('unreadable', { cause });
    }
  }

  return { getLines, getJson, pauseLeftMs };
}
