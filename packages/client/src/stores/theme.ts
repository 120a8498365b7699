import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../platform';

const STORAGE_KEY = 'ebbkey.v1.theme';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export const THEME_NAMES: Record<ThemePreference, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export interface ThemeState {
  preference: ThemePreference;
  loadPreference: () => Promise<void>;
  savePreference: (preference: ThemePreference) => Promise<void>;
}

export function createThemeStore(cacheStore: KeyValueStore): StoreApi<ThemeState> {
  return createStore<ThemeState>((setState) => ({
    preference: 'system',
    loadPreference: async () => {
      const storedValue = await cacheStore.getItem(STORAGE_KEY);
      setState({
        preference: THEME_PREFERENCES.find((value) => value === storedValue) ?? 'system',
      });
    },
    savePreference: async (preference) => {
      setState({ preference });
      await cacheStore.setItem(STORAGE_KEY, preference);
    },
  }));
}
