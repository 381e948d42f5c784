import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './Choice.tsx';
import { Text } from './Text.tsx';
import { floating, RADIUS, useTheme } from './theme.ts';
import { Touchable } from './Touchable.tsx';

/** A choice between a few short options, side by side. */
export function Segmented<Value>(props: ChoiceProps<Value> & { overMap?: boolean }) {
  const theme = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[
        styles.track,
        { backgroundColor: theme.surface, borderColor: theme.line },
        props.overMap && floating(theme),
      ]}
    >
      {props.options.map(({ value, label }) => {
        const chosen = value === props.value;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={chosen}
            onPress={() => props.onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && { backgroundColor: theme.text }]}>
              <Text variant="strong" colour={chosen ? 'surface' : 'text'}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  target: { padding: 3, borderRadius: RADIUS.sheet },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 16, borderRadius: 20 },
});
