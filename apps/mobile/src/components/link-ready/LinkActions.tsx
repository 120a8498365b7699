import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../Button';
import { ErrorText } from '../ErrorText';
import type { LinkSharing } from './use-link-sharing';

/** Copy, Show QR and Share, for a screen's footer. */
export function LinkActions({ sharing }: { sharing: LinkSharing }): ReactNode {
  const isCopied = sharing.copyStatus === 'copied';
  return (
    <>
      <ErrorText message={sharing.errorMessage} />
      <ButtonRow
        buttons={[
          {
            label: isCopied ? 'Copied' : 'Copy',
            icon: isCopied ? Check : Copy,
            onPress: sharing.copyLink,
          },
          {
            label: sharing.isQrCodeShown ? 'Hide QR' : 'Show QR',
            icon: QrCode,
            onPress: sharing.toggleQrCode,
          },
        ]}
      />
      <Button label="Share" icon={Share} onPress={sharing.shareLink} />
    </>
  );
}
