/** What the injected script returns. */
export interface SelectionCapture {
  text: string;
  /** Identifies the selection in a later `ReplacementRequest`; `null` if it is not editable. */
  captureId: string | null;
}

export interface ReplacementRequest {
  captureId: string;
  link: string;
}

/** `rejected` means that the field is too short for the link, or that the page discarded it. */
export type ReplacementResult = 'replaced' | 'not_editable' | 'changed' | 'rejected';
