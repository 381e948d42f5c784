import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';
import type { GeoJSONSource, Map as MapLibre } from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo, useReducer, useRef, useState } from 'react';
import type { MapViewProps } from '../../../ui/map-view.ts';
import { useTheme } from '../../../ui/theme.ts';
import { UserDot } from '../../../ui/UserDot.tsx';
import { network } from '../network.ts';
import { createMap, moveTo } from './create-map.ts';
import { FlagMarker } from './FlagMarker.tsx';
import { Marker } from './Marker.tsx';
import { NoMap } from './NoMap.tsx';
import { PinMarkers } from './PinMarkers.tsx';
import { accuracyCircle, mapStyle, NOTHING } from './style.ts';
import { creditFor } from './tiles.ts';

export function MapLibreView(props: MapViewProps & { tilesUrl: string }) {
  const { tilesUrl, camera, label, markers, user, flag, streets = NOTHING } = props;
  const palette = useTheme();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre>();
  const [hasTiles, setHasTiles] = useState(true);
  const [canDraw, setCanDraw] = useState(true);
  const [attempt, tryTilesAgain] = useReducer((count: number) => count + 1, 0);
  const style = useMemo(() => mapStyle(palette, attempt), [palette, attempt]);
  const hasStreets = hasTiles || streets.features.length > 0;
  const credit = canDraw && hasStreets ? creditFor(tilesUrl) : undefined;
  const latest = useEffectEvent(() => ({ ...props, style }));

  useEffect(() => {
    if (!container.current) return;
    return createMap(container.current, {
      tilesUrl,
      camera: latest().camera,
      style: latest().style,
      onReady: setMap,
      onFailure: () => setCanDraw(false),
      onViewportChange: (viewport) => latest().onViewportChange(viewport),
      onPress: (point) => latest().onPress?.(point),
      onLongPress: (point) => latest().onLongPress?.(point),
      onTilesChange(available) {
        setHasTiles(available);
        latest().onTilesChange?.(available);
      },
    });
  }, [tilesUrl]);

  useEffect(() => map && moveTo(map, camera), [map, camera]);
  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);
  useEffect(() => latest().onCreditChange?.(credit), [credit]);
  useEffect(() => (hasTiles ? undefined : network.onReconnect(tryTilesAgain)), [hasTiles]);

  // A new style resets what the three effects after it set, so they follow it.
  useEffect(() => void map?.setStyle(style), [map, style]);
  useEffect(() => {
    map?.setLayoutProperty('grid', 'visibility', hasStreets ? 'none' : 'visible');
  }, [map, style, hasStreets]);
  useEffect(() => {
    void map?.getSource<GeoJSONSource>('streets')?.setData(streets);
  }, [map, style, streets]);
  useEffect(() => {
    void map?.getSource<GeoJSONSource>('accuracy')?.setData(user ? accuracyCircle(user) : NOTHING);
  }, [map, style, user]);

  if (!canDraw) return <NoMap cause="graphics" />;
  return (
    <div className="map" style={{ background: palette.map.land, color: palette.action }}>
      <div ref={container} className="map-surface" />
      {map && (
        <>
          {user && (
            <Marker map={map} lat={user.lat} lon={user.lon} kind="user">
              <UserDot />
            </Marker>
          )}
          <PinMarkers map={map} markers={markers} onPress={props.onMarkerPress} />
          {flag && <FlagMarker map={map} {...flag} />}
        </>
      )}
    </div>
  );
}
