import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, useTheme } from './theme.ts';

export function Card({ style, ...rest }: ViewProps) {
  const theme = useTheme();
  return (
    <View
      {...rest}
      style={[styles.card, { backgroundColor: theme.surface, borderColor: theme.line }, style]}
    />
  );
}

/** A card of rows. */
export function List({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.list}>
      <Divided>{children}</Divided>
    </Card>
  );
}

/** Puts a line between its children. */
export function Divided({ children }: { children: ReactNode }) {
  const theme = useTheme();
  return (
    <View role="list">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View
            key={child.key}
            role="listitem"
            style={index > 0 && { borderTopWidth: 1, borderColor: theme.line }}
          >
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, borderWidth: 1, borderRadius: RADIUS.card },
  list: { padding: 0 },
});
