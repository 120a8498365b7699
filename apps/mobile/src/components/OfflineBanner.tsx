import { useIsOffline } from '@ebbkey/client/react';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { CORNER_RADIUS, createThemedStyles, SCREEN_PADDING, SPACING } from '../theme';
import { FadeInView } from './FadeInView';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  const isOffline = useIsOffline();
  if (!isOffline) return null;
  return (
    <FadeInView accessible role="status" style={styles.banner}>
      <Icon icon={WifiOff} color="warning" size="small" />
      <Text variant="captionStrong" color="warning">
        Offline
      </Text>
      <Text variant="caption" color="textMuted" style={styles.detail}>
        Changes need a connection
      </Text>
    </FadeInView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SCREEN_PADDING,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  detail: { flex: 1 },
}));
