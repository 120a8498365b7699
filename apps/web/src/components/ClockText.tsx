import { useClockValue } from '@ebbkey/client/react';
import type { ReactNode } from 'react';

/** Text that depends on the time. A tick re-renders this component alone, and only on a change. */
export function ClockText({ format }: { format: (nowMs: number) => string }): ReactNode {
  return <span>{useClockValue(format)}</span>;
}
