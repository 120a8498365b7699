import type { Policy } from '@ebbkey/shared';
import { useStore } from 'zustand';
import type { SessionState } from '../client';
import type { AccountState } from '../session/account';
import type { ThemeState } from '../stores/theme';
import { useClient, useSession } from './context';

export function useSessionState(): SessionState {
  return useStore(useClient().sessionStore);
}

export function useThemePreference(): ThemeState {
  return useStore(useClient().themeStore);
}

export function useIsOffline(): boolean {
  return useStore(useSession().connectionStore, ({ isOffline }) => isOffline);
}

export function useAccount(): AccountState {
  return useStore(useSession().account.store);
}

export function usePolicy(): Policy | null {
  return useStore(useSession().account.store, ({ organisation }) => organisation?.policy ?? null);
}
