import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { Text } from './Text.tsx';
import { floating, RADIUS, READABLE_WIDTH, useTheme } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface Extras {
  detail?: string;
  action?: { label: string; onPress: () => void };
}

/** The line that holds Back, Settings and Dad/Mum, which a toast leaves free. */
const HEADER_HEIGHT = 68;
/** The library's own animations do not run in a browser. */
const FADE = { enter: FadeInUp.duration(180), exit: FadeOut.duration(180) };

export function Toasts() {
  const { top } = useSafeAreaInsets();
  return (
    <Toaster
      position="top-center"
      offset={top + HEADER_HEIGHT}
      animation={FADE}
      visibleToasts={1}
    />
  );
}

/** For when the user moves on to something that a toast would cover. */
export function dismissToasts(): void {
  toast.dismiss();
}

export function showToast(message: string, extras: Extras = {}): void {
  const id = toast.custom(
    <Toast message={message} {...extras} dismiss={() => toast.dismiss(id)} />,
    {
      duration: extras.action || extras.detail ? 8000 : 5000,
    },
  );
  // iOS has no live regions.
  AccessibilityInfo.announceForAccessibility([message, extras.detail].filter(Boolean).join(' '));
}

function Toast({
  message,
  detail,
  action,
  dismiss,
}: Extras & { message: string; dismiss: () => void }) {
  const theme = useTheme();
  return (
    <View style={styles.column}>
      <View role="alert" style={[styles.toast, floating(theme), { backgroundColor: theme.text }]}>
        <Pressable tabIndex={-1} onPress={dismiss} style={styles.words}>
          <Text colour="surface">{message}</Text>
          {detail ? (
            <Text variant="detail" colour="surface">
              {detail}
            </Text>
          ) : null}
        </Pressable>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          >
            <Text variant="strong" colour="actionTint">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: READABLE_WIDTH, paddingHorizontal: 12 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1, paddingVertical: 14 },
  action: { justifyContent: 'center' },
});
