import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text.tsx';
import { READABLE_WIDTH, TARGET, useTheme } from './theme.ts';

export interface PageProps {
  title: string;
  /** A page with a way back has no tab bar under it. */
  back?: ReactNode;
  /** A control beside the title. */
  accessory?: ReactNode;
  /** Stays in view below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Page({ title, back, accessory, footer, children }: PageProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const safe = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: back ? insets.bottom : 0,
  };
  return (
    <View style={[styles.fill, safe, { backgroundColor: theme.background }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
          <View style={styles.header}>
            <View style={styles.heading}>
              {back}
              <Text variant={back ? 'heading' : 'title'} level={1} style={styles.title}>
                {title}
              </Text>
            </View>
            {accessory}
          </View>
          {children}
        </ScrollView>
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: READABLE_WIDTH, gap: 12, padding: 16 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  heading: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 12,
    minHeight: TARGET,
  },
  title: { flexShrink: 1 },
  footer: { gap: 8, paddingTop: 8 },
});
