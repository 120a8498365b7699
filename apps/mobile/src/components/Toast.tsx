import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SPACING, TRANSITION_MS } from '../theme';
import { Banner } from './Banner';
import { useAnnouncement } from './use-announcement';

const DURATIONS_MS = { success: 2_500, warning: 8_000 };

interface ToastOptions {
  title: string;
  detail?: string;
  /** A warning stays longer. */
  type?: keyof typeof DURATIONS_MS;
}

/** Confirms a finished action. Report a failure inline instead, where it does not time out. */
export function showToast({ title, detail, type = 'success' }: ToastOptions): void {
  showMessage({ message: title, description: detail, type, duration: DURATIONS_MS[type] });
}

export function ToastHost(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <FlashMessage
      position="top"
      animated={!isMotionReduced}
      animationDuration={TRANSITION_MS}
      MessageComponent={Toast}
    />
  );
}

function Toast({ message: { message, description, type } }: MessageComponentProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWarning = type === 'warning';
  useAnnouncement(`${message}. ${description ?? ''}`);
  return (
    <Pressable accessible={false} onPress={() => hideMessage()} style={{ marginTop: insets.top }}>
      <Banner
        title={message}
        detail={description}
        icon={isWarning ? TriangleAlert : CircleCheck}
        color={isWarning ? 'warning' : 'accentText'}
        style={styles.toast}
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
