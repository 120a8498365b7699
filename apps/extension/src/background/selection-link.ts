import {
  createClient,
  createSecretFormValues,
  getErrorMessage,
  getFirstError,
  UserFacingError,
  validateSecretForm,
  type CreatedSecret,
  type Session,
} from '@ebbkey/client';
import { COLORS } from '@ebbkey/shared';
import { browser, type Browser } from 'wxt/browser';
import type { SelectionTask } from '../messages';
import { extensionPlatform } from '../platform';
import { readTabSelection, replaceTabSelection, type TabSelection } from '../tab-selection';
import { openSelectionWindow } from './selection-window';

/** The context-menu action. It opens a window unless it replaces the selection by itself. */
export async function convertSelectionToLink(
  tabId: number,
  clickData: Browser.contextMenus.OnClickData,
): Promise<void> {
  const selection = await readTabSelection(tabId, clickData);
  await browser.action.setBadgeBackgroundColor({ color: COLORS.dark.accent });
  await browser.action.setBadgeText({ text: '…' });
  const remainingTask = await createAndInsertLink(selection);
  await browser.action.setBadgeText({ text: '' });
  if (remainingTask !== null) await openSelectionWindow(remainingTask);
}

/** Resolves with what the user still has to do, or `null` once the link is in the page. */
async function createAndInsertLink(selection: TabSelection): Promise<SelectionTask | null> {
  const { sessionStore, restoreState } = createClient(extensionPlatform);
  await restoreState();
  const { session } = sessionStore.getState();
  const formTask: SelectionTask = { step: 'create', selection, errorMessage: null };
  if (session === null || !selection.isExact) return formTask;

  try {
    const created = await createDefaultSecret(session, selection.text);
    if (created === null) return formTask;
    const replacementResult = await replaceTabSelection(selection, created.link);
    return replacementResult === 'replaced' ? null : { step: 'copy', created, replacementResult };
  } catch (error) {
    // After a 401 the window asks for a sign-in, which resolves the error.
    const isSignedOut = sessionStore.getState().session === null;
    return isSignedOut ? formTask : { ...formTask, errorMessage: getErrorMessage(error) };
  }
}

/** Resolves with `null` if the policy requires a protection, which the user must fill in. */
async function createDefaultSecret(session: Session, text: string): Promise<CreatedSecret | null> {
  // The worker receives no live updates, so its cached policy may be out of date.
  await session.account.refreshAccount();
  const { organisation, errorMessage } = session.account.store.getState();
  if (errorMessage !== null) throw new UserFacingError(errorMessage);

  const policy = organisation?.policy ?? null;
  const values = { ...createSecretFormValues('text', policy), text };
  const errors = validateSecretForm(values, policy, session.getNowMs());
  if (errors.content !== undefined) throw new UserFacingError(errors.content);
  return getFirstError(errors) === null ? session.secrets.createSecret(values) : null;
}
