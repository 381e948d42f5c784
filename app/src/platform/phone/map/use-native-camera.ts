import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { default as NativeMap, Region } from 'react-native-maps';
import type { MapViewProps } from '../../../ui/map-view.ts';
import { cameraOf, regionOf, viewportOf, type Size } from './region.ts';

const MOVE_MS = 350;
const UNDER_WAY_MS = 3 * MOVE_MS;

/** The props that make a native map follow `camera` and report where it looks. */
export function useNativeCamera(props: MapViewProps, size: Size) {
  const { camera, coveredBottom, onViewportChange } = props;
  const ref = useRef<NativeMap>(null);
  const latest = useRef(camera);
  const askedAt = useRef(0);
  const [instance, setInstance] = useState({ key: 0, opening: camera, isReady: false });

  const move = useEffectEvent(() => {
    if (!instance.isReady || Date.now() - askedAt.current > UNDER_WAY_MS) return;
    ref.current?.animateToRegion(regionOf(camera, size), MOVE_MS);
  });

  // Apple Maps reports neither where it opens nor a long jump, so the goal is reported from here.
  const follow = useEffectEvent(() => {
    latest.current = camera;
    onViewportChange(viewportOf(camera, size));
    askedAt.current = Date.now();
  });
  useEffect(() => follow(), [camera]);
  // New padding stops a move halfway, as when the nearest card appears just after the first fix.
  useEffect(() => move(), [camera, coveredBottom]);

  function onMapReady() {
    if (instance.isReady) {
      // Back on screen, Android's map adds every marker again and leaves the old ones, whose
      // colours never change. A new map has no such false greens.
      return setInstance({ key: instance.key + 1, opening: latest.current, isReady: false });
    }
    setInstance({ ...instance, isReady: true });
    if (latest.current !== instance.opening) ref.current?.setRegion(regionOf(latest.current, size));
  }

  function onRegionChangeComplete(region: Region) {
    latest.current = cameraOf(region, size, Platform.OS);
    onViewportChange(viewportOf(latest.current, size));
  }

  const initialRegion = regionOf(instance.opening, size);
  return { key: instance.key, ref, initialRegion, onMapReady, onRegionChangeComplete };
}
