import type { Map as MapLibre } from 'maplibre-gl';
import type { KeyboardEvent } from 'react';
import { Flag } from '../../../ui/Flag.tsx';
import type { MapViewProps } from '../../../ui/map-view.ts';
import { Marker } from './Marker.tsx';
import { pointOf } from './point-of.ts';

const STEP = 8;
const STEPS: Record<string, [right: number, down: number]> = {
  ArrowLeft: [-STEP, 0],
  ArrowRight: [STEP, 0],
  ArrowUp: [0, -STEP],
  ArrowDown: [0, STEP],
};

type Props = NonNullable<MapViewProps['flag']> & { map: MapLibre };

export function FlagMarker({ map, lat, lon, label, onDrag }: Props) {
  function nudge(event: KeyboardEvent) {
    const step = STEPS[event.key];
    if (!step) return;
    // Or the same key would pan the map as well.
    event.stopPropagation();
    event.preventDefault();
    const { x, y } = map.project([lon, lat]);
    onDrag?.(pointOf(map.unproject([x + step[0], y + step[1]])));
  }

  return (
    <Marker map={map} lat={lat} lon={lon} kind="flag" onDrag={onDrag}>
      {onDrag ? (
        <button type="button" aria-label={label} onKeyDownCapture={nudge}>
          <Flag />
        </button>
      ) : (
        <div role="img" aria-label={label}>
          <Flag />
        </div>
      )}
    </Marker>
  );
}
