import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { ColourRole } from './palette.ts';
import { useTheme } from './theme.ts';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  colour?: ColourRole;
  /** Makes it a heading of this level. */
  level?: 1 | 2;
}

/** Text that is large already grows less, or a single word would no longer fit a line. */
const LARGE_TEXT_GROWTH = 1.5;

export function Text({ variant = 'body', colour, level, style, ...rest }: Props) {
  const theme = useTheme();
  const quiet = variant === 'detail' || variant === 'caption';
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={variants[variant].fontSize > 20 ? LARGE_TEXT_GROWTH : undefined}
      {...rest}
      style={[variants[variant], { color: theme[colour ?? (quiet ? 'muted' : 'text')] }, style]}
    />
  );
}

const variants = StyleSheet.create({
  hero: { fontSize: 44, fontWeight: '700', letterSpacing: -1 },
  title: { fontSize: 28, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 22, fontWeight: '700', letterSpacing: -0.2 },
  section: { fontSize: 17, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, fontWeight: '400' },
});
