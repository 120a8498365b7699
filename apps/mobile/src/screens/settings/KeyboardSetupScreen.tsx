import { useAction } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useServices } from '../../services-context';

const IOS_STEPS = [
  'Tap Open Settings, then Keyboards.',
  'Turn on Ebbkey, then Allow Full Access. The keyboard needs it to reach your account.',
  'In any app, touch and hold the globe key and choose Ebbkey.',
];

const ANDROID_STEPS = [
  'Tap Open Settings and turn on Ebbkey. Android shows the same warning for every keyboard.',
  'In any app, tap a text field, then the keyboard icon at the bottom of the screen, and choose Ebbkey.',
];

const LAST_STEP = 'Type or paste the secret, pick a template, and tap Create & insert.';

export function KeyboardSetupScreen(): ReactNode {
  const { system } = useServices();
  const { runAction, errorMessage } = useAction();
  const steps = [...(Platform.OS === 'ios' ? IOS_STEPS : ANDROID_STEPS), LAST_STEP];

  return (
    <Screen
      title="Keyboard"
      footer={
        <>
          <ErrorText message={errorMessage} />
          <Button label="Open Settings" onPress={() => runAction(system.openKeyboardSettings)} />
        </>
      }
    >
      <Text color="textMuted">
        Make a link without leaving your chat. What you type is encrypted on this phone, and the
        other app gets only the link.
      </Text>
      <Section label="Set-up" hasRows>
        {steps.map((step, index) => (
          <ListRow
            key={step}
            title={step}
            leading={
              <Text variant="mono" color="accentText">
                {index + 1}
              </Text>
            }
          />
        ))}
      </Section>
      <Section>
        <Text variant="caption" color="textMuted">
          With no template, the link opens once and lasts a day. In Plain mode the keys type
          straight into the other app, unencrypted.
        </Text>
      </Section>
    </Screen>
  );
}
