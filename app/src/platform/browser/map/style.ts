import type { Feature, FeatureCollection } from 'geojson';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { MapViewProps } from '../../../ui/map-view.ts';
import type { Palette } from '../../../ui/palette.ts';
import { byZoom, isOneOf, nameLayer, streetLayers } from './street-layers.ts';

export const NOTHING: FeatureCollection = { type: 'FeatureCollection', features: [] };

const METRES_A_POINT_AT_ZOOM_0 = 40_075_017 / 512;

const tiles = (layer: string) => ({ source: 'tiles', 'source-layer': layer });
const roads = (...classes: string[]) => ({
  ...tiles('transportation'),
  filter: isOneOf('class', classes),
});
const saved = (kind: string) => ({ source: 'streets', filter: isOneOf('kind', [kind]) });

/** A quiet map on the OpenMapTiles schema. It names no glyphs, so labels use the device's fonts. */
export function mapStyle({ map: colours, action }: Palette, attempt = 0): StyleSpecification {
  const places = (classes: string[], size: number, minzoom: number, maxzoom: number) =>
    nameLayer(`place-${classes[0]}`, colours, {
      ...tiles('place'),
      filter: isOneOf('class', classes),
      minzoom,
      maxzoom,
      layout: { 'text-size': size, 'text-max-width': 7, 'text-padding': 12 },
    });

  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      // MapLibre asks for failed tiles again only when their source has changed.
      tiles: {
        type: 'vector',
        tiles: [`tiles://${attempt}/{z}/{x}/{y}`],
        maxzoom: 14,
        sparse: true,
      },
      streets: { type: 'geojson', data: NOTHING, maxzoom: 15 },
      accuracy: { type: 'geojson', data: NOTHING },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colours.land } },
      {
        id: 'grid',
        type: 'background',
        layout: { visibility: 'none' },
        // The picture is named by its colour.
        paint: { 'background-pattern': colours.grid },
      },
      ...groundLayers(colours),
      ...streetLayers('saved', colours, {
        water: saved('water'),
        path: saved('path'),
        street: saved('street'),
        main: saved('main'),
        names: { source: 'streets' },
      }),
      ...streetLayers('tiled', colours, {
        water: { ...tiles('waterway'), filter: ['!=', ['get', 'brunnel'], 'tunnel'] },
        path: roads('path', 'track', 'service'),
        street: roads('minor', 'tertiary', 'busway'),
        main: roads('motorway', 'trunk', 'primary', 'secondary'),
        names: {
          ...tiles('transportation_name'),
          filter: ['!', isOneOf('class', ['rail', 'transit', 'ferry', 'aerialway'])],
        },
      }),
      places(['suburb', 'quarter', 'village'], 12, 11, 14),
      places(['town'], 13, 8, 14),
      places(['city'], 15, 3, 12),
      places(['country'], 13, 1, 6),
      {
        id: 'accuracy',
        type: 'circle',
        source: 'accuracy',
        paint: {
          'circle-color': action,
          'circle-opacity': 0.14,
          'circle-radius': [
            'interpolate',
            ['exponential', 2],
            ['zoom'],
            0,
            ['get', 'radius'],
            20,
            ['*', ['get', 'radius'], 2 ** 20],
          ],
        },
      },
    ],
  };
}

function groundLayers(colours: Palette['map']): LayerSpecification[] {
  const fill = (layer: string, colour: string) =>
    ({ id: layer, type: 'fill', ...tiles(layer), paint: { 'fill-color': colour } }) as const;
  return [
    { ...fill('landcover', colours.park), filter: isOneOf('class', ['grass', 'wood']) },
    {
      ...fill('landuse', colours.park),
      filter: isOneOf('class', ['cemetery', 'pitch', 'playground', 'zoo']),
    },
    fill('water', colours.water),
    { ...fill('building', colours.building), minzoom: 13 },
    {
      id: 'border',
      type: 'line',
      ...tiles('boundary'),
      filter: ['all', ['==', ['get', 'admin_level'], 2], ['!=', ['get', 'maritime'], 1]],
      paint: { 'line-color': colours.rail },
    },
    {
      id: 'rail',
      type: 'line',
      ...tiles('transportation'),
      filter: ['all', isOneOf('class', ['rail']), ['!=', ['get', 'brunnel'], 'tunnel']],
      minzoom: 11,
      paint: { 'line-color': colours.rail, 'line-width': byZoom(0.4, 2) },
    },
  ];
}

export function accuracyCircle({
  lat,
  lon,
  accuracyM,
}: NonNullable<MapViewProps['user']>): Feature {
  const radius = (accuracyM ?? 0) / METRES_A_POINT_AT_ZOOM_0 / Math.cos((lat * Math.PI) / 180);
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { radius },
  };
}
