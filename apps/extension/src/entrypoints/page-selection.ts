// Injected into one frame each time the user chooses the context-menu item.
import { browser } from 'wxt/browser';
import { defineUnlistedScript } from 'wxt/utils/define-unlisted-script';
import { replaceSelection } from '../page/replace-selection';
import type { ReplacementRequest, ReplacementResult, SelectionCapture } from '../page/replacement';
import { takeSelectionSnapshot, type SelectionSnapshot } from '../page/selection-snapshot';

export default defineUnlistedScript((): SelectionCapture | null => {
  const snapshot = takeSelectionSnapshot();
  if (snapshot === null) return null;
  const captureId = snapshot.editor === null ? null : listenForReplacement(snapshot);
  return { text: snapshot.text, captureId };
});

/** Returns the id that the one `ReplacementRequest` for `snapshot` must carry. */
function listenForReplacement(snapshot: SelectionSnapshot): string {
  // `crypto.randomUUID` does not exist on plain HTTP pages.
  const captureId = crypto.getRandomValues(new Uint32Array(2)).join('-');

  function handleRequest(
    request: ReplacementRequest,
    _sender: unknown,
    sendResponse: (result: ReplacementResult) => void,
  ): boolean {
    if (request.captureId !== captureId) return false;
    browser.runtime.onMessage.removeListener(handleRequest);
    void replaceSelection(snapshot, request.link).then(sendResponse);
    return true;
  }

  browser.runtime.onMessage.addListener(handleRequest);
  return captureId;
}
