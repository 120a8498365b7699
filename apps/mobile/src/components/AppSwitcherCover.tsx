import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { BrandCover } from './BrandCover';

/** Hides the screen before iOS takes its app-switcher snapshot. Android does this natively. */
export function AppSwitcherCover(): ReactNode {
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsCovered(appState !== 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isCovered && <BrandCover />;
}
