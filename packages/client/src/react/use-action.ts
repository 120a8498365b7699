import { useCallback, useRef, useState } from 'react';
import { CancelledError, getErrorMessage } from '../open';

export interface Action {
  /** Runs `operation` unless one is already running, so a double tap acts once. Never rejects. */
  runAction: (operation: () => Promise<unknown>) => void;
  isPending: boolean;
  /** Why the last operation failed. A cancellation is not a failure. */
  errorMessage: string | null;
  clearError: () => void;
}

/** Tracks the progress and failure of whatever a button starts. */
export function useAction(): Action {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // State updates are asynchronous, so a second tap could still see `isPending` as false.
  const isRunningRef = useRef(false);

  const runAction = useCallback((operation: () => Promise<unknown>) => {
    async function runOperation(): Promise<void> {
      isRunningRef.current = true;
      setIsPending(true);
      setErrorMessage(null);
      try {
        await operation();
      } catch (error) {
        if (!(error instanceof CancelledError)) setErrorMessage(getErrorMessage(error));
      }
      isRunningRef.current = false;
      setIsPending(false);
    }
    if (!isRunningRef.current) void runOperation();
  }, []);

  const clearError = useCallback(() => setErrorMessage(null), []);
  return { runAction, isPending, errorMessage, clearError };
}
