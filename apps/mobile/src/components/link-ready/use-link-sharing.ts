import { useAction } from '@ebbkey/client/react';
import { useState } from 'react';
import { useServices } from '../../services-context';
import { useClipboard } from '../use-clipboard';

const COPY_FAILURE_MESSAGE = 'Couldn’t copy. Select the text above, or use Share.';

export interface LinkSharing {
  copyLink: () => void;
  /** Copies something other than the link, so it does not change `isShared`. */
  copyText: (text: string) => void;
  shareLink: () => void;
  toggleQrCode: () => void;
  /** Whether the link has been copied, shared or shown as a QR code. */
  isShared: boolean;
  isQrCodeShown: boolean;
  copiedText: string | null;
  hasCopyFailed: boolean;
  errorMessage: string | null;
}

export function useLinkSharing(link: string): LinkSharing {
  const { shareSheet } = useServices();
  const { copyText, copiedText, hasFailed } = useClipboard();
  const share = useAction();
  const [isShared, setIsShared] = useState(false);
  const [isQrCodeShown, setIsQrCodeShown] = useState(false);

  function recordResult(isSuccess: boolean): void {
    if (isSuccess) setIsShared(true);
  }

  return {
    copyLink: () => void copyText(link).then(recordResult),
    copyText: (text) => void copyText(text),
    shareLink: () => share.runAction(() => shareSheet.shareText(link).then(recordResult)),
    toggleQrCode: () => {
      setIsQrCodeShown(!isQrCodeShown);
      setIsShared(true);
    },
    isShared,
    isQrCodeShown,
    copiedText,
    hasCopyFailed: hasFailed,
    errorMessage: hasFailed ? COPY_FAILURE_MESSAGE : share.errorMessage,
  };
}
