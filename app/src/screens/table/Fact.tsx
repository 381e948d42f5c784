import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Note } from '../../features/language/visit.ts';
import { Icon, type Glyph } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { TARGET } from '../../ui/theme.ts';

interface Props extends Note {
  /** Without one, the line is a footnote. */
  icon?: Glyph;
  detail?: string | null;
  /** A value or a link at the end of the line. */
  children?: ReactNode;
}

export function Fact({ icon, text, warns, detail, children }: Props) {
  return (
    <View style={styles.fact}>
      <View style={styles.main}>
        {icon && <Icon glyph={icon} size={18} colour={warns ? 'warning' : 'muted'} />}
        <View style={styles.words}>
          <Text
            variant={warns ? 'strong' : icon ? 'body' : 'detail'}
            colour={warns ? 'warning' : undefined}
          >
            {text}
          </Text>
          {detail ? <Text variant="detail">{detail}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    minHeight: TARGET,
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 6,
  },
  words: { flex: 1 },
});
