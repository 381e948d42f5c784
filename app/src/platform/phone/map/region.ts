import { boxOf, latOfNorthing, northingOf, wrapLon, type Point } from '@changing-table/core/geo';
import type { LatLng, Region } from 'react-native-maps';
import type { Camera, Viewport } from '../../../ui/map-view.ts';

export interface Size {
  width: number;
  height: number;
}

const degreesPerPoint = (zoom: number) => 360 / 512 / 2 ** zoom;

/** Android would wrap the edges of a whole turn onto each other. */
const WIDEST = 340;

export const latLngOf = ({ lat, lon }: Point): LatLng => ({ latitude: lat, longitude: lon });

export const pointOf = ({ latitude, longitude }: LatLng): Point => ({
  lat: latitude,
  lon: wrapLon(longitude),
});

/** Both maps fit the whole region in, so a flat one lets the width alone set the zoom. */
export function regionOf({ lat, lon, zoom }: Camera, { width }: Size): Region {
  const longitudeDelta = Math.min(WIDEST, width * degreesPerPoint(zoom));
  const latitude = Math.max(-85, Math.min(85, lat));
  return { latitude, longitude: wrapLon(lon), longitudeDelta, latitudeDelta: longitudeDelta / 100 };
}

export function cameraOf(region: Region, { width }: Size, platform: string): Camera {
  const { latitude, latitudeDelta, longitudeDelta } = region;
  // Android subtracts west from east across the date line too, and its centre is the mean of the
  // top and bottom edges, which is not the middle of the screen.
  const span = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  const edges = northingOf(latitude - latitudeDelta / 2) + northingOf(latitude + latitudeDelta / 2);
  return {
    lat: platform === 'android' ? latOfNorthing(edges / 2) : latitude,
    lon: wrapLon(region.longitude),
    // Rounded, so that zoom 15 does not come back as 14.999 and cluster like 14.
    zoom: Number(Math.log2((width * degreesPerPoint(0)) / span).toFixed(2)),
  };
}

export function viewportOf({ lat, lon, zoom }: Camera, { width, height }: Size): Viewport {
  const across = (width / 2) * degreesPerPoint(zoom);
  const up = (height / 2) * degreesPerPoint(zoom);
  const [south, north] = [latOfNorthing(northingOf(lat) - up), latOfNorthing(northingOf(lat) + up)];
  return { lat, lon, zoom, box: boxOf(south, lon - across, north, lon + across) };
}
