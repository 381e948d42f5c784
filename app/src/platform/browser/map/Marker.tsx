import type { Point } from '@changing-table/core/geo';
import { Marker as MapLibreMarker, type Map as MapLibre } from 'maplibre-gl';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { pointOf } from './point-of.ts';

interface Props extends Point {
  map: MapLibre;
  kind: 'pin' | 'user' | 'flag';
  onDrag?: (point: Point) => void;
  children: ReactNode;
}

/** Keeps its children over one spot of the map. */
export function Marker({ map, lat, lon, kind, onDrag, children }: Props) {
  const [marker] = useState(
    () =>
      new MapLibreMarker({
        element: document.createElement('div'),
        className: `map-${kind}`,
        anchor: kind === 'flag' ? 'bottom' : 'center',
      }),
  );

  useLayoutEffect(() => void marker.setLngLat([lon, lat]), [marker, lat, lon]);
  useLayoutEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);
  useEffect(() => {
    marker.setDraggable(onDrag !== undefined);
    const dragging = marker.on('dragend', () => onDrag?.(pointOf(marker.getLngLat())));
    return () => dragging.unsubscribe();
  }, [marker, onDrag]);

  return createPortal(children, marker.getElement());
}
