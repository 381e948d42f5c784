import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon.tsx';
import { Text } from './Text.tsx';
import { floating, RADIUS, useTheme } from './theme.ts';

interface Props {
  icon: Glyph;
  text: string;
  tone?: 'plain' | 'warning' | 'floating';
  /** Link buttons. */
  children?: ReactNode;
}

/** A line about the state of things, beside content that is still of use. */
export function Banner({ icon, text, tone = 'plain', children }: Props) {
  const theme = useTheme();
  const ink = tone === 'warning' ? 'warning' : 'text';
  const look = {
    plain: { backgroundColor: theme.sunken },
    warning: { backgroundColor: theme.warningTint },
    floating: floating(theme),
  }[tone];
  return (
    <View style={[styles.banner, look]}>
      <View role="status" aria-live="polite" style={styles.message}>
        <Icon glyph={icon} colour={ink} size={18} />
        <Text variant="detail" colour={ink} style={styles.text}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 16,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 12,
  },
  text: { flex: 1 },
});
