import { createElement, type ReactNode } from 'react';
import { formatProviderMarkSvg } from '../auth/provider-marks';

const MARK_SIZE = 18;

/** For React DOM. The button beside it names the provider. */
export function ProviderMark({ provider }: { provider: 'google' | 'apple' }): ReactNode {
  return createElement('svg', {
    'aria-hidden': true,
    width: MARK_SIZE,
    height: MARK_SIZE,
    // The markup is a constant. Inlined, it needs no `data:` source in a content security policy.
    dangerouslySetInnerHTML: { __html: formatProviderMarkSvg(provider) },
  });
}
