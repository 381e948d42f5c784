import type { Point } from '@changing-table/core/geo';
import { MINUTE_MS } from '@changing-table/core/hours/wall-clock';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { NearestResult } from '../../../features/tables/reads.ts';
import { useFeatures } from '../../frame/features.ts';
import { useNow } from '../../frame/use-now.ts';
import { useRead } from '../../frame/use-read.ts';

/** From stored tables alone, so that no request gives away a saved place. */
export function useNearestTo({ lat, lon }: Point): NearestResult {
  const { nearest, tables, settings } = useFeatures();
  const data = useStore(tables.store, ({ revision, outage }) => `${revision} ${outage}`);
  const wishes = useStore(settings.store, ({ view, filters, hasCentralKey }) =>
    JSON.stringify([view, filters, hasCentralKey]),
  );
  const read = useCallback(() => nearest.from({ lat, lon }), [nearest, lat, lon]);
  const minute = Math.floor(useNow() / MINUTE_MS);
  return useRead(read, `${data} ${wishes} ${minute}`) ?? { status: 'loading', grey: null };
}
