import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ART_BOX, type Art } from './pin-art.ts';

export function Drawing({ size, paths }: Art) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={ART_BOX}>
        {paths.map((path) => (
          <Path key={path.d} {...path} strokeLinecap="round" strokeLinejoin="round" />
        ))}
      </Svg>
    </View>
  );
}
