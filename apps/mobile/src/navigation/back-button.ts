import type { Unsubscribe } from '@ebbkey/client';
import { BackHandler } from 'react-native';

/** Until unsubscribed, Android's back button calls `onBack` instead of navigating. */
export function interceptBackButton(onBack: () => void): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
