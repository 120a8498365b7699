import { createElement, type ReactNode } from 'react';
import { formatProviderMarkSvg } from '../auth/provider-marks';

const MARK_SIZE = 18;

/** For React DOM. The button beside it names the provider. */
export function ProviderMarkImage({ provider }: { provider: 'google' | 'apple' }): ReactNode {
  const src = `data:image/svg+xml,${encodeURIComponent(formatProviderMarkSvg(provider))}`;
  return createElement('img', { src, alt: '', width: MARK_SIZE, height: MARK_SIZE });
}
