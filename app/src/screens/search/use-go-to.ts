import type { SearchResult } from '@changing-table/core/search/result';
import { Keyboard } from 'react-native';
import { useFeatures } from '../frame/features.ts';
import { useShowOnMap } from '../frame/routes.ts';

/** Moves the Map there. While the user's own position is unknown, Nearest measures from it too. */
export function useGoTo(): (result: SearchResult) => void {
  const { location } = useFeatures();
  const showOnMap = useShowOnMap();

  return (result) => {
    const { lat, lon, name, kind, tableRef } = result;
    Keyboard.dismiss();
    if (!location.store.getState().fix) location.pick({ lat, lon, label: name });
    const needsFlag = !tableRef && kind !== 'town' && kind !== 'region';
    showOnMap({ ...result, flaggedAs: needsFlag ? name : undefined }, tableRef);
  };
}
