import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import type { MapViewProps, Viewport } from '../../ui/map-view.ts';
import { useFeatures } from '../frame/features.ts';
import { useRead } from '../frame/use-read.ts';

/** The props that make a map draw the saved cities' streets for as long as it has no tiles. */
export function useSavedStreets(
  viewport: Viewport | null | undefined,
): Pick<MapViewProps, 'streets' | 'onTilesChange'> {
  const { cities } = useFeatures();
  const [hasTiles, onTilesChange] = useState(true);
  const bare = hasTiles ? null : viewport;
  const streets = useRead(
    useCallback(async () => (bare ? cities.streetsIn(bare) : undefined), [cities, bare]),
    useStore(cities.store, ({ revision }) => revision),
  );
  return { streets, onTilesChange };
}
