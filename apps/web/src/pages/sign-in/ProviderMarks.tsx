import { PROVIDER_MARKS, type MarkPath } from '@ebbkey/client';
import type { ReactNode } from 'react';

export function GoogleMark(): ReactNode {
  return <Mark paths={PROVIDER_MARKS.google} />;
}

export function AppleMark(): ReactNode {
  return <Mark paths={PROVIDER_MARKS.apple} />;
}

function Mark({ paths }: { paths: MarkPath[] }): ReactNode {
  return (
    <svg width={20} height={20} viewBox="0 0 24 24" aria-hidden>
      {paths.map(({ path, color }) => (
        <path key={color} d={path} fill={color} />
      ))}
    </svg>
  );
}
