import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floating, RADIUS, READABLE_WIDTH, useTheme } from './theme.ts';

interface Props {
  /** Leaves what is behind it undimmed. */
  clear?: boolean;
  /** The most of the window's height that it takes. */
  maxShare?: number;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

const GAP = 12;
const SLIDE = { duration: 180 };

/** As tall as its content, which scrolls where the window is too short. */
export function Sheet({ clear, maxShare, footer, onClose, children }: Props) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = insets.bottom + 16;
  // The second keeps a browser from leaving the focused control under the footer.
  const scroller = { flex: 1, scrollPaddingBottom: footerHeight };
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
        topInset={insets.top + 16}
        maxDynamicContentSize={maxShare && height * maxShare}
        onClose={onClose}
        containerStyle={{ marginHorizontal: Math.max(0, (width - READABLE_WIDTH) / 2) }}
        style={[styles.sheet, floating(theme)]}
        backgroundComponent={null}
        handleComponent={Handle}
      >
        <BottomSheetScrollView
          style={scroller}
          contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
        >
          {children}
          {/* Not padding, since a browser reports no new size when only that changes. */}
          {footer ? <View style={{ height: footerHeight, marginTop: -GAP }} /> : null}
        </BottomSheetScrollView>
        {footer ? (
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom, backgroundColor: theme.surface }]}
          >
            {footer}
          </View>
        ) : null}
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
  content: { gap: GAP, paddingHorizontal: 16, paddingTop: 4 },
  footer: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    gap: 8,
    padding: 16,
    paddingTop: GAP,
    // Without a graphics card, Chromium blanks a strip of the map behind a square opaque layer.
    borderRadius: 2,
  },
});
