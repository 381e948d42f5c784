import type { ComponentRef, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type Glyph } from './Icon.tsx';
import { Text } from './Text.tsx';
import { RADIUS, TARGET, useTheme } from './theme.ts';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Stands in for the visible label. */
  icon?: Glyph;
  /** An icon button inside the field's far end. */
  action?: ReactNode;
  hint?: string;
  error?: string | null;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function Field({ label, icon, action, hint, error, ...rest }: Props) {
  const theme = useTheme();
  return (
    <View style={styles.field}>
      {!icon && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View>
        <TextInput
          aria-label={label}
          placeholderTextColor={theme.muted}
          {...rest}
          style={[
            styles.input,
            { paddingLeft: icon ? TARGET : 14, paddingRight: action ? TARGET + 4 : 14 },
            { color: theme.text, backgroundColor: theme.surface },
            { borderColor: error ? theme.red : theme.outline },
          ]}
        />
        {icon && (
          <View style={[styles.inside, styles.icon]}>
            <Icon glyph={icon} colour="muted" />
          </View>
        )}
        {action ? <View style={[styles.inside, styles.action]}>{action}</View> : null}
      </View>
      {error ? (
        <Text role="alert" variant="detail" colour="red">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="detail">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { minHeight: 52, fontSize: 17, borderWidth: 1, borderRadius: RADIUS.control },
  inside: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  icon: { left: 14, pointerEvents: 'none' },
  action: { right: 4 },
});
