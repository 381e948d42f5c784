/** Why nothing can be sent for now. */
export type Pause =
  | 'offline'
  /** The service failed, or one of its copies is behind. */
  | 'busy'
  | 'maintenance'
  | 'rateLimited'
  | 'unauthorised'
  | 'terms'
  | 'blocked'
  /** A 403 with no other explanation, as for a suspended account. */
  | 'forbidden';

export type Refusal =
  | Pause
  /** The object's version or the changeset ran out between reading and writing. */
  | 'outdated'
  /** Reading again, with a new changeset, may mend it. */
  | 'unfit'
  | 'rejected';

const RATE_LIMIT_WAIT_S = 60;
const LONGEST_WAIT_S = 3600;
const LONGEST_MESSAGE = 300;

export class OsmError extends Error {
  readonly refusal: Refusal;
  readonly status: number | undefined;

  constructor(refusal: Refusal, message: string = refusal, status?: number) {
    super(message.slice(0, LONGEST_MESSAGE));
    this.refusal = refusal;
    this.status = status;
  }
}

/** One status has several meanings, and browsers hide the headers, so the body decides. */
export function refusalOf(status: number, body: string): Refusal {
  switch (status) {
    case 400:
      return body.includes('read only mode') ? 'maintenance' : 'rejected';
    case 401:
      return 'unauthorised';
    case 403:
      return 'forbidden';
    case 404:
    case 410:
      // The API sends no web pages. One comes from a proxy, and says nothing of the object.
      return body.trimStart().startsWith('<') ? 'busy' : 'unfit';
    case 412:
    case 413:
      return 'unfit';
    case 408:
      return 'busy';
    case 409:
      if (body.includes('currently locked')) return 'busy';
      return /Version mismatch|was closed at/.test(body) ? 'outdated' : 'rejected';
    case 429:
    case 509:
      return 'rateLimited';
    case 503:
      return body.includes('maintenance') ? 'maintenance' : 'busy';
    case 511:
      return 'offline';
    default:
      return status >= 400 && status < 500 ? 'rejected' : 'busy';
  }
}

/** How long the service wants to be left alone. */
export function demandedWaitMs({ refusal, message }: OsmError): number {
  if (refusal !== 'rateLimited') return 0;
  const seconds = Number(/again in (\d+) seconds/.exec(message)?.[1] ?? RATE_LIMIT_WAIT_S);
  return Math.min(seconds, LONGEST_WAIT_S) * 1000;
}
