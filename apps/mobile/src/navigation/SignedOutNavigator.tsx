import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CompanyInstanceScreen } from '../screens/sign-in/CompanyInstanceScreen';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import type { SignedOutParams } from './routes';
import { useStackDefaults } from './stack-defaults';

const Stack = createNativeStackNavigator<SignedOutParams>();

export function SignedOutNavigator(): ReactNode {
  const stackDefaults = useStackDefaults();
  return (
    <Stack.Navigator {...stackDefaults}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CompanyInstance" component={CompanyInstanceScreen} />
    </Stack.Navigator>
  );
}
