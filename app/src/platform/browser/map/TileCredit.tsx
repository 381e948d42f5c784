import { StyleSheet } from 'react-native';
import { Text } from '../../../ui/Text.tsx';
import { useTheme } from '../../../ui/theme.ts';

/** Every source that fits our style uses the OpenMapTiles schema, whose licence asks for this. */
export function TileCredit({ tilesUrl, bottom = 28 }: { tilesUrl: string; bottom?: number }) {
  const { map } = useTheme();
  const fromOpenFreeMap = new URL(tilesUrl).hostname.endsWith('.openfreemap.org');
  return (
    <Text variant="caption" style={[styles.credit, { bottom, backgroundColor: map.land }]}>
      {fromOpenFreeMap && 'OpenFreeMap '}© OpenMapTiles
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    left: 12,
    paddingHorizontal: 4,
    borderRadius: 4,
    fontSize: 11,
    pointerEvents: 'none',
  },
});
