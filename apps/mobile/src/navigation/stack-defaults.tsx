import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ErrorBoundary } from '../components/ErrorBoundary';

interface StackDefaults {
  screenOptions: NativeStackNavigationOptions;
  screenLayout: typeof renderScreenLayout;
}

export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

/** The props that every stack navigator shares. Screens draw their own app bar. */
export function useStackDefaults(): StackDefaults {
  const animation = useReducedMotion() ? 'none' : 'default';
  return { screenOptions: { headerShown: false, animation }, screenLayout: renderScreenLayout };
}
