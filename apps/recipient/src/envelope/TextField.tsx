import type { TargetedKeyboardEvent, VNode } from 'preact';
import { useId, useState } from 'preact/hooks';
import { MaskToggle } from '../components/MaskToggle';
import { SECRET_INPUT_ATTRIBUTES } from '../components/secret-input-attributes';

export interface TextBinding {
  value: string;
  onChange: (value: string) => void;
}

interface TextFieldProps extends TextBinding {
  label: string;
  inputMode?: 'url';
  isMaskable?: boolean;
  isMultiline?: boolean;
}

/**
 * Always a textarea. An input silently removes the line breaks of a pasted private key, and a
 * password input makes the browser offer to fill or save someone else's password.
 */
export function TextField(props: TextFieldProps): VNode {
  const { label, value, onChange, inputMode, isMaskable = false, isMultiline = false } = props;
  const fieldId = useId();
  const [isMasked, setIsMasked] = useState(isMaskable);

  return (
    <div>
      <label class="section-label" for={fieldId}>
        {label}
      </label>
      <div class={isMultiline ? 'input multiline' : 'input'}>
        <textarea
          {...SECRET_INPUT_ATTRIBUTES}
          id={fieldId}
          class={isMasked ? 'masked' : undefined}
          rows={1}
          inputMode={inputMode}
          value={value}
          onInput={(event) => onChange(event.currentTarget.value)}
          onKeyDown={isMultiline ? undefined : handleEnterKey}
        />
        {isMaskable && (
          <MaskToggle fieldLabel="characters" isMasked={isMasked} onChange={setIsMasked} />
        )}
      </div>
    </div>
  );
}

/** An envelope takes one response, so Enter submits only from the form's last field. */
function handleEnterKey(event: TargetedKeyboardEvent<HTMLTextAreaElement>): void {
  const { form } = event.currentTarget;
  if (event.key !== 'Enter' || event.shiftKey || event.isComposing || form === null) return;
  event.preventDefault();

  const fields = [...form.querySelectorAll('textarea')];
  const nextField = fields[fields.indexOf(event.currentTarget) + 1];
  if (nextField) nextField.focus();
  else form.requestSubmit();
}
