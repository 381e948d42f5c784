import { StyleSheet, View } from 'react-native';
import { Row } from './Row.tsx';
import { RADIUS, useTheme } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is a switch as a whole, so that a thumb need not find the knob. */
export function Toggle({ label, detail, value, onChange }: Props) {
  const theme = useTheme();
  const track = (
    <View style={[styles.track, { backgroundColor: value ? theme.action : theme.outline }]}>
      <View style={[styles.knob, value && styles.on, { backgroundColor: theme.surface }]} />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <Row title={label} detail={detail} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.round },
  knob: { width: 22, height: 22, borderRadius: RADIUS.round },
  on: { alignSelf: 'flex-end' },
});
