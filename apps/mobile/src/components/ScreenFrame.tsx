import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING, useTheme } from '../theme';

export interface ScreenFrameProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. It holds the primary action. */
  footer?: ReactNode;
  /** Pass `false` when `children` is a list, which scrolls and pads itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function useIsTabScreen(): boolean {
  return useContext(TabBarLayoutContext) !== undefined;
}

/** Keeps a screen clear of the status bar, the home indicator and the keyboard. */
export function ScreenFrame({
  header,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  // The tab bar already includes the bottom inset.
  const marginBottom = useIsTabScreen() ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      // Android runs edge-to-edge, so its window does not resize for the keyboard either.
      behavior="padding"
      keyboardVerticalOffset={-marginBottom}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {isFocused && (
        <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      )}
      <View style={[styles.column, { marginTop: insets.top, marginBottom }]}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            contentContainerStyle={styles.scrollContent}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fixedContent}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scrollContent: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  fixedContent: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.md,
  },
}));
