import { generatePassword, insertPassword } from '@ebbkey/client';
import { useState, type ReactNode } from 'react';
import { SecretField } from '../../../components/SecretField';
import { useServices } from '../../../services-context';
import { useSecretFormContext } from '../form-context';
import { ContentFrame } from './ContentFrame';

export function TextContent(): ReactNode {
  const { platform } = useServices();
  const { values, updateValues, errors } = useSecretFormContext();
  const [lastPassword, setLastPassword] = useState<string | null>(null);

  function addPassword(): void {
    const password = generatePassword(platform.webCrypto);
    updateValues({ text: insertPassword(values.text, password, lastPassword) });
    setLastPassword(password);
  }

  return (
    <ContentFrame action={{ label: 'Generate password', onPress: addPassword }}>
      <SecretField
        label="Secret text"
        isLabelHidden
        placeholder="Type or paste the secret"
        multiline
        value={values.text}
        error={errors.content}
        onChangeText={(text) => updateValues({ text })}
      />
    </ContentFrame>
  );
}
