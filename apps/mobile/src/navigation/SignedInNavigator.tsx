import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CreateSecretScreen } from '../screens/create-secret/CreateSecretScreen';
import { SecretTypeScreen } from '../screens/create-secret/SecretTypeScreen';
import { DeletedSecretLogScreen } from '../screens/secret-detail/DeletedSecretLogScreen';
import { SecretDetailScreen } from '../screens/secret-detail/SecretDetailScreen';
import { DeletedSecretsScreen } from '../screens/secrets/DeletedSecretsScreen';
import type { SignedInParams } from './routes';
import { useStackDefaults } from './stack-defaults';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<SignedInParams>();

export function SignedInNavigator(): ReactNode {
  const stackDefaults = useStackDefaults();
  return (
    <Stack.Navigator {...stackDefaults}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SecretType" component={SecretTypeScreen} />
      <Stack.Screen name="CreateSecret" component={CreateSecretScreen} />
      <Stack.Screen name="SecretDetail" component={SecretDetailScreen} />
      <Stack.Screen name="DeletedSecrets" component={DeletedSecretsScreen} />
      <Stack.Screen name="DeletedSecretLog" component={DeletedSecretLogScreen} />
    </Stack.Navigator>
  );
}
