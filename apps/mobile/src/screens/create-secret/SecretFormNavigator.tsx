import type { CreatedSecret } from '@ebbkey/client';
import { useSecretForm } from '@ebbkey/client/react';
import type { SecretType } from '@ebbkey/shared';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { LeaveGuard } from '../../components/LeaveGuard';
import { useStackDefaults } from '../../navigation/stack-defaults';
import { ScanQrCodeScreen } from './content/ScanQrCodeScreen';
import { SecretFormContext, type SecretFormParams } from './form-context';
import { IpAllowScreen } from './options/IpAllowScreen';
import { ProtectionScreen } from './options/ProtectionScreen';
import { TitleAndLabelsScreen } from './options/TitleAndLabelsScreen';
import { SecretFormScreen } from './SecretFormScreen';

const Stack = createNativeStackNavigator<SecretFormParams>();

interface SecretFormNavigatorProps {
  type: SecretType;
  onCreated: (created: CreatedSecret) => void;
}

/** Holds one form for all of its screens, so that no content enters the navigation state. */
export function SecretFormNavigator({ type, onCreated }: SecretFormNavigatorProps): ReactNode {
  const form = useSecretForm(type, onCreated);
  const stackDefaults = useStackDefaults();
  return (
    <SecretFormContext value={form}>
      <Stack.Navigator {...stackDefaults}>
        <Stack.Screen name="SecretForm" component={SecretFormScreen} />
        <Stack.Screen name="ScanQrCode" component={ScanQrCodeScreen} />
        <Stack.Screen name="Protection" component={ProtectionScreen} />
        <Stack.Screen name="IpAllow" component={IpAllowScreen} />
        <Stack.Screen name="TitleAndLabels" component={TitleAndLabelsScreen} />
      </Stack.Navigator>
      <LeaveGuard isActive={form.isDirty} />
    </SecretFormContext>
  );
}
