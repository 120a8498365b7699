import type { ContentField } from '@ebbkey/client/open';
import { Check, Copy } from 'lucide';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { IconButton } from '../../components/IconButton';
import { MaskToggle } from '../../components/MaskToggle';
import { CopyFeedback } from './CopyFeedback';
import { SecretValue } from './SecretValue';
import { useClipboard } from './use-clipboard';

/** A fixed length, so that the mask does not give away the password's. */
const MASK = '•'.repeat(12);

interface FieldListProps {
  fields: ContentField[];
  /** The labels are the sender's content, so their case is kept and they are not translated. */
  hasVerbatimLabels?: boolean;
  onCopied: () => void;
}

export function FieldList({ fields, ...rowProps }: FieldListProps): VNode {
  return (
    <dl class="card fields">
      {fields.map((field, index) => (
        <FieldRow key={index} field={field} {...rowProps} />
      ))}
    </dl>
  );
}

type FieldRowProps = Omit<FieldListProps, 'fields'> & { field: ContentField };

function FieldRow({ field, hasVerbatimLabels = false, onCopied }: FieldRowProps): VNode {
  const { name, value, kind } = field;
  const isMaskable = kind === 'password';
  const [isMasked, setIsMasked] = useState(isMaskable);
  const [copyStatus, copyValue] = useClipboard(value, onCopied);

  return (
    <div translate={!hasVerbatimLabels}>
      <dt class={hasVerbatimLabels ? 'verbatim-label' : 'section-label'}>{name}</dt>
      <dd class="field-value">
        {isMasked ? (
          <pre role="img" aria-label="Hidden">
            {MASK}
          </pre>
        ) : (
          <SecretValue value={value} isLink={kind === 'link'} />
        )}
        <CopyFeedback copyStatus={copyStatus} />
      </dd>
      <dd class="field-buttons">
        {isMaskable && <MaskToggle fieldLabel={name} isMasked={isMasked} onChange={setIsMasked} />}
        <IconButton
          icon={copyStatus === 'copied' ? Check : Copy}
          label={`Copy ${name}`}
          onClick={copyValue}
        />
      </dd>
    </div>
  );
}
