import { StatusError } from './download.ts';

export type BackOff = ReturnType<typeof createBackOff>;

/** Doubles the pause with each failure in a row, and heeds a service that asks for a longer one. */
export function createBackOff({ firstMs, longestMs }: { firstMs: number; longestMs: number }) {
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
      restUntil = performance.now() + Math.max(pauseMs, pauseAskedFor(error));
    },
  };
}

function pauseAskedFor(error: unknown): number {
  if (error instanceof StatusError) return error.pauseMs;
  if (error instanceof AggregateError) return Math.max(0, ...error.errors.map(pauseAskedFor));
  return error instanceof Error ? pauseAskedFor(error.cause) : 0;
}
