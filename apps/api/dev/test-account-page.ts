import { CALLBACK_PATH } from '../src/auth/identity';
import type { SignInPage } from '../src/auth/sign-in-page';

export const DEFAULT_NAME = 'dev';
export const NAME_PATTERN = String.raw`[\w.+\-]{1,64}`;

const STYLE = `
form { display: grid; gap: 8px; margin-top: 8px; }
label { color: var(--color-text-muted); font-size: 0.6875rem; letter-spacing: 0.1em; text-transform: uppercase; }
input, button { width: 100%; min-height: 48px; padding: 0 12px; border-radius: 4px; font: inherit; }
input { border: 1px solid var(--color-outline); background: var(--color-brand-surface); color: inherit; }
small { margin-bottom: 16px; color: var(--color-text-muted); }
button { border: 0; background: var(--color-accent); color: var(--color-on-accent); font-weight: 600; cursor: pointer; }
button[name='error'] { background: none; color: var(--color-accent-text); }
:focus-visible { outline: 2px solid var(--color-accent); outline-offset: 2px; }
`;

/** `state` must be base64url, since it is inserted unescaped. */
export function createTestAccountPage(state: string): SignInPage {
  const bodyHtml = `
<p>This development server needs no password. Each name is a separate account.</p>
<form action="${CALLBACK_PATH}">
  <input type="hidden" name="state" value="${state}">
  <label for="name">Account name</label>
  <input id="name" name="code" value="${DEFAULT_NAME}" pattern="${NAME_PATTERN}" required autofocus
    autocapitalize="none" autocomplete="off" spellcheck="false" aria-describedby="hint">
  <small id="hint">Letters, digits, dots and hyphens. Its address is the name at example.test.</small>
  <button>Sign in</button>
  <button name="error" value="access_denied" formnovalidate>Cancel</button>
</form>`;
  return { title: 'Sign in with a test account', bodyHtml, style: STYLE };
}
