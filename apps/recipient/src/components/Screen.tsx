import type { IconNode } from 'lucide';
import type { ComponentChildren, VNode } from 'preact';
import { Icon } from './Icon';

/** For `aria-describedby` on a field that takes the focus instead of the heading. */
export const SCREEN_TEXT_IDS = 'title description';

interface ScreenProps {
  title: string;
  description?: ComponentChildren;
  icon?: IconNode;
  tone?: 'accent' | 'warning' | 'danger';
  /** Buttons, placed within thumb reach on a phone. */
  actions?: ComponentChildren;
  children?: ComponentChildren;
}

/** One step of a page. A new `title` moves the focus, so that a screen reader announces the step. */
export function Screen(props: ScreenProps): VNode {
  const { title, description, icon, tone = 'warning', actions, children } = props;
  return (
    <main key={title} ref={moveFocus}>
      {icon && (
        <div class={`icon-tile ${tone}`}>
          <Icon icon={icon} />
        </div>
      )}
      <h1 id="title" tabIndex={-1}>
        {title}
      </h1>
      {description && <p id="description">{description}</p>}
      {children}
      {actions && <div class="actions">{actions}</div>}
    </main>
  );
}

function moveFocus(main: HTMLElement | null): void {
  (main?.querySelector<HTMLElement>('[data-initial-focus]') ?? main?.querySelector('h1'))?.focus();
}
