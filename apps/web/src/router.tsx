import { INVITATION_PATH, KEY_REGISTRATION_PATH } from '@ebbkey/shared';
import { createBrowserRouter, Navigate, type DataRouter, type RouteObject } from 'react-router';
import { ProgressPage } from './components/BrandPage';
import { CreateSecretPage } from './pages/create/CreateSecretPage';
import { CreateEnvelopePage } from './pages/envelopes/CreateEnvelopePage';
import { EnvelopePage } from './pages/envelopes/EnvelopePage';
import { EnvelopesPage } from './pages/envelopes/EnvelopesPage';
import { DeletedSecretsPage } from './pages/secrets/DeletedSecretsPage';
import { SecretPage } from './pages/secrets/SecretPage';
import { SecretsPage } from './pages/secrets/SecretsPage';
import { GeneralSettings } from './pages/settings/GeneralSettings';
import { SettingsPage } from './pages/settings/SettingsPage';
import { AppErrorPage, NotFoundPage, RouteErrorPage } from './shell/ErrorPages';
import { RootLayout } from './shell/RootLayout';
import { SessionLayout } from './shell/SessionLayout';

const BASENAME = '/app';

/** Loads a page of `lazy-pages.ts` when its route is first visited. */
function loadPage(name: keyof typeof import('./lazy-pages')): RouteObject['lazy'] {
  return async () => ({ Component: (await import('./lazy-pages'))[name] });
}

// A route's `handle` is its document title.
const SIGNED_IN_ROUTES: RouteObject[] = [
  { index: true, element: <Navigate to="/secrets" replace /> },
  { path: 'secrets/new', handle: 'New secret', Component: CreateSecretPage },
  {
    path: 'secrets',
    handle: 'Secrets',
    Component: SecretsPage,
    children: [{ path: ':id', Component: SecretPage }],
  },
  {
    path: 'deleted-secrets',
    handle: 'Deleted secrets',
    Component: DeletedSecretsPage,
    children: [{ path: ':id', Component: SecretPage }],
  },
  { path: 'envelopes/new', handle: 'New envelope', Component: CreateEnvelopePage },
  {
    path: 'envelopes',
    handle: 'Envelopes',
    Component: EnvelopesPage,
    children: [{ path: ':id', Component: EnvelopePage }],
  },
  { path: 'organisation', handle: 'Organisation', lazy: loadPage('OrganisationPage') },
  {
    path: INVITATION_PATH.slice(BASENAME.length),
    handle: 'Invitation',
    lazy: loadPage('InvitationPage'),
  },
  {
    path: 'settings',
    handle: 'Settings',
    Component: SettingsPage,
    children: [
      { index: true, Component: GeneralSettings },
      { path: 'templates', handle: 'Templates', lazy: loadPage('TemplateList') },
      { path: 'labels', handle: 'Labels', lazy: loadPage('LabelList') },
      { path: 'security-keys', handle: 'Security keys', lazy: loadPage('SecurityKeyList') },
    ],
  },
  { path: 'settings/templates/new', handle: 'New template', lazy: loadPage('TemplatePage') },
  { path: 'settings/templates/:id', handle: 'Edit template', lazy: loadPage('TemplatePage') },
  { path: 'settings/labels/new', handle: 'New label', lazy: loadPage('LabelPage') },
  { path: 'settings/labels/:id', handle: 'Edit label', lazy: loadPage('LabelPage') },
  { path: 'settings/security-keys/new', handle: 'Add a key', lazy: loadPage('SecurityKeyPage') },
  { path: '*', handle: 'Page not found', Component: NotFoundPage },
];

export function createRouter(): DataRouter {
  const rootRoute: RouteObject = {
    Component: RootLayout,
    ErrorBoundary: AppErrorPage,
    hydrateFallbackElement: <ProgressPage message="Loading…" />,
    children: [
      {
        path: KEY_REGISTRATION_PATH.slice(BASENAME.length),
        handle: 'Add a security key',
        lazy: loadPage('KeyRegistrationPage'),
      },
      {
        Component: SessionLayout,
        children: [{ ErrorBoundary: RouteErrorPage, children: SIGNED_IN_ROUTES }],
      },
    ],
  };
  return createBrowserRouter([rootRoute], { basename: BASENAME });
}
