import type { Map as MapLibre } from 'maplibre-gl';
import { memo } from 'react';
import { shallow } from 'zustand/shallow';
import type { MapMarker } from '../../../ui/map-view.ts';
import { Pin } from '../../../ui/Pin.tsx';
import { Marker } from './Marker.tsx';

interface Props {
  map: MapLibre;
  markers: readonly MapMarker[];
  onPress?: (key: string) => void;
}

/** Each move brings new marker objects, though nearly all look as they did. */
const SteadyPin = memo(Pin, (before, after) => shallow(before.look, after.look));

export function PinMarkers({ map, markers, onPress }: Props) {
  return markers.map(({ key, lat, lon, label, look }) => (
    <Marker key={key} map={map} lat={lat} lon={lon} kind="pin">
      <button
        type="button"
        aria-label={label}
        aria-current={look.kind === 'table' && look.selected}
        disabled={!onPress}
        onClick={() => onPress?.(key)}
      >
        <SteadyPin look={look} />
      </button>
    </Marker>
  ));
}
