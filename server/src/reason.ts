/** Why something failed, in one line. */
export function reasonOf(error: unknown): string {
  // A refused connection to a name with several addresses has no message of its own.
  if (error instanceof AggregateError && !error.message) return reasonOf(error.errors[0]);
  return (error instanceof Error ? error.message : String(error)).replace(/\s*\p{Cc}+\s*/gu, ' ');
}
