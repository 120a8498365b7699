import './configure-zod';
import 'virtual:design-tokens.css';
import '@fontsource/ibm-plex-mono/400.css';
import '@fontsource/schibsted-grotesk/400.css';
import '@fontsource/schibsted-grotesk/600.css';
import './styles/global.css';
import { createClient } from '@ebbkey/client';
import { ClientProvider } from '@ebbkey/client/react';
import { WEB_REDIRECT_PATH } from '@ebbkey/shared';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { browserPlatform } from './browser/platform';
import { finishSignIn } from './browser/sign-in';
import { syncWithOtherTabs } from './browser/tab-sync';
import { ProgressPage } from './components/BrandPage';
import { createRouter } from './router';

async function startApp(): Promise<void> {
  const container = document.getElementById('root');
  if (container === null) throw new Error('index.html must have an element with the id "root"');
  const root = createRoot(container);

  const client = createClient(browserPlatform);
  client.themeStore.subscribe(({ preference }) => {
    document.documentElement.dataset.theme = preference;
  });
  await client.restoreState();
  syncWithOtherTabs(client);

  if (location.pathname === WEB_REDIRECT_PATH) {
    root.render(<ProgressPage message="Signing in…" />);
    await finishSignIn(client);
  }

  root.render(
    <StrictMode>
      <ClientProvider client={client}>
        <RouterProvider router={createRouter()} />
      </ClientProvider>
    </StrictMode>,
  );
}

void startApp();
