import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from './theme.ts';

export function ProgressBar({ label, percent }: { label: string; percent: number }) {
  const theme = useTheme();
  const shown = Math.floor(Math.min(100, percent));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={shown}
      style={[styles.bar, { backgroundColor: theme.line }]}
    >
      <View style={[styles.bar, { width: `${shown}%`, backgroundColor: theme.action }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, borderRadius: RADIUS.round } });
