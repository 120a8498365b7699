import { LOGO_PATH } from '@ebbkey/shared/core';
import type { VNode } from 'preact';

export function Header(): VNode {
  return (
    <header translate={false}>
      <svg viewBox="16 0 32 64" aria-hidden="true">
        <path d={LOGO_PATH} />
      </svg>
      ebbkey
    </header>
  );
}
