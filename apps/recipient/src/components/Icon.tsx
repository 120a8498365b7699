import type { IconNode } from 'lucide';
import { createElement, type VNode } from 'preact';

/** A decorative lucide icon. The adjacent text or the control's label carries its meaning. */
export function Icon({ icon }: { icon: IconNode }): VNode {
  return (
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      {icon.map(([tagName, attributes]) => createElement(tagName, attributes))}
    </svg>
  );
}
