import type { IconNode } from 'lucide';
import type { ComponentChildren, VNode } from 'preact';
import { Icon } from './Icon';

interface NoticeProps {
  icon: IconNode;
  tone: 'accent' | 'warning';
  title: string;
  children: ComponentChildren;
}

export function Notice({ icon, tone, title, children }: NoticeProps): VNode {
  return (
    <div class={`notice ${tone}`}>
      <Icon icon={icon} />
      <div>
        <h2>{title}</h2>
        <p class="caption">{children}</p>
      </div>
    </div>
  );
}
