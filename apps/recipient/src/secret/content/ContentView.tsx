import type { Credentials, FileContent, SecretContent } from '@ebbkey/crypto';
import { sanitizeFileName } from '@ebbkey/shared/core';
import type { VNode } from 'preact';
import { FileSummary } from '../../components/FileSummary';
import { FieldList, type Field } from './FieldList';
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
      return <FieldList fields={getCredentialFields(content.credentials)} onCopied={onCopied} />;
    case 'structured': {
      const fields = content.entries.map(({ key, value }) => ({ label: key, value }));
      return <FieldList fields={fields} hasVerbatimLabels onCopied={onCopied} />;
    }
    case 'qr':
      return <QrView bytes={content.bytes} onCopied={onCopied} />;
    case 'file':
      return <FileView file={content} />;
  }
}

function getCredentialFields({ username, password, url, note }: Credentials): Field[] {
  return [
    { label: 'Username', value: username },
    { label: 'Password', value: password, isMaskable: true },
    { label: 'URL', value: url },
    { label: 'Note', value: note },
  ].filter(({ value }) => value !== '');
}

function FileView({ file }: { file: FileContent }): VNode {
  return (
    <div class="card file">
      <FileSummary fileName={sanitizeFileName(file.fileName)} sizeBytes={file.bytes.length} />
    </div>
  );
}
