export interface Pauses {
  firstMs: number;
  longestMs: number;
}

export type BackOff = ReturnType<typeof createBackOff>;

/** A failure that says how long the service must at least be left alone. */
export class PauseError extends Error {
  readonly pauseMs: number;

  constructor(message: string, pauseMs: number) {
    super(message);
    this.pauseMs = pauseMs;
  }
}

/** Doubles the pause with each failure in a row, and heeds a service that asks for a longer one. */
export function createBackOff({ firstMs, longestMs }: Pauses) {
  let failures = 0;
  let restUntil = 0;
  return {
    /** How long the service must still be left alone. */
    remainingMs: () => Math.max(0, restUntil - performance.now()),
    succeeded() {
      failures = 0;
    },
    failed(error: unknown) {
      const pauseMs = Math.min(longestMs, firstMs * 2 ** failures++);
      restUntil = performance.now() + Math.max(pauseMs, pauseErrorIn(error)?.pauseMs ?? 0);
    },
  };
}

/** The error itself, or one of its causes. */
export function pauseErrorIn(error: unknown): PauseError | null {
  if (error instanceof PauseError) return error;
  return error instanceof Error ? pauseErrorIn(error.cause) : null;
}
