// The extension's side of the exchange with entrypoints/page-selection.ts.
import { browser, type Browser } from 'wxt/browser';
import type { ReplacementRequest, ReplacementResult, SelectionCapture } from './page/replacement';

export interface TabSelection {
  text: string;
  /** False if `text` comes from the context menu, which may have changed its whitespace. */
  isExact: boolean;
  /** `null` unless the selection is in a field that can take a link. */
  target: { tabId: number; documentId: string; captureId: string } | null;
}

export async function readTabSelection(
  tabId: number,
  { frameId = 0, selectionText = '' }: Browser.contextMenus.OnClickData,
): Promise<TabSelection> {
  const [injection] = await browser.scripting
    .executeScript<[], SelectionCapture | null>({
      target: { tabId, frameIds: [frameId] },
      files: ['/page-selection.js'],
    })
    // activeTab does not cover cross-origin frames, the PDF viewer or the browser's own pages.
    .catch(() => []);
  if (!injection?.result) return { text: selectionText, isExact: false, target: null };

  const { text, captureId } = injection.result;
  const target = captureId === null ? null : { tabId, documentId: injection.documentId, captureId };
  return { text, isExact: true, target };
}

/** Never rejects, because the caller must still offer the link to the user. */
export async function replaceTabSelection(
  { target }: TabSelection,
  link: string,
): Promise<ReplacementResult> {
  if (target === null) return 'not_editable';
  const { tabId, documentId, captureId } = target;
  const result = await browser.tabs
    .sendMessage<ReplacementRequest, ReplacementResult | undefined>(
      tabId,
      { captureId, link },
      { documentId },
    )
    // The tab has closed or navigated.
    .catch(() => undefined);
  return result ?? 'changed';
}
