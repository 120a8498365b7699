import '@fontsource/ibm-plex-mono/400.css';
import '@fontsource/schibsted-grotesk/400.css';
import '@fontsource/schibsted-grotesk/600.css';
import './styles/base.css';
import './styles/controls.css';
import './styles/screens.css';
import './styles/secret-list.css';
import { createClient, SESSION_STORAGE_KEY } from '@ebbkey/client';
import { ClientProvider } from '@ebbkey/client/react';
import { StrictMode, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { storage } from 'wxt/utils/storage';
import { extensionPlatform } from './platform';
import { applyTheme } from './styles/theme';

export function mountPage(content: ReactNode): void {
  const client = createClient(extensionPlatform);
  applyTheme(client.themeStore);
  // The service worker stores the session at sign-in, and another page may remove it.
  storage.watch(`local:${SESSION_STORAGE_KEY}`, () => void client.restoreState());

  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <StrictMode>
      <ClientProvider client={client}>{content}</ClientProvider>
    </StrictMode>,
  );
}
