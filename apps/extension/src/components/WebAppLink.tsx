import { useSession } from '@ebbkey/client/react';
import { ArrowUpRight } from 'lucide-react';
import type { ReactNode } from 'react';

export function WebAppLink({ children }: { children: string }): ReactNode {
  const { instanceUrl } = useSession();
  return (
    <a className="button link" href={`${instanceUrl}/app`} target="_blank" rel="noreferrer">
      {children}
      <ArrowUpRight />
    </a>
  );
}
