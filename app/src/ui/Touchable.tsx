import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from './theme.ts';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and shows that it was pressed. */
export function Touchable({ role = 'button', onPress, style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      onKeyDown={(event) => {
        // Space presses a button by itself, but not a radio, checkbox or switch.
        if (role === 'button' || event.nativeEvent.key !== ' ') return;
        event.preventDefault();
        onPress();
      }}
      {...rest}
      style={({ pressed }) => [
        { minHeight: TARGET, minWidth: TARGET },
        style,
        pressed && { opacity: 0.7 },
        rest.disabled === true && { opacity: 0.45 },
      ]}
    />
  );
}
