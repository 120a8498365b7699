import { browser } from 'wxt/browser';
import { defineBackground } from 'wxt/utils/define-background';
import { convertSelectionToLink } from '../background/selection-link';
import { takeSelectionTask } from '../background/selection-window';
import { signIn } from '../background/sign-in';
import { MENU_ITEM_TITLE } from '../menu-item';
import { addWorkerMessageHandler } from '../messages';

export default defineBackground({
  type: 'module',
  main: () => {
    // The injected script runs in a web page's process, which must not read the session token.
    void browser.storage.local.setAccessLevel({ accessLevel: 'TRUSTED_CONTEXTS' });

    browser.runtime.onInstalled.addListener(() => {
      browser.contextMenus.create({
        id: 'create-link',
        title: MENU_ITEM_TITLE,
        contexts: ['selection'],
      });
    });
    browser.contextMenus.onClicked.addListener((clickData, tab) => {
      void convertSelectionToLink(tab?.id ?? browser.tabs.TAB_ID_NONE, clickData);
    });

    addWorkerMessageHandler('signIn', signIn);
    addWorkerMessageHandler('takeSelectionTask', ({ taskId }) => takeSelectionTask(taskId));
  },
});
