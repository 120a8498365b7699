import type { ColorName } from '@ebbkey/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  title: string;
  detail?: string | null;
  icon?: IconComponent;
  /** Colours the icon and title. `danger` also draws a border and is announced as an alert. */
  color?: ColorName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  detail,
  icon = CircleAlert,
  color = 'text',
  action,
  style,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const isAlert = color === 'danger';
  useAnnouncement(isAlert ? `${title}. ${detail ?? ''}` : null);
  return (
    <View style={[styles.banner, isAlert && styles.alert, style]}>
      <Icon icon={icon} color={color} />
      <View style={styles.content}>
        <View accessible role={isAlert ? 'alert' : 'status'}>
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          ) : null}
        </View>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  alert: { borderWidth: 1, borderColor: colors.danger },
  content: { flex: 1 },
  action: { alignItems: 'flex-start', marginBottom: -SPACING.md },
}));
