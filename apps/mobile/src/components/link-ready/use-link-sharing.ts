import { useAction, type ClipboardAction } from '@ebbkey/client/react';
import { useState } from 'react';
import { useServices } from '../../services-context';
import { useClipboard } from '../use-clipboard';

const COPY_FAILURE_MESSAGE = 'Couldn’t copy. Select the link above, or use Share.';

export interface LinkSharing {
  copyLink: () => void;
  shareLink: () => void;
  toggleQrCode: () => void;
  /** Whether the link has been copied, shared or shown as a QR code. */
  isShared: boolean;
  isQrCodeShown: boolean;
  copyStatus: ClipboardAction['copyStatus'];
  errorMessage: string | null;
}

export function useLinkSharing(link: string): LinkSharing {
  const { shareSheet } = useServices();
  const [isShared, setIsShared] = useState(false);
  const [isQrCodeShown, setIsQrCodeShown] = useState(false);
  const { copyText, copyStatus } = useClipboard(() => setIsShared(true));
  const share = useAction();

  async function shareLink(): Promise<void> {
    if (await shareSheet.shareText(link)) setIsShared(true);
  }

  return {
    copyLink: () => copyText(link),
    shareLink: () => share.runAction(shareLink),
    toggleQrCode: () => {
      setIsQrCodeShown(!isQrCodeShown);
      setIsShared(true);
    },
    isShared,
    isQrCodeShown,
    copyStatus,
    errorMessage: copyStatus === 'failed' ? COPY_FAILURE_MESSAGE : share.errorMessage,
  };
}
