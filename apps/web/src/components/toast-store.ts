import { create } from 'zustand';
import type { Tone } from './Notice';

const DISPLAY_DURATION_MS = 6_000;

export interface Toast {
  /** A `success` toast dismisses itself; any other stays until the user dismisses it. */
  tone: Tone;
  title: string;
  detail?: string;
  /** The route that the toast's View button opens. */
  path?: string;
}

export const useToasts = create<(Toast & { id: number })[]>(() => []);
let latestToastId = 0;

export function showToast(toast: Toast): void {
  const id = ++latestToastId;
  useToasts.setState((toasts) => [...toasts, { ...toast, id }], true);
  if (toast.tone === 'success') setTimeout(() => dismissToast(id), DISPLAY_DURATION_MS);
}

export function dismissToast(id: number): void {
  useToasts.setState((toasts) => toasts.filter((toast) => toast.id !== id), true);
}

export function dismissAllToasts(): void {
  useToasts.setState([], true);
}
