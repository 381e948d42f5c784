import { useCallback } from 'react';
import type { Pin } from '../../features/tables/pins.ts';
import type { Viewport } from '../../ui/map-view.ts';
import { useFeatures } from '../frame/features.ts';
import { useSetting } from '../frame/use-setting.ts';
import { useTablesRead } from '../frame/use-table.ts';

export function usePins(viewport: Viewport | null): Pin[] {
  const { tables } = useFeatures();
  const [filters] = useSetting('filters');
  const read = useCallback(
    async () => viewport && tables.pins(viewport, filters),
    [tables, viewport, filters],
  );
  return useTablesRead(read) ?? [];
}
