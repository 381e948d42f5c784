import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from './Card.tsx';
import { Icon, type Glyph } from './Icon.tsx';
import { Text } from './Text.tsx';
import { RADIUS, useTheme } from './theme.ts';

interface Props {
  /** Without one, it shows a spinner. */
  icon?: Glyph;
  title: string;
  detail?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** An empty, loading or failed state that takes the place of a screen's content. */
export function Notice({ icon, title, detail, children }: Props) {
  const theme = useTheme();
  return (
    <Card>
      <View role="status" aria-live="polite" style={styles.message}>
        {icon ? <IconDisc glyph={icon} /> : <ActivityIndicator aria-hidden color={theme.action} />}
        <Text variant="section" style={styles.centred}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" style={styles.centred}>
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

export function IconDisc({ glyph }: { glyph: Glyph }) {
  const theme = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: theme.sunken }]}>
      <Icon glyph={glyph} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: 8, paddingVertical: 8 },
  centred: { textAlign: 'center' },
  disc: { padding: 10, borderRadius: RADIUS.round },
});
