import { boxOf } from '@changing-table/core/geo';
import { Map as MapLibre, setWorkerUrl, type StyleSpecification } from 'maplibre-gl';
import type { Stop } from '../../../services.ts';
import type { Camera, Viewport } from '../../../ui/map-view.ts';
import { DARK, LIGHT } from '../../../ui/palette.ts';
import { gridSquare } from './grid.ts';
import { pointOf } from './point-of.ts';
import { watchPresses, type PressListeners } from './presses.ts';
import { serveTiles, watchTiles } from './tiles.ts';

setWorkerUrl('/workers/maplibre-gl-worker.mjs');

interface Options extends PressListeners {
  tilesUrl: string;
  camera: Camera;
  style: StyleSpecification;
  /** Called once the style can be changed, which waits for no request. */
  onReady: (map: MapLibre) => void;
  onFailure: () => void;
  onViewportChange: (viewport: Viewport) => void;
  onTilesChange: (available: boolean) => void;
}

export function createMap(container: HTMLElement, options: Options): Stop | undefined {
  serveTiles(options.tilesUrl);
  let map: MapLibre;
  try {
    map = northUpMap(container, options);
  } catch {
    options.onFailure();
    return undefined;
  }

  function reportViewport() {
    // On a hidden tab MapLibre assumes a size of its own.
    if (container.clientHeight === 0) return;
    const edges = map.getBounds();
    const box = boxOf(edges.getSouth(), edges.getWest(), edges.getNorth(), edges.getEast());
    options.onViewportChange({ ...pointOf(map.getCenter()), zoom: map.getZoom(), box });
  }

  void map.once('style.load', () => {
    for (const colour of [LIGHT.map.grid, DARK.map.grid]) map.addImage(colour, gridSquare(colour));
    options.onReady(map);
  });
  map.on('moveend', reportViewport);
  reportViewport();
  const stops = [watchPresses(map, options), watchTiles(map, options.onTilesChange)];

  return () => {
    for (const stop of stops) stop();
    map.remove();
  };
}

function northUpMap(container: HTMLElement, { camera, style }: Options): MapLibre {
  const map = new MapLibre({
    container,
    style,
    center: [camera.lon, camera.lat],
    zoom: camera.zoom,
    maxZoom: 20,
    maxPitch: 0,
    dragRotate: false,
    touchPitch: false,
    attributionControl: false,
    validateStyle: false,
    ...(matchMedia('(prefers-reduced-motion: reduce)').matches && { fadeDuration: 0 }),
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}

/** Glides to what is in sight, unless the user prefers reduced motion, and jumps to all else. */
export function moveTo(map: MapLibre, { lat, lon, zoom }: Camera): void {
  const from = map.getCenter();
  if (from.lat === lat && from.lng === lon && map.getZoom() === zoom) return;
  const inSight = map.getBounds().contains([lon, lat]) && Math.abs(zoom - map.getZoom()) <= 4;
  map.easeTo({ center: [lon, lat], zoom, duration: 300, animate: inSight });
}
