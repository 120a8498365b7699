// The file and QR code editors: tiles that choose a source, then a card for what was chosen.
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconComponent } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { CORNER_RADIUS, createThemedStyles, SPACING, useTheme } from '../../../theme';

interface SourceTilesProps {
  sources: { label: string; icon: IconComponent; onPress: () => void }[];
  isPending: boolean;
}

export function SourceTiles({ sources, isPending }: SourceTilesProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  if (isPending) {
    return <ActivityIndicator aria-label="Loading" color={colors.accentText} style={styles.box} />;
  }
  return (
    <View style={styles.tiles}>
      {sources.map(({ label, icon, onPress }) => (
        <Touchable key={label} onPress={onPress} style={[styles.box, styles.tile]}>
          <Icon icon={icon} color="accentText" size="large" />
          <Text variant="bodyStrong" isCentered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface AttachmentCardProps {
  icon: IconComponent;
  title: string;
  detail: string;
  isInvalid: boolean;
}

export function AttachmentCard({ icon, title, detail, isInvalid }: AttachmentCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={[styles.box, styles.card, isInvalid && styles.invalid]}>
      <Icon icon={icon} color={isInvalid ? 'danger' : 'accentText'} size="large" />
      <View style={styles.cardText}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, gap: SPACING.sm, padding: SPACING.sm },
  card: { flexDirection: 'row', gap: SPACING.lg, padding: SPACING.lg },
  cardText: { flex: 1 },
  invalid: { borderColor: colors.danger },
}));
