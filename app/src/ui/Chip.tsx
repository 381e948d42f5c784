import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon.tsx';
import { Text } from './Text.tsx';
import { floating, RADIUS, useTheme } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface Props {
  label: string;
  icon?: Glyph;
  role?: 'checkbox' | 'radio';
  checked: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  overMap?: boolean;
}

export function Chip({ label, icon, role = 'checkbox', checked, overMap, ...handlers }: Props) {
  const theme = useTheme();
  const ink = checked ? 'onAction' : 'text';
  const glyph = checked ? Check : icon;
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      {...handlers}
      style={[
        styles.chip,
        overMap && floating(theme),
        checked
          ? { backgroundColor: theme.action, borderColor: theme.action }
          : { backgroundColor: theme.surface, borderColor: theme.line },
      ]}
    >
      {glyph && <Icon glyph={glyph} colour={ink} size={16} />}
      <Text variant="label" colour={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1, fontWeight: '500' },
});
