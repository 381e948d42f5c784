import type { Colour } from '@changing-table/core/colour';
import { StyleSheet, View } from 'react-native';
import { Drawing } from './Drawing.tsx';
import type { MarkerLook } from './map-view.ts';
import { pinArt } from './pin-art.ts';
import { Text } from './Text.tsx';
import { useTheme } from './theme.ts';

export function Pin({ look }: { look: MarkerLook }) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Drawing {...pinArt(look, theme)} />
      {look.kind === 'cluster' && (
        <View style={[StyleSheet.absoluteFill, styles.centre]}>
          <Text variant="label" allowFontScaling={false} style={styles.count}>
            {look.count < 1000 ? look.count : `${Math.floor(look.count / 1000)}k`}
          </Text>
        </View>
      )}
    </View>
  );
}

/** A table's disc in a row or a sheet, where all colours have one size. */
export function Disc({ colour, pending = false }: { colour: Colour; pending?: boolean }) {
  const theme = useTheme();
  return (
    <Drawing {...pinArt({ kind: 'table', colour, pending, selected: false }, theme)} size={36} />
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  count: { fontSize: 13, fontWeight: '700' },
});
