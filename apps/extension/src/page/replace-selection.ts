import type { ReplacementResult } from './replacement';
import {
  isSameSelection,
  isTextControl,
  takeSelectionSnapshot,
  type SelectionSnapshot,
} from './selection-snapshot';

const TRAILING_WHITESPACE = /\s$/;

/** Replaces the selection with `link`, unless it differs from `snapshot`. */
export async function replaceSelection(
  snapshot: SelectionSnapshot,
  link: string,
): Promise<ReplacementResult> {
  const { editor, text } = snapshot;
  if (editor === null) return 'not_editable';
  if (!isSameSelection(snapshot, takeSelectionSnapshot())) return 'changed';
  if (exceedsMaxLength(editor, link.length - text.length)) return 'rejected';
  if (!isTextControl(editor) && !TRAILING_WHITESPACE.test(text)) deselectTrailingWhitespace();

  // eslint-disable-next-line @typescript-eslint/no-deprecated -- no other API joins the undo history and fires a trusted input event
  document.execCommand('insertText', false, link);

  // A framework may revert the edit in a microtask that its input handler or observer queued.
  await new Promise((resolve) => setTimeout(resolve));
  const editorText = isTextControl(editor) ? editor.value : editor.textContent;
  return editorText.includes(link) ? 'replaced' : 'rejected';
}

/** The browser would delete the selection and insert a truncated link. */
function exceedsMaxLength(editor: HTMLElement, addedLength: number): boolean {
  return (
    isTextControl(editor) &&
    editor.maxLength >= 0 &&
    editor.value.length + addedLength > editor.maxLength
  );
}

/** A triple click also selects the paragraph break, whose removal would join the link to the next line. */
function deselectTrailingWhitespace(): void {
  const selection = getSelection();
  // `modify` moves the focus, which in a backward selection is the start.
  if (selection === null || selection.direction === 'backward') return;
  if (TRAILING_WHITESPACE.test(selection.toString())) {
    selection.modify('extend', 'backward', 'character');
  }
}
