import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, type IconComponent } from '../../components/Icon';
import { useRowStyles } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, SCREEN_PADDING, SPACING } from '../../theme';

interface SwipeableRowProps {
  /** Changes when the list recycles this row for another item. */
  itemId: string;
  /** Revealed by a swipe, and offered to screen readers as an accessibility action. */
  action: { label: string; icon: IconComponent; onPress: () => void } | null;
  onPress: () => void;
  children: ReactNode;
}

export function SwipeableRow({ itemId, action, onPress, children }: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // A revealed button must not come to mean another item or the opposite action.
  useEffect(() => swipeableRef.current?.reset(), [itemId, action?.label]);

  function runAction(): void {
    swipeableRef.current?.close();
    action?.onPress();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={action !== null}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={() =>
        action && (
          <Touchable aria-hidden onPress={runAction} style={styles.action}>
            <Icon icon={action.icon} color="onAccent" size="small" />
            <Text variant="captionStrong" color="onAccent">
              {action.label}
            </Text>
          </Touchable>
        )
      }
    >
      <Pressable
        role="button"
        accessibilityActions={action ? [{ name: 'swipe', label: action.label }] : []}
        onAccessibilityAction={runAction}
        onPress={onPress}
        // The row stays opaque while pressed, because the action lies underneath it.
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View style={[rowStyles.row, rowStyles.divider]}>{children}</View>
      </Pressable>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { marginHorizontal: -SCREEN_PADDING },
  row: { paddingHorizontal: SCREEN_PADDING, backgroundColor: colors.background },
  pressed: { backgroundColor: colors.divider },
  action: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.accent,
  },
}));
