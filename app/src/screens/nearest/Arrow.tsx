import { useFocusEffect } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, useTheme } from '../../ui/theme.ts';
import { useFeatures } from '../frame/features.ts';

/** Points at the table as the phone is held. With no compass, north is up and marked as such. */
export function Arrow({ bearing }: { bearing: number }) {
  const { services, location } = useFeatures();
  const theme = useTheme();
  const [compass, setCompass] = useState<number | null>(null);
  useFocusEffect(
    useCallback(
      () => services.location.watchHeading((degrees) => setCompass(Math.round(degrees))),
      [services],
    ),
  );
  // From a picked point, the way that the phone faces means nothing.
  const heading = useStore(location.store, ({ picked }) => picked) ? null : compass;

  return (
    <View aria-hidden style={[styles.dial, { backgroundColor: theme.actionTint }]}>
      {heading === null && (
        <Text colour="action" allowFontScaling={false} style={styles.north}>
          {i18n.t('N')}
        </Text>
      )}
      <View
        testID="arrow"
        style={{ transform: [{ rotate: `${Math.round(bearing) - (heading ?? 0)}deg` }] }}
      >
        <Icon glyph={ArrowUp} colour="action" size={40} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  north: { position: 'absolute', top: 2, fontSize: 10, lineHeight: 13, fontWeight: '700' },
});
