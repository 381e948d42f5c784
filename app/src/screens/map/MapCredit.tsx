import { StyleSheet } from 'react-native';
import { i18n } from '../../features/language/i18n.ts';
import { Text } from '../../ui/Text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useStack } from '../frame/routes.ts';

export function MapCredit({ streetsCredit }: { streetsCredit: string | undefined }) {
  const theme = useTheme();
  const stack = useStack();
  const credits = [streetsCredit, i18n.t('© OpenStreetMap contributors')].filter(Boolean);
  return (
    <Touchable onPress={() => stack.navigate('Credits')} style={styles.target}>
      {credits.map((credit) => (
        <Text
          key={credit}
          variant="caption"
          allowFontScaling={false}
          style={[styles.credit, { backgroundColor: theme.map.land }]}
        >
          {credit}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '75%', alignItems: 'flex-start', justifyContent: 'flex-end' },
  credit: { fontSize: 11, paddingHorizontal: 4, borderRadius: 4 },
});
