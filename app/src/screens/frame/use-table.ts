import type { TableRef } from '@changing-table/core/osm';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Lookup } from '../../features/tables/reads.ts';
import { useFeatures } from './features.ts';
import { useRead } from './use-read.ts';

/** Like `useRead`, and reads again whenever the tables, or the hope of getting them, change. */
export function useTablesRead<Value>(read: () => Promise<Value>): Value | undefined {
  const { tables } = useFeatures();
  return useRead(
    read,
    useStore(tables.store, ({ revision, outage }) => `${revision} ${outage}`),
  );
}

export function useTable(ref: TableRef | undefined): Lookup | undefined {
  const { tables } = useFeatures();
  return useTablesRead(useCallback(async () => ref && tables.table(ref), [tables, ref]));
}
