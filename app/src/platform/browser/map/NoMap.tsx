import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../features/language/i18n.ts';
import { Text } from '../../../ui/Text.tsx';

export function NoMap({ cause }: { cause: 'download' | 'graphics' }) {
  return (
    <View role="status" style={[StyleSheet.absoluteFill, styles.centre]}>
      <Text colour="muted" style={styles.text}>
        {cause === 'download'
          ? i18n.t('The map could not be loaded. Use Nearest, or reload the page when online.')
          : i18n.t('The map needs WebGL, which is off in this browser. Nearest works without it.')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', padding: 32 },
  text: { textAlign: 'center' },
});
