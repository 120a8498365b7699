/** The whitespace that is rendered as one space, by the value of `white-space-collapse`. */
const COLLAPSIBLE_WHITESPACE: Record<string, RegExp | undefined> = {
  collapse: /[ \t\n\r]+/,
  'preserve-breaks': /[ \t]+/,
};

/**
 * Returns the visible text of `range` with its own code points and one newline per line.
 * `Range.toString` omits the breaks between elements. `Selection.toString` applies
 * `text-transform`, doubles the break between paragraphs and drops a final newline.
 */
export function readRangeText(range: Range): string {
  let text = '';
  /** Written only if more text follows. */
  let pendingSeparator = '';

  function appendText(value: string): void {
    if (value === '') return;
    text += pendingSeparator + value;
    pendingSeparator = '';
  }

  function addSeparator(separator: ' ' | '\t' | '\n'): void {
    const isLineStart = text === '' || text.endsWith('\n') || pendingSeparator === '\n';
    if (!isLineStart && (separator !== ' ' || pendingSeparator === '')) {
      pendingSeparator = separator;
    }
  }

  function visitText(node: Text, parent: HTMLElement): void {
    const { userSelect, visibility, whiteSpaceCollapse } = getComputedStyle(parent);
    if (visibility !== 'visible' || (userSelect === 'none' && !parent.isContentEditable)) return;
    const value = node.data.slice(
      node === range.startContainer ? range.startOffset : 0,
      node === range.endContainer ? range.endOffset : undefined,
    );
    const whitespacePattern = COLLAPSIBLE_WHITESPACE[whiteSpaceCollapse];
    if (whitespacePattern === undefined) {
      appendText(value);
      return;
    }
    for (const [index, word] of value.split(whitespacePattern).entries()) {
      if (index > 0) addSeparator(' ');
      // Where spaces collapse, the browser's editor stores typed ones as no-break spaces.
      appendText(parent.isContentEditable ? word.replaceAll('\u00A0', ' ') : word);
    }
  }

  function visitElement(element: Element): void {
    const { display } = getComputedStyle(element);
    if (display === 'none') return;
    if (element instanceof HTMLBRElement) {
      appendText('\n');
      return;
    }
    const isInline = display.startsWith('inline') || display === 'contents';
    const separator = display === 'table-cell' ? '\t' : '\n';
    if (!isInline) addSeparator(separator);
    element.childNodes.forEach(visitNode);
    if (!isInline) addSeparator(separator);
  }

  function visitNode(node: Node): void {
    if (!range.intersectsNode(node)) return;
    if (node instanceof Element) visitElement(node);
    else if (node instanceof Text && node.parentElement) visitText(node, node.parentElement);
  }

  visitNode(range.commonAncestorContainer);
  return text;
}
