import type { StatusText } from '@ebbkey/client';
import type { ColorName } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { ClockText } from './ClockText';
import { IconTile, type IconComponent } from './Icon';
import { Text } from './Text';

interface ItemSummaryProps {
  icon: IconComponent;
  title: string;
  /** Colours the icon and the title. */
  color: ColorName;
  status: StatusText;
  formatTiming: (nowMs: number) => string;
  /** Shown under the status. */
  children?: ReactNode;
}

/** The icon, title and status of a secret or an envelope, inside a row. */
export function ItemSummary({
  icon,
  title,
  color,
  status,
  formatTiming,
  children,
}: ItemSummaryProps): ReactNode {
  return (
    <>
      <IconTile icon={icon} color={color} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={color} numberOfLines={1}>
          {title}
        </Text>
        <View style={styles.status}>
          <Text variant="captionStrong" color={status.color}>
            {status.name}
          </Text>
          <ClockText variant="caption" color="textMuted" formatText={formatTiming} />
        </View>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  status: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
