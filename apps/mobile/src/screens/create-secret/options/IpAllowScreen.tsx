import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { IpAllowField } from '../../../components/settings-fields/IpAllowField';
import { useOptionScreen } from './use-option-screen';

export function IpAllowScreen(): ReactNode {
  const { values, updateValues, errors, confirmOption } = useOptionScreen('IpAllow');
  return (
    <Screen title="Allowed IP addresses" footer={<Button label="Done" onPress={confirmOption} />}>
      <IpAllowField
        isLabelHidden
        autoFocus
        value={values.ipAllowText}
        error={errors.ipAllow}
        onChangeText={(ipAllowText) => updateValues({ ipAllowText })}
      />
    </Screen>
  );
}
