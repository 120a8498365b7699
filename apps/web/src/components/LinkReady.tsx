import { QrCode as QrCodeIcon, Share } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import text from '../styles/text.module.css';
import { Button, ButtonLink } from './Button';
import { CopyButton } from './CopyButton';
import styles from './LinkReady.module.css';
import { PageHeading } from './Page';
import { QrCode } from './QrCode';
import { showToast } from './toast-store';

interface LinkReadyProps {
  title: string;
  summary: string;
  link: string;
  pin?: string | null;
  advice: string;
  donePath: string;
  /** Called when the link has been copied, shared or shown as a QR code. */
  onLinkExported?: () => void;
}

export function LinkReady(props: LinkReadyProps): ReactNode {
  const { title, summary, link, pin, advice, donePath, onLinkExported } = props;
  const [isQrVisible, setIsQrVisible] = useState(false);

  function toggleQrCode(): void {
    setIsQrVisible(!isQrVisible);
    onLinkExported?.();
  }

  async function shareLink(): Promise<void> {
    try {
      await navigator.share({ url: link });
      onLinkExported?.();
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return;
      showToast({ tone: 'danger', title: 'Not shared', detail: 'Copy the link instead.' });
    }
  }

  return (
    <div className={styles.page} data-theme="brand" data-subpage>
      <div className={styles.result}>
        <header>
          <PageHeading>{title}</PageHeading>
          <p className={text.sectionLabel}>{summary}</p>
        </header>
        {isQrVisible && <QrCode content={link} label="QR code of the link" size={232} />}
        <LinkText link={link} onCopy={onLinkExported} />
        <p className={text.caption}>{advice}</p>
      </div>
      <div className={styles.buttons}>
        <CopyButton variant="primary" value={link} onCopied={onLinkExported}>
          Copy link
        </CopyButton>
        <Button icon={QrCodeIcon} onClick={toggleQrCode}>
          {isQrVisible ? 'Hide QR' : 'Show QR'}
        </Button>
        {pin && <CopyButton value={pin}>Copy PIN</CopyButton>}
        {'share' in navigator && (
          <Button icon={Share} onClick={() => void shareLink()}>
            Share
          </Button>
        )}
      </div>
      <div className={styles.done}>
        <ButtonLink variant="quiet" to={donePath} replace>
          Done
        </ButtonLink>
      </div>
    </div>
  );
}

/** Not an anchor: following it would put the link's key in the browser's history. */
export function LinkText({ link, onCopy }: { link: string; onCopy?: () => void }): ReactNode {
  return (
    <code className={styles.link} translate="no" onCopy={onCopy}>
      {link}
    </code>
  );
}
