import { KeyRound } from 'lucide-react';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';

export function PrivateKeyNotice(): ReactNode {
  return (
    <Notice icon={KeyRound} title="The private key stays in this browser">
      No other device can open the response. Clearing this site’s data, or closing a private window,
      loses the key.
    </Notice>
  );
}
