import type { StructuredEntry } from '@ebbkey/client';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { SecretField } from '../../../components/SecretField';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme';
import { useSecretFormContext } from '../form-context';
import { ContentFrame } from './ContentFrame';

export function StructuredContent(): ReactNode {
  const { values, updateValues, errors } = useSecretFormContext();
  const { entries } = values;

  function addEntry(): void {
    updateValues({ entries: [...entries, { key: '', value: '' }] });
  }

  function updateEntry(target: StructuredEntry, change: Partial<StructuredEntry>): void {
    updateValues({
      entries: entries.map((entry) => (entry === target ? { ...entry, ...change } : entry)),
    });
  }

  function removeEntry(target: StructuredEntry): void {
    updateValues({ entries: entries.filter((entry) => entry !== target) });
  }

  return (
    <ContentFrame error={errors.content} action={{ label: 'Add pair', onPress: addEntry }}>
      {entries.map((entry, index) => (
        <View key={index} style={styles.entry}>
          <Text variant="sectionLabel" color="textMuted">{`Pair ${index + 1}`}</Text>
          <SecretField
            label={`Key ${index + 1}`}
            isLabelHidden
            placeholder="Key"
            autoFocus={index > 0}
            value={entry.key}
            onChangeText={(key) => updateEntry(entry, { key })}
            accessory={
              entries.length > 1 && (
                <IconButton
                  icon={X}
                  label={`Remove pair ${index + 1}`}
                  color="textMuted"
                  onPress={() => removeEntry(entry)}
                />
              )
            }
          />
          {/* Multiline, or pasting a private key would drop its line breaks. */}
          <SecretField
            label={`Value ${index + 1}`}
            isLabelHidden
            placeholder="Value"
            multiline
            isCompact
            value={entry.value}
            onChangeText={(value) => updateEntry(entry, { value })}
          />
        </View>
      ))}
    </ContentFrame>
  );
}

const styles = StyleSheet.create({ entry: { gap: SPACING.sm } });
