import { useState } from 'react';
import { flushSync } from 'react-dom';
import { useWindowEvent } from './use-window-event';

/** State for a key or plaintext. It is cleared before the back/forward cache stores the page. */
export function useSensitiveState<Value>(): [Value | null, (value: Value | null) => void] {
  const [value, setValue] = useState<Value | null>(null);
  useWindowEvent('pagehide', () => flushSync(() => setValue(null)));
  return [value, setValue];
}
