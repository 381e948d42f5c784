import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floating, RADIUS, READABLE_WIDTH, useTheme } from './theme.ts';

interface Props {
  /** Leaves what is behind it undimmed. */
  clear?: boolean;
  /** The most of the window's height that it takes. */
  maxShare?: number;
  onClose: () => void;
  children: ReactNode;
}

const SLIDE = { duration: 180 };

/** As tall as its content, which scrolls where the window is too short. */
export function Sheet({ clear, maxShare = 1, onClose, children }: Props) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  return (
    <>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, !clear && { backgroundColor: theme.scrim }]}
      />
      <BottomSheet
        // Otherwise the whole content is read out as one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        // Room to stretch lies below the window's edge, where a browser scrolls to it and stays.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        animationConfigs={SLIDE}
        maxDynamicContentSize={Math.min(height * maxShare, height - insets.top - 16)}
        onClose={onClose}
        containerStyle={{ marginHorizontal: Math.max(0, (width - READABLE_WIDTH) / 2) }}
        style={[styles.sheet, floating(theme)]}
        backgroundComponent={null}
        handleComponent={Handle}
      >
        <BottomSheetScrollView
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}
        >
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

function Handle() {
  const theme = useTheme();
  return <View style={[styles.handle, { backgroundColor: theme.line }]} />;
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: { alignSelf: 'center', width: 40, height: 5, marginVertical: 8, borderRadius: 3 },
  content: { gap: 12, paddingHorizontal: 16, paddingTop: 4 },
});
