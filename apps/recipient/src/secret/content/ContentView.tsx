import { listContentFields } from '@ebbkey/client/open';
import type { SecretContent } from '@ebbkey/crypto';
import { sanitizeFileName } from '@ebbkey/shared/core';
import type { VNode } from 'preact';
import { FileSummary } from '../../components/FileSummary';
import { FieldList } from './FieldList';
import { QrView } from './QrView';
import { TextView } from './TextView';

interface ContentViewProps {
  content: SecretContent;
  onCopied: () => void;
}

export function ContentView({ content, onCopied }: ContentViewProps): VNode {
  switch (content.type) {
    case 'text':
      return <TextView text={content.text} onCopied={onCopied} />;
    case 'credentials':
      return <FieldList fields={listContentFields(content)} onCopied={onCopied} />;
    case 'structured':
      return (
        <FieldList fields={listContentFields(content)} hasVerbatimLabels onCopied={onCopied} />
      );
    case 'qr':
      return <QrView bytes={content.bytes} onCopied={onCopied} />;
    case 'file':
      return (
        <div class="card file">
          <FileSummary
            fileName={sanitizeFileName(content.fileName)}
            sizeBytes={content.bytes.length}
          />
        </div>
      );
  }
}
