import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { RADIUS } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface Props {
  title: string;
  detail?: ReactNode;
  leading?: ReactNode;
  /** At the end, and part of what is pressed. */
  trailing?: ReactNode;
  /** Controls of their own. They move below the words where both do not fit. */
  actions?: ReactNode;
  /** Below the row, at full width. */
  children?: ReactNode;
  onPress?: () => void;
}

export function Row({ title, detail, leading, trailing, actions, children, onPress }: Props) {
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {detail && typeof detail === 'string' ? (
          <Text variant="detail">{detail}</Text>
        ) : (
          detail || null
        )}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
      {children ? <View style={styles.below}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    paddingHorizontal: 14,
    paddingVertical: 4,
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1, gap: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    maxWidth: '100%',
    paddingVertical: 4,
  },
  below: { width: '100%', gap: 8, paddingBottom: 10 },
});
