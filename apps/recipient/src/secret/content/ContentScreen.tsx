import type { OpenedSecret } from '@ebbkey/client/open';
import { SECRET_TYPE_NAMES } from '@ebbkey/shared/core';
import { Download, Eye, Flame } from 'lucide';
import type { VNode } from 'preact';
import { useLayoutEffect, useState } from 'preact/hooks';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { formatRemainingOpens } from '../remaining-opens';
import { CloseDialog } from './CloseDialog';
import { ContentView } from './ContentView';
import { saveContent } from './save-content';

interface ContentScreenProps {
  secret: OpenedSecret;
  onClose: () => void;
}

export function ContentScreen({ secret, onClose }: ContentScreenProps): VNode {
  const { content, remainingOpens } = secret;
  const [isSaved, setIsSaved] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  const isDestroyed = remainingOpens === 0;
  const isOnlyCopy = isDestroyed && !isSaved;
  const isDownloadPrimary = content.type === 'file' && !isSaved;
  useLeaveWarning(isOnlyCopy);

  return (
    <Screen
      title={SECRET_TYPE_NAMES[content.type]}
      actions={
        <Button
          variant={isDownloadPrimary ? 'secondary' : 'primary'}
          onClick={isOnlyCopy ? () => setIsConfirmingClose(true) : onClose}
        >
          Done
        </Button>
      }
    >
      <div class="content" onCopy={() => setIsSaved(true)}>
        <ContentView content={content} onCopied={() => setIsSaved(true)} />
        <Button
          variant={isDownloadPrimary ? 'primary' : 'secondary'}
          icon={Download}
          onClick={() => {
            saveContent(content);
            setIsSaved(true);
          }}
        >
          Download
        </Button>
      </div>
      <Notice
        icon={isDestroyed ? Flame : Eye}
        tone={isDestroyed ? 'warning' : 'accent'}
        title={formatRemainingOpens(remainingOpens)}
      >
        {isDestroyed
          ? 'It now exists only on this page. Save what you need before you leave.'
          : 'The link works until its opens run out, it expires or the sender locks it.'}
      </Notice>
      {isConfirmingClose && (
        <CloseDialog onConfirm={onClose} onDismiss={() => setIsConfirmingClose(false)} />
      )}
    </Screen>
  );
}

function useLeaveWarning(isEnabled: boolean): void {
  useLayoutEffect(() => {
    if (!isEnabled) return;
    const requestConfirmation = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', requestConfirmation);
    return () => removeEventListener('beforeunload', requestConfirmation);
  }, [isEnabled]);
}
