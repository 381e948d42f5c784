import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { RADIUS, useTheme } from './theme.ts';

const TONES = {
  neutral: { fill: 'sunken', ink: 'text' },
  good: { fill: 'greenTint', ink: 'green' },
  warning: { fill: 'warningTint', ink: 'warning' },
  bad: { fill: 'redTint', ink: 'red' },
} as const;

export type Tone = keyof typeof TONES;

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const theme = useTheme();
  const { fill, ink } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: theme[fill] }]}>
      <Text variant="label" colour={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADIUS.round },
  label: { fontSize: 13 },
});
