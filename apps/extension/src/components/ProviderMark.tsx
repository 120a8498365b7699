import { PROVIDER_MARKS } from '@ebbkey/client';
import type { ReactNode } from 'react';

export function ProviderMark({ provider }: { provider: keyof typeof PROVIDER_MARKS }): ReactNode {
  return (
    <svg width={18} height={18} viewBox="0 0 24 24" aria-hidden="true">
      {PROVIDER_MARKS[provider].map(({ path, color }) => (
        <path key={color} d={path} fill={color} />
      ))}
    </svg>
  );
}
