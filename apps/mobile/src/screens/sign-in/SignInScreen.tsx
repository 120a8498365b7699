import { useAction, useSessionState } from '@ebbkey/client/react';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Building from 'lucide-react-native/icons/building-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Logo } from '../../components/Logo';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Text } from '../../components/Text';
import type { SignedOutParams } from '../../navigation/routes';
import { SPACING } from '../../theme';
import { AppleMark, GoogleMark } from './ProviderMarks';
import { useSignIn } from './use-sign-in';

const PROVIDER_BUTTONS = [
  { provider: 'google', label: 'Continue with Google', icon: GoogleMark },
  { provider: 'apple', label: 'Continue with Apple', icon: AppleMark },
] as const;
type Provider = (typeof PROVIDER_BUTTONS)[number]['provider'];

export function SignInScreen({
  navigation,
}: NativeStackScreenProps<SignedOutParams, 'SignIn'>): ReactNode {
  const { notice } = useSessionState();
  const { signInWithProvider } = useSignIn();
  const { runAction, isPending, errorMessage } = useAction();
  const [lastProvider, setLastProvider] = useState<Provider | null>(null);

  function startSignIn(provider: Provider): void {
    setLastProvider(provider);
    runAction(() => signInWithProvider(provider));
  }

  return (
    <ScreenFrame
      footer={
        <>
          <ErrorText message={lastProvider === null ? notice : errorMessage} />
          {PROVIDER_BUTTONS.map(({ provider, label, icon }) => (
            <Button
              key={provider}
              label={label}
              icon={icon}
              variant="secondary"
              isPending={isPending && provider === lastProvider}
              isDisabled={isPending}
              onPress={() => startSignIn(provider)}
            />
          ))}
          <Button
            label="Company instance"
            icon={Building}
            variant="text"
            isDisabled={isPending}
            onPress={() => navigation.navigate('CompanyInstance')}
          />
        </>
      }
    >
      <View style={styles.brand}>
        <Logo />
        <Text variant="wordmark" role="heading" allowFontScaling={false}>
          ebbkey
        </Text>
        <Text variant="subtitle" color="textMuted" isCentered style={styles.tagline}>
          {'Share a secret.\nDecide when it disappears.'}
        </Text>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  tagline: { marginTop: SPACING.lg },
});
