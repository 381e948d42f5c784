import { memo } from 'react';
import { Polyline } from 'react-native-maps';
import type { Streets } from '../../../ui/map-view.ts';
import { useTheme } from '../../../ui/theme.ts';

const WIDTHS = { main: 4, street: 2, path: 1, water: 6 };

/** In a middle tone, which shows on the blank grid and on cached tiles alike. */
export const StreetLines = memo(function StreetLines({ streets }: { streets: Streets }) {
  const theme = useTheme();
  // Each line is a native object. Keyed by its course, it outlasts a pan untouched.
  const lines = new Map(streets.features.map((line) => [line.geometry.coordinates.join(), line]));
  return [...lines].map(([key, { geometry, properties }]) => (
    <Polyline
      key={key}
      coordinates={geometry.coordinates.map(([longitude = 0, latitude = 0]) => ({
        latitude,
        longitude,
      }))}
      strokeColor={properties.kind === 'water' ? theme.map.water : `${theme.outline}99`}
      strokeWidth={WIDTHS[properties.kind]}
    />
  ));
});
