import { useCallback, useEffect, useRef, useState } from 'react';
import { qualityOf } from '../../features/location/fix-quality.ts';
import type { Camera, Viewport } from '../../ui/map-view.ts';
import { useFeatures } from '../frame/features.ts';
import { differs, STREET_ZOOM, WORLD_VIEW } from './cameras.ts';

/** Back within this time, the user is still busy with what they were looking at. */
const SAME_VISIT_MS = 15 * 60_000;

/** Where the map looks: where it was left, and on a new visit at the user, once they are found. */
export function useCamera() {
  const { settings, location, services } = useFeatures();
  const [opening] = useState<Camera>(() => settings.store.getState().lastViewport ?? WORLD_VIEW);
  const [camera, setCamera] = useState(opening);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const awaitsFix = useRef(false);

  const moveTo = useCallback((next: Camera) => {
    awaitsFix.current = false;
    setCamera(next);
  }, []);

  const moveToUser = useCallback(() => {
    const { fix } = location.store.getState();
    if (fix) moveTo({ lat: fix.lat, lon: fix.lon, zoom: STREET_ZOOM });
    awaitsFix.current = !fix || qualityOf(fix, Date.now()) === 'stale';
  }, [location, moveTo]);

  useEffect(() => {
    function beginVisit() {
      const movedAt = settings.store.getState().lastViewport?.movedAt ?? 0;
      if (Math.abs(Date.now() - movedAt) > SAME_VISIT_MS) moveToUser();
    }
    beginVisit();
    const stops = [
      services.lifecycle.onChange((inFront) => inFront && beginVisit()),
      location.store.subscribe(
        ({ fix }, before) => fix !== before.fix && awaitsFix.current && moveToUser(),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, [settings, location, services, moveToUser]);

  function onViewportChange(next: Viewport) {
    setViewport(next);
    const hasMoved = viewport ? differs(next, viewport) : camera !== opening;
    if (!hasMoved) return;
    // The user has moved the map themselves, so a late fix must not pull it away.
    if (differs(next, camera)) awaitsFix.current = false;
    const { lat, lon, zoom } = next;
    // A viewport that cannot be stored is not worth a toast at every pan.
    settings.update({ lastViewport: { lat, lon, zoom, movedAt: Date.now() } }).catch(() => {});
  }

  return { camera, viewport, moveTo, moveToUser, onViewportChange };
}
