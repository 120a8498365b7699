import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../theme';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { Touchable } from '../Touchable';
import { useClipboard } from '../use-clipboard';
import type { LinkSharing } from './use-link-sharing';

/** Hides the key from onlookers, unless the clipboard has failed and the user must select it. */
export function LinkBox({ link, sharing }: { link: string; sharing: LinkSharing }): ReactNode {
  const styles = useStyles();
  if (sharing.copyStatus === 'failed') {
    return (
      <View style={styles.box}>
        <Text variant="monoCaption" selectable style={styles.text}>
          {link}
        </Text>
      </View>
    );
  }
  return (
    <Touchable aria-label="Copy link" onPress={sharing.copyLink} style={styles.box}>
      <Text variant="monoCaption" style={styles.text}>
        {link.replace(/#.*/, '#…')}
      </Text>
    </Touchable>
  );
}

export function PinBox({ pin }: { pin: string }): ReactNode {
  const { copyText, copyStatus } = useClipboard();
  const isRevealed = copyStatus === 'failed';
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Text variant="sectionLabel" color="textMuted">
        PIN
      </Text>
      <Text variant="monoCaption" selectable={isRevealed} style={styles.text}>
        {isRevealed ? pin : '•'.repeat(pin.length)}
      </Text>
      <TextButton
        label={copyStatus === 'copied' ? 'PIN copied' : 'Copy PIN'}
        onPress={() => copyText(pin)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
}));
