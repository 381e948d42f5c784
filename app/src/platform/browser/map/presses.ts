import type { Point } from '@changing-table/core/geo';
import type { Map as MapLibre } from 'maplibre-gl';
import type { Stop } from '../../../services.ts';
import { listen } from '../listen.ts';
import { pointOf } from './point-of.ts';

const LONG_PRESS_MS = 500;
/** How far, in pixels, a resting finger may wander. */
const TREMBLE = 8;

export interface PressListeners {
  onPress: (point: Point) => void;
  onLongPress: (point: Point) => void;
}

/** Presses on the map itself, by finger, pen or mouse. One on a marker is the marker's own. */
export function watchPresses(map: MapLibre, { onPress, onLongPress }: PressListeners): Stop {
  const canvas = map.getCanvas();
  let down: PointerEvent | undefined;
  let wasLong = false;
  let timer: number | undefined;
  const cancel = () => clearTimeout(timer);

  map.on('click', ({ originalEvent, lngLat }) => {
    if (originalEvent.target === canvas && !wasLong) onPress(pointOf(lngLat));
  });

  const stops = [
    cancel,
    listen<PointerEvent>(canvas, 'pointerdown', (event) => {
      cancel();
      [down, wasLong] = [event, false];
      if (!event.isPrimary || event.button !== 0) return;
      const point = pointOf(map.unproject([event.offsetX, event.offsetY]));
      timer = window.setTimeout(() => {
        wasLong = true;
        onLongPress(point);
      }, LONG_PRESS_MS);
    }),
    listen<PointerEvent>(window, 'pointermove', ({ clientX, clientY }) => {
      if (down && Math.hypot(clientX - down.clientX, clientY - down.clientY) > TREMBLE) cancel();
    }),
    listen(window, ['pointerup', 'pointercancel'], cancel),
    // Lifting the finger would otherwise click whatever the long press opened under it.
    listen(canvas, 'touchend', (event) => wasLong && event.cancelable && event.preventDefault()),
    listen(canvas, 'contextmenu', (event) => event.preventDefault()),
  ];
  return () => stops.forEach((stop) => stop());
}
