import { SessionProvider, useSessionState } from '@ebbkey/client/react';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { BrandCover } from '../components/BrandCover';
import { LockProvider } from '../components/locking/LockProvider';
import { BrandTheme, useTheme } from '../theme';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** Each session gets a new navigation container, so no screen outlives its account. */
export function RootNavigator(): ReactNode {
  const { isRestoring, session } = useSessionState();
  if (isRestoring) return <BrandCover />;
  if (session === null) {
    return (
      <BrandTheme>
        <ThemedNavigationContainer>
          <SignedOutNavigator />
        </ThemedNavigationContainer>
      </BrandTheme>
    );
  }
  return (
    <SessionProvider key={session.sessionToken} session={session}>
      <LockProvider>
        <ThemedNavigationContainer>
          <SignedInNavigator />
        </ThemedNavigationContainer>
      </LockProvider>
    </SessionProvider>
  );
}

function ThemedNavigationContainer({ children }: { children: ReactNode }): ReactNode {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(
    (): Theme => ({
      dark: colorScheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.divider,
        notification: colors.accent,
      },
    }),
    [colors, colorScheme],
  );
  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
}
