import manifest from '../../package.json' with { type: 'json' };
import { PauseError } from './back-off.ts';

export interface Call {
  /** How the service's owners can reach this server's operator: a web or mail address. */
  contact?: string;
  maxBytes: number;
  silenceMs: number;
  /** Makes the call a POST. */
  form?: Record<string, string>;
  signal?: AbortSignal;
}

/** A reply with any status but 200. */
export class StatusError extends PauseError {
  readonly status: number;

  constructor({ status, headers, url }: Response) {
    // Overpass asks for 30 s after a 429, and says so only in its manual.
    const seconds = /^\d{1,5}$/.exec(headers.get('retry-after') ?? '')?.[0];
    const pauseMs = 1000 * Number(seconds ?? ([429, 509].includes(status) ? 30 : 0));
    super(`${new URL(url).host} answered with HTTP ${status}`, pauseMs);
    this.status = status;
  }
}

/** So that a reply which trickles for ever ends too. */
const SILENCES_PER_CALL = 20;

/**
 * Every call to an outside service. It yields the body of a 200, to be read with `for await` or
 * node:stream/consumers. Errors name the host alone, as the rest may hold what someone searched for.
 */
export async function* download(url: string | URL, call: Call): AsyncGenerator<Uint8Array> {
  const { contact, maxBytes, silenceMs, form, signal } = call;
  signal?.throwIfAborted();
  const { host } = new URL(url);
  const request = new AbortController();
  const giveUp = (reason: string) => request.abort(new Error(`${host} ${reason}`));
  const silence = setTimeout(giveUp, silenceMs, `was silent for ${silenceMs / 1000} s`);
  const deadline = setTimeout(giveUp, silenceMs * SILENCES_PER_CALL, 'sent its reply too slowly');
  const stop = () => request.abort(signal?.reason);
  signal?.addEventListener('abort', stop);

  try {
    const product = `ChangingTableMap/${manifest.version}`;
    const response = await fetch(url, {
      ...(form && { method: 'POST', body: new URLSearchParams(form) }),
      headers: { 'user-agent': contact ? `${product} (${contact})` : product },
      signal: request.signal,
    });
    if (response.status !== 200) throw new StatusError(response);
    let size = 0;
    for await (const chunk of response.body ?? []) {
      size += chunk.length;
      if (size > maxBytes) throw new Error(`${host} sent more than the limit of ${maxBytes} bytes`);
      silence.refresh();
      yield chunk;
    }
  } catch (error) {
    // fetch hides what went wrong with a connection behind "fetch failed" or "terminated".
    if (!(error instanceof TypeError && error.cause instanceof Error)) throw error;
    throw new Error(`The connection to ${host} failed: ${error.cause.message}`);
  } finally {
    clearTimeout(silence);
    clearTimeout(deadline);
    signal?.removeEventListener('abort', stop);
    request.abort();
  }
}
