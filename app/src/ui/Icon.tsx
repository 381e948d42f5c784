import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColourRole } from './palette.ts';
import { useTheme } from './theme.ts';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  colour?: ColourRole;
  size?: number;
}

/** Decoration: the control around it carries the name. */
export function Icon({ glyph: Drawing, colour = 'text', size = 20 }: Props) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Drawing color={theme[colour]} size={size} />
    </View>
  );
}
