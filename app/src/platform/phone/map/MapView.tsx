import { useNetworkState } from 'expo-network';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMap from 'react-native-maps';
import type { MapViewProps } from '../../../ui/map-view.ts';
import { useTheme } from '../../../ui/theme.ts';
import { FlagMarker, TableMarkers, UserMarker } from './Markers.tsx';
import { pointOf, type Size } from './region.ts';
import { StreetLines } from './StreetLines.tsx';
import { useNativeCamera } from './use-native-camera.ts';

/** Google Maps throws when its padding leaves no room to fit a region into. */
const MOST_COVERED = 0.4;

export function MapView(props: MapViewProps) {
  const theme = useTheme();
  const [size, setSize] = useState<Size | null>(null);

  // Neither platform's map says whether its tiles arrive.
  const isOnline = useNetworkState().isInternetReachable !== false;
  const reportTiles = useEffectEvent(() => {
    props.onTilesChange?.(isOnline);
  });
  useEffect(() => reportTiles(), [isOnline]);

  return (
    <View
      aria-label={props.label}
      style={[StyleSheet.absoluteFill, { backgroundColor: theme.map.land }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

/**
 * Apple Maps on iOS and Google Maps on Android. Where they have no tiles, not even cached ones,
 * both draw a blank grid. Neither is asked to locate the user: the dot is a marker like any other.
 */
function SizedMap({ size, ...props }: MapViewProps & { size: Size }) {
  const { key, ...camera } = useNativeCamera(props, size);
  const covered = Math.min(props.coveredBottom ?? 0, size.height * MOST_COVERED);
  return (
    <NativeMap
      key={key}
      {...camera}
      style={StyleSheet.absoluteFill}
      // Lifts the maker's logo into view. The same at the top keeps the centre in the middle.
      mapPadding={{ top: covered, bottom: covered, left: 0, right: 0 }}
      showsUserLocation={false}
      showsMyLocationButton={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onPress={({ nativeEvent }) => props.onPress?.(pointOf(nativeEvent.coordinate))}
      onLongPress={({ nativeEvent }) => props.onLongPress?.(pointOf(nativeEvent.coordinate))}
    >
      {props.streets && <StreetLines streets={props.streets} />}
      {props.user && <UserMarker {...props.user} />}
      <TableMarkers markers={props.markers} onPress={props.onMarkerPress} />
      {props.flag && <FlagMarker {...props.flag} />}
    </NativeMap>
  );
}
