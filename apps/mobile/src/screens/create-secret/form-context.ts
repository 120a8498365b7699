import type { SecretForm } from '@ebbkey/client/react';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, useContext } from 'react';
import type { OptionName } from './options/option-errors';

export type SecretFormParams = Record<'SecretForm' | 'ScanQrCode' | OptionName, undefined>;

export const SecretFormContext = createContext<SecretForm | null>(null);

export function useSecretFormContext(): SecretForm {
  const form = useContext(SecretFormContext);
  if (form === null)
    throw new Error('useSecretFormContext requires a SecretFormNavigator ancestor');
  return form;
}

export function useFormNavigation(): NativeStackNavigationProp<SecretFormParams> {
  return useNavigation();
}
