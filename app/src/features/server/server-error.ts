export type ServerFailure =
  /** No connection, or nothing at the address. */
  | 'unreachable'
  | 'timeout'
  /** The server asked for a pause, which is not over yet. */
  | 'busy'
  /** Any other status than 200. */
  | 'refused'
  /** A web page came in place of data, as from a Wi-Fi network's sign-in. */
  | 'intercepted'
  | 'cutShort'
  | 'tooLarge'
  | 'unreadable';

export class ServerError extends Error {
  readonly failure: ServerFailure;
  readonly status: number | undefined;

  constructor(
    failure: ServerFailure,
    { status, cause }: { status?: number; cause?: unknown } = {},
  ) {
    super(`The request to the server failed: ${failure}`, { cause });
    this.failure = failure;
    this.status = status;
  }
}
