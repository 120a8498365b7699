import { readRangeText } from './range-text';

/** Other types cannot hold a URL or, like `password`, would hide the only copy of the link. */
const LINK_INPUT_TYPES = ['textarea', 'text', 'search', 'url'];

export interface SelectionSnapshot {
  text: string;
  /** The editable element that holds the selection, if it can take a link. */
  editor: HTMLElement | null;
  /** The nodes and offsets at which the selection starts and ends. */
  boundaries: (Node | number)[];
}

export function isTextControl(
  element: Element | null,
): element is HTMLInputElement | HTMLTextAreaElement {
  return element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement;
}

/** Returns `null` if nothing is selected, or the selection cannot be read exactly. */
export function takeSelectionSnapshot(): SelectionSnapshot | null {
  const element = findFocusedElement(document);
  return isTextControl(element) ? readControlSelection(element) : readDocumentSelection(element);
}

export function isSameSelection(left: SelectionSnapshot, right: SelectionSnapshot | null): boolean {
  return (
    left.text === right?.text &&
    left.editor === right.editor &&
    left.boundaries.every((boundary, index) => boundary === right.boundaries[index])
  );
}

function findFocusedElement({ activeElement }: DocumentOrShadowRoot): Element | null {
  return activeElement?.shadowRoot?.activeElement
    ? findFocusedElement(activeElement.shadowRoot)
    : activeElement;
}

function readControlSelection(
  control: HTMLInputElement | HTMLTextAreaElement,
): SelectionSnapshot | null {
  const { selectionStart, selectionEnd, value, readOnly, type } = control;
  if (selectionStart === null || selectionEnd === null || selectionStart === selectionEnd) {
    return null;
  }
  return {
    text: value.slice(selectionStart, selectionEnd),
    editor: !readOnly && LINK_INPUT_TYPES.includes(type) ? control : null,
    boundaries: [selectionStart, selectionEnd],
  };
}

function readDocumentSelection(focusedElement: Element | null): SelectionSnapshot | null {
  const selection = getSelection();
  const root = focusedElement?.getRootNode();
  const shadowRoots = root instanceof ShadowRoot ? [root] : [];
  const composedRange = selection?.getComposedRanges({ shadowRoots })[0];
  if (selection === null || composedRange === undefined) return null;

  const { startContainer, startOffset, endContainer, endOffset } = composedRange;
  const range = new Range();
  range.setStart(startContainer, startOffset);
  range.setEnd(endContainer, endOffset);
  const text = readRangeText(range);
  // The counts differ if the selection covers text outside `range`, such as a shadow tree's.
  if (text === '' || countNonWhitespace(text) !== countNonWhitespace(selection.toString())) {
    return null;
  }

  const isEditable =
    focusedElement instanceof HTMLElement &&
    focusedElement.isContentEditable &&
    focusedElement.contains(range.commonAncestorContainer);
  return {
    text,
    editor: isEditable ? focusedElement : null,
    boundaries: [startContainer, startOffset, endContainer, endOffset],
  };
}

function countNonWhitespace(text: string): number {
  return text.replace(/\s/g, '').length;
}
