import type { Box } from '@changing-table/core/geo';
import { useCallback } from 'react';
import { useFeatures } from '../frame/features.ts';
import { useTablesRead } from '../frame/use-table.ts';

/** Undefined until the world is stored, since a count of part of it would be wrong. */
export function useCoverage([south, west, north, east]: Box) {
  const { tables } = useFeatures();
  return useTablesRead(
    useCallback(
      async () =>
        tables.store.getState().asOf ? tables.coverage([south, west, north, east]) : undefined,
      [tables, south, west, north, east],
    ),
  );
}
