import type { Point } from '@changing-table/core/geo';
import type { Services } from '../../services.ts';

export interface Destination extends Point {
  name: string;
}

export interface NavLink {
  id: string;
  name: string;
  url: string;
}

export const WEB_FALLBACK = 'web';

/** Each link holds the destination alone, and asks for walking where the app takes that. */
export function navLinks(platform: Services['platform'], to: Destination): NavLink[] {
  const [lat, lon, name] = [to.lat.toFixed(6), to.lon.toFixed(6), encodeURIComponent(to.name)];
  const waze = `waze://?ll=${lat},${lon}&navigate=yes`;
  // Its route link demands an origin, so it gets a pin. `ll` must come before `n`.
  const organicPin = `map?v=1&ll=${lat},${lon}&n=${name}`;

  const apps: (Omit<NavLink, 'url'> & Partial<Record<Services['platform'], string>>)[] = [
    {
      id: 'apple',
      name: 'Apple Maps',
      ios: `maps://?daddr=${lat},${lon}&dirflg=w`,
      web: `https://maps.apple.com/directions?destination=${lat},${lon}&mode=walking`,
    },
    {
      id: 'google',
      name: 'Google Maps',
      ios: `comgooglemaps://?daddr=${lat},${lon}&directionsmode=walking`,
      android: `google.navigation:q=${lat},${lon}&mode=w`,
      web: `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lon}&travelmode=walking`,
    },
    {
      id: 'waze',
      name: 'Waze',
      ios: waze,
      android: waze,
      web: `https://waze.com/ul?ll=${lat},${lon}&navigate=yes`,
    },
    {
      id: 'organic',
      name: 'Organic Maps',
      ios: `om://${organicPin}`,
      android: `om://${organicPin}`,
      web: `https://omaps.app/${organicPin}`,
    },
    {
      id: 'osmand',
      name: 'OsmAnd',
      android: `osmand.api://navigate?dest_lat=${lat}&dest_lon=${lon}&dest_name=${name}&profile=pedestrian`,
    },
  ];

  return [
    ...apps.flatMap(({ id, name, [platform]: url }) => (url ? [{ id, name, url }] : [])),
    {
      id: WEB_FALLBACK,
      name: 'openstreetmap.org',
      url: `https://www.openstreetmap.org/directions?engine=fossgis_osrm_foot&to=${lat}%2C${lon}`,
    },
  ];
}
