import { useAction } from '@ebbkey/client/react';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useSignIn } from './use-sign-in';

export function CompanyInstanceScreen(): ReactNode {
  const navigation = useNavigation();
  const { signInToInstance } = useSignIn();
  const { runAction, isPending, errorMessage, clearError } = useAction();
  const [address, setAddress] = useState('');

  function submitAddress(): void {
    runAction(() => signInToInstance(address));
  }

  return (
    <ScreenFrame
      header={<AppBar title="Company instance" onBack={() => navigation.goBack()} />}
      footer={<Button label="Continue" isPending={isPending} onPress={submitAddress} />}
    >
      <Text color="textMuted">
        Enter the address of your company’s Ebbkey server. You’ll sign in on its own page.
      </Text>
      <Section>
        <TextField
          label="Instance address"
          placeholder="secrets.example.com"
          value={address}
          error={errorMessage}
          isMonospace
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="url"
          returnKeyType="go"
          onChangeText={(text) => {
            setAddress(text);
            clearError();
          }}
          onSubmitEditing={submitAddress}
        />
      </Section>
    </ScreenFrame>
  );
}
