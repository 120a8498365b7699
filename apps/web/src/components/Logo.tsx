import { LOGO_PATH } from '@ebbkey/shared';
import type { ReactNode } from 'react';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <path d={LOGO_PATH} fill="var(--color-accent-text)" />
    </svg>
  );
}
