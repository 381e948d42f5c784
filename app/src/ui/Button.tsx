import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon.tsx';
import { Text } from './Text.tsx';
import { floating, RADIUS, useTheme } from './theme.ts';
import { Touchable, type TouchableProps } from './Touchable.tsx';

const COLOURS = {
  primary: { fill: 'action', ink: 'onAction' },
  tinted: { fill: 'actionTint', ink: 'action' },
  floating: { fill: 'surface', ink: 'text' },
  link: { fill: null, ink: 'action' },
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof COLOURS;
  icon?: Glyph;
  small?: boolean;
  busy?: boolean;
}

export function Button({ label, variant = 'primary', icon, small, busy, style, ...rest }: Props) {
  const theme = useTheme();
  const { fill, ink } = COLOURS[variant];
  const large = !small && (variant === 'primary' || variant === 'tinted');
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={busy || rest.disabled}
      style={[
        styles.button,
        large && styles.large,
        fill ? { backgroundColor: theme[fill] } : styles.link,
        variant === 'floating' && [styles.round, floating(theme)],
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={theme[ink]} />}
      {icon && !busy && <Icon glyph={icon} colour={ink} size={18} />}
      <Text variant={large ? 'strong' : 'label'} colour={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  large: { minHeight: 52 },
  link: { paddingHorizontal: 0 },
  round: { borderRadius: RADIUS.round },
  label: { flexShrink: 1, textAlign: 'center' },
});
