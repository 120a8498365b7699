import { TITLE_HINT } from '@ebbkey/client';
import { useAccount } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { LabelPicker } from '../../../components/settings-fields/LabelPicker';
import { TextField } from '../../../components/TextField';
import { useOptionScreen } from './use-option-screen';

export function TitleAndLabelsScreen(): ReactNode {
  const { labels } = useAccount();
  const { values, updateValues, errors, confirmOption } = useOptionScreen('TitleAndLabels');
  return (
    <Screen title="Title and labels" footer={<Button label="Done" onPress={confirmOption} />}>
      <TextField
        label="Title"
        placeholder="Optional"
        hint={TITLE_HINT}
        value={values.title}
        error={errors.title}
        returnKeyType="done"
        onChangeText={(title) => updateValues({ title })}
      />
      <LabelPicker
        labels={labels}
        selectedIds={values.labelIds}
        onChange={(labelIds) => updateValues({ labelIds })}
      />
    </Screen>
  );
}
