import { generatePassword, type Credentials } from '@ebbkey/client';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { SecretField } from '../../../components/SecretField';
import { useServices } from '../../../services-context';
import { useSecretFormContext } from '../form-context';
import { ContentFrame } from './ContentFrame';

export function CredentialsContent(): ReactNode {
  const { platform } = useServices();
  const { values, updateValues, errors } = useSecretFormContext();
  const { credentials } = values;

  function updateCredentials(change: Partial<Credentials>): void {
    updateValues({ credentials: { ...credentials, ...change } });
  }

  return (
    <ContentFrame error={errors.content}>
      <SecretField
        label="Username"
        value={credentials.username}
        onChangeText={(username) => updateCredentials({ username })}
      />
      <SecretField
        label="Password"
        // A single-line field would drop the line breaks of a pasted key. Return adds none.
        multiline
        isCompact
        submitBehavior="blurAndSubmit"
        value={credentials.password}
        onChangeText={(password) => updateCredentials({ password })}
        accessory={
          <IconButton
            icon={Dices}
            label="Generate password"
            color="accentText"
            onPress={() => updateCredentials({ password: generatePassword(platform.webCrypto) })}
          />
        }
      />
      <SecretField
        label="URL"
        keyboardType="url"
        value={credentials.url}
        onChangeText={(url) => updateCredentials({ url })}
      />
      <SecretField
        label="Note"
        multiline
        isCompact
        value={credentials.note}
        onChangeText={(note) => updateCredentials({ note })}
      />
    </ContentFrame>
  );
}
