import {
  describeSecretTiming,
  getSecretState,
  getSecretTitle,
  isDestroyed,
  SECRET_STATE_TEXTS,
} from '@ebbkey/client';
import { useClockValue } from '@ebbkey/client/react';
import type { Secret } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClockText } from '../../components/ClockText';
import { IconTile } from '../../components/Icon';
import { LabelTags } from '../../components/LabelTags';
import { SECRET_TYPE_ICONS } from '../../components/secret-type-icons';
import { Text } from '../../components/Text';
import { useLabels } from '../../components/use-labels';
import { SPACING } from '../../theme';

interface SecretSummaryProps {
  secret: Secret;
  /** Replaces the state while the server has yet to confirm a change. */
  pendingLabel?: string;
}

/** The content of a row in the Secrets list. */
export function SecretSummary({ secret, pendingLabel }: SecretSummaryProps): ReactNode {
  const { openCount, maxOpens } = secret;
  const labels = useLabels(secret.labelIds);
  const state = useClockValue((nowMs) => getSecretState(secret, nowMs));
  const stateText = SECRET_STATE_TEXTS[state];
  const color = isDestroyed(state) ? 'textMuted' : 'text';

  return (
    <>
      <IconTile icon={SECRET_TYPE_ICONS[secret.type]} color={color} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={color} numberOfLines={1}>
          {getSecretTitle(secret)}
        </Text>
        <View style={styles.status}>
          <Text variant="captionStrong" color={pendingLabel ? 'textMuted' : stateText.color}>
            {pendingLabel ?? stateText.name}
          </Text>
          <ClockText
            variant="caption"
            color="textMuted"
            formatText={(nowMs) => describeSecretTiming(secret, nowMs)}
          />
        </View>
        <LabelTags labels={labels} />
      </View>
      <Text
        variant="monoCaption"
        color={color}
        aria-label={`${openCount} of ${maxOpens} opens used`}
      >
        {`${openCount}/${maxOpens}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  status: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
