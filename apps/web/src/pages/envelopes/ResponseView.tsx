import {
  CONFIRMATIONS,
  listContentFields,
  toContentFile,
  type ContentField,
  type ContentFile,
  type OpenedSecret,
} from '@ebbkey/client';
import { downloadFile } from '@ebbkey/client/browser';
import { formatFileSize } from '@ebbkey/shared';
import { Download, Eye, EyeOff, Flame } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CopyButton } from '../../components/CopyButton';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import text from '../../styles/text.module.css';
import styles from './ResponseView.module.css';

export function ResponseView({ response }: { response: OpenedSecret }): ReactNode {
  const { content, remainingOpens } = response;
  const [isExported, setIsExported] = useState(false);
  const markExported = (): void => setIsExported(true);

  return (
    <Section title="Response">
      <div className={styles.fields} onCopy={markExported}>
        <dl>
          {listContentFields(content).map((field, index) => (
            <FieldRow key={index} field={field} onCopied={markExported} />
          ))}
          {'bytes' in content && <FileRow file={toContentFile(content)} onSaved={markExported} />}
        </dl>
      </div>
      {remainingOpens === 0 && (
        <Notice tone="warning" icon={Flame} title="This response is gone">
          It now exists only on this page. Copy what you need before you leave.
        </Notice>
      )}
      <LeaveGuard
        isActive={remainingOpens === 0 && !isExported}
        confirmation={CONFIRMATIONS.leaveResponse}
      />
    </Section>
  );
}

function FieldRow({ field, onCopied }: { field: ContentField; onCopied: () => void }): ReactNode {
  const { name, value, kind } = field;
  const [isMasked, setIsMasked] = useState(kind === 'password');
  const visibleValue = isMasked ? '••••••••••••' : value;

  return (
    <div className={styles.field}>
      <dt className={text.sectionLabel}>{name}</dt>
      <dd>
        <code translate="no">
          {kind === 'link' ? (
            <a href={value} target="_blank" rel="noreferrer">
              {value}
            </a>
          ) : (
            visibleValue
          )}
        </code>
        {kind === 'password' && (
          <Button
            variant="quiet"
            isCompact
            icon={isMasked ? Eye : EyeOff}
            aria-label={isMasked ? 'Show password' : 'Hide password'}
            onClick={() => setIsMasked(!isMasked)}
          />
        )}
        <CopyButton
          variant="quiet"
          isCompact
          aria-label={`Copy ${name}`}
          value={value}
          onCopied={onCopied}
        />
      </dd>
    </div>
  );
}

function FileRow({ file, onSaved }: { file: ContentFile; onSaved: () => void }): ReactNode {
  function saveFile(): void {
    downloadFile(file);
    onSaved();
  }

  return (
    <div className={styles.field}>
      <dt className={text.sectionLabel}>File · {formatFileSize(file.bytes.length)}</dt>
      <dd>
        <code translate="no">{file.fileName}</code>
        <Button isCompact icon={Download} onClick={saveFile}>
          Save
        </Button>
      </dd>
    </div>
  );
}
