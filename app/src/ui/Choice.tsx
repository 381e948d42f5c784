import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { RADIUS, useTheme } from './theme.ts';
import { Touchable } from './Touchable.tsx';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Leaves a gap above an option of another kind than the rest. */
  apart?: boolean;
}

export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function Choice<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              option.apart && styles.apart,
              chosen
                ? { backgroundColor: theme.actionTint, borderColor: theme.action }
                : { backgroundColor: theme.surface, borderColor: theme.line },
            ]}
          >
            <View
              style={[
                styles.radio,
                chosen
                  ? { borderWidth: 7, borderColor: theme.action }
                  : { borderWidth: 2, borderColor: theme.outline },
              ]}
            />
            <View style={styles.words}>
              <Text style={styles.label}>{option.label}</Text>
              {option.detail ? <Text variant="detail">{option.detail}</Text> : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  apart: { marginTop: 10 },
  radio: { width: 22, height: 22, borderRadius: RADIUS.round },
  words: { flex: 1 },
  label: { fontWeight: '500' },
});
