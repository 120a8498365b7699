import type { ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CORNER_RADIUS,
  createThemedStyles,
  FIXED_COLORS,
  MAX_CONTENT_WIDTH,
  SCREEN_PADDING,
  SPACING,
} from '../theme';

interface SheetProps {
  isOpen: boolean;
  /** Called for a tap outside the sheet, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal panel at the bottom of the screen. iOS cannot present one modal while it dismisses
 * another, so change one sheet's content instead of chaining two. It is drawn above the
 * app-switcher cover, so it must not show secret content.
 */
export function Sheet({ isOpen, onClose, children }: SheetProps): ReactNode {
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={() => Keyboard.dismiss()}
      onRequestClose={onClose}
    >
      <SheetPanel onClose={onClose}>{children}</SheetPanel>
    </Modal>
  );
}

/** The backdrop and the panel, which cover their parent view. */
export function SheetPanel({ onClose, children }: Omit<SheetProps, 'isOpen'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      aria-modal
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      onAccessibilityEscape={onClose}
    >
      <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { justifyContent: 'flex-end', backgroundColor: FIXED_COLORS.backdrop },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '85%',
    alignSelf: 'center',
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.md },
}));
