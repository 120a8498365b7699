import { createClient } from '@ebbkey/client';
import { ClientProvider } from '@ebbkey/client/react';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppSwitcherCover } from './components/AppSwitcherCover';
import { ToastHost } from './components/Toast';
import { connectKeyboardSession } from './keyboard-session';
import { RootNavigator } from './navigation/RootNavigator';
import { connectPushService } from './push/connect-push-service';
import type { Services } from './services';
import { ServicesContext } from './services-context';
import { ThemeProvider } from './theme';

/** `services` must stay the same object for as long as the app is mounted. */
export function App({ services }: { services: Services }): ReactNode {
  const [client] = useState(() => createClient(services.platform));
  useEffect(() => connectPushService(client, services.push), [client, services]);
  useEffect(() => connectKeyboardSession(client, services.keyboard), [client, services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ClientProvider client={client}>
            <ThemeProvider>
              <RootNavigator />
              <ToastHost />
              <AppSwitcherCover />
            </ThemeProvider>
          </ClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
