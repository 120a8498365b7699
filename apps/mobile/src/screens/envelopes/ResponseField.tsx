import type { ContentField } from '@ebbkey/client';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { useRowStyles } from '../../components/Row';
import { Text } from '../../components/Text';
import { useClipboard } from '../../components/use-clipboard';

/** Its length is fixed, so that it does not reveal the password's. */
const PASSWORD_MASK = '••••••••••••';

export function ResponseField({
  field,
  onCopied,
}: {
  field: ContentField;
  onCopied: () => void;
}): ReactNode {
  const { name, value, kind } = field;
  const rowStyles = useRowStyles();
  const { copyText, copyStatus } = useClipboard(onCopied);
  const [isMasked, setIsMasked] = useState(kind === 'password');

  return (
    <View style={[rowStyles.row, rowStyles.divider, styles.row]}>
      <View style={rowStyles.text}>
        <Text variant="sectionLabel" color="textMuted">
          {name}
        </Text>
        <Text variant="mono" selectable={!isMasked}>
          {isMasked ? PASSWORD_MASK : value}
        </Text>
        {copyStatus === 'failed' && <ErrorText message="Couldn’t copy. Select the text instead." />}
      </View>
      {kind === 'password' && (
        <IconButton
          icon={isMasked ? Eye : EyeOff}
          label={isMasked ? 'Show password' : 'Hide password'}
          onPress={() => setIsMasked(!isMasked)}
        />
      )}
      <IconButton
        icon={copyStatus === 'copied' ? Check : Copy}
        label={`Copy ${name}`}
        onPress={() => copyText(value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 0 } });
