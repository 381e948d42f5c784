import { useEffect, useState } from 'react';

/**
 * The result of a read from the device's own storage: undefined at first, then always the last
 * one. It reads again when `read` or `revision` changes, and a late result never replaces a newer.
 */
export function useRead<Value>(read: () => Promise<Value>, revision?: unknown): Value | undefined {
  const [outcome, setOutcome] = useState<{ value?: Value } | { error: unknown }>({});

  useEffect(() => {
    let current = true;
    read().then(
      (value) => current && setOutcome({ value }),
      (error: unknown) => current && setOutcome({ error }),
    );
    return () => {
      current = false;
    };
  }, [read, revision]);

  if ('error' in outcome) throw outcome.error;
  return outcome.value;
}
