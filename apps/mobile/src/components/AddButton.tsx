import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { CORNER_RADIUS, createThemedStyles, SCREEN_PADDING } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 56;
/** The space that a list leaves below its last row, so that the button covers nothing. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SCREEN_PADDING;

interface AddButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** The floating plus button of a list screen. */
export function AddButton({ label, onPress, isDisabled }: AddButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon icon={Plus} color={isDisabled ? 'textMuted' : 'onAccent'} size="large" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SCREEN_PADDING,
    bottom: SCREEN_PADDING,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.accent,
  },
  // Opaque, because rows scroll underneath.
  disabled: { opacity: 1, backgroundColor: colors.divider },
}));
