import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Circle, Marker } from 'react-native-maps';
import { MARKER_IMAGES } from '../../../../assets/markers/images.ts';
import type { MapViewProps } from '../../../ui/map-view.ts';
import { Pin } from '../../../ui/Pin.tsx';
import { flagArt } from '../../../ui/pin-art.ts';
import { useTheme } from '../../../ui/theme.ts';
import { imageName, MARKER_SIDE } from './image-name.ts';
import { latLngOf, pointOf } from './region.ts';

/** Apple Maps centres a marker unless told otherwise; Google Maps stands it on its point. */
const CENTRE = { x: 0.5, y: 0.5 };
const LAYERS = { grey: 1, red: 2, cluster: 3, green: 4, selected: 5, flag: 6 };

interface TableMarkersProps extends Pick<MapViewProps, 'markers'> {
  onPress: MapViewProps['onMarkerPress'];
}

/** Pins are images, because Android keeps only the hue of a `pinColor`, and grey comes out red. */
export function TableMarkers({ markers, onPress }: TableMarkersProps) {
  const theme = useTheme();
  const isSpoken = useScreenReader();

  return markers.map(({ key, label, look, ...point }) => {
    const marker = {
      coordinate: latLngOf(point),
      anchor: CENTRE,
      title: isSpoken ? label : undefined,
      stopPropagation: true,
      onPress: () => onPress?.(key),
    };
    return look.kind === 'table' ? (
      <Marker
        key={key}
        {...marker}
        image={MARKER_IMAGES[imageName(look, theme)]}
        zIndex={LAYERS[look.selected ? 'selected' : look.colour]}
      />
    ) : (
      // Android turns the view into a picture, so a new look needs a new marker.
      <Marker key={`${key} ${look.count} ${theme.dark}`} {...marker} zIndex={LAYERS.cluster}>
        <View collapsable={false} style={styles.cluster}>
          <Pin look={look} />
        </View>
      </Marker>
    );
  });
}

export function UserMarker({ accuracyM, ...point }: NonNullable<MapViewProps['user']>) {
  const theme = useTheme();
  return (
    <>
      {accuracyM ? (
        <Circle
          center={latLngOf(point)}
          radius={accuracyM}
          fillColor={`${theme.action}26`}
          strokeColor="transparent"
        />
      ) : null}
      <Marker
        coordinate={latLngOf(point)}
        anchor={CENTRE}
        image={MARKER_IMAGES[imageName('user', theme)]}
      />
    </>
  );
}

export function FlagMarker({ label, onDrag, ...point }: NonNullable<MapViewProps['flag']>) {
  const theme = useTheme();
  const isSpoken = useScreenReader();
  return (
    <Marker
      coordinate={latLngOf(point)}
      centerOffset={{ x: 0, y: -flagArt(theme).size / 2 }}
      image={MARKER_IMAGES[imageName('flag', theme)]}
      title={isSpoken ? label : undefined}
      zIndex={LAYERS.flag}
      stopPropagation
      draggable={onDrag !== undefined}
      onDragEnd={({ nativeEvent }) => onDrag?.(pointOf(nativeEvent.coordinate))}
    />
  );
}

/** Both maps read out only a marker's title, which also opens a bubble that nobody else needs. */
function useScreenReader(): boolean {
  const [isOn, setOn] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setOn);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setOn);
    return () => subscription.remove();
  }, []);
  return isOn;
}

const styles = StyleSheet.create({
  cluster: {
    width: MARKER_SIDE,
    height: MARKER_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
