import { lazy, Suspense, type ComponentType } from 'react';
import type { MapViewProps } from '../../../ui/map-view.ts';
import { NoMap } from './NoMap.tsx';

/** MapLibre is a third of the app's code, so it loads only once a map is on screen. */
const MapLibreView = lazy<ComponentType<MapViewProps & { tilesUrl: string }>>(() =>
  import('./MapLibreView.tsx').then(
    (loaded) => ({ default: loaded.MapLibreView }),
    () => ({ default: () => <NoMap cause="download" /> }),
  ),
);

export function lazyMap(tilesUrl: string): ComponentType<MapViewProps> {
  return function MapView(props) {
    return (
      <Suspense>
        <MapLibreView {...props} tilesUrl={tilesUrl} />
      </Suspense>
    );
  };
}
