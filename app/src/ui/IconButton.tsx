import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon.tsx';
import { floating, RADIUS, useTheme } from './theme.ts';
import { Touchable, type TouchableProps } from './Touchable.tsx';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: Glyph;
  variant?: 'plain' | 'sunken' | 'tinted' | 'floating';
}

export function IconButton({ label, icon, variant = 'plain', style, ...rest }: Props) {
  const theme = useTheme();
  const look = {
    plain: null,
    sunken: { backgroundColor: theme.sunken },
    tinted: [styles.large, { backgroundColor: theme.actionTint, borderRadius: RADIUS.control }],
    floating: [styles.large, floating(theme)],
  }[variant];
  return (
    <Touchable aria-label={label} {...rest} style={[styles.button, look, style]}>
      <Icon glyph={icon} colour={variant === 'plain' || variant === 'sunken' ? 'text' : 'action'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  large: { minWidth: 52, minHeight: 52 },
});
