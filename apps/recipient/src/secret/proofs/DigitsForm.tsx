import type { ComponentChildren, VNode } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../../components/Button';
import { ERROR_MESSAGE_ID, ErrorMessage } from '../../components/ErrorMessage';
import { MaskToggle } from '../../components/MaskToggle';
import { SCREEN_TEXT_IDS } from '../../components/Screen';
import { SECRET_INPUT_ATTRIBUTES } from '../../components/secret-input-attributes';

interface DigitsFormProps {
  label: string;
  isMaskable?: boolean;
  autocomplete?: 'off' | 'one-time-code';
  /** Returns the canonical digits, or `null` for input that must not use up an attempt. */
  parseInput: (input: string) => string | null;
  invalidMessage: string;
  isBusy: boolean;
  onSubmit: (digits: string) => void;
  children?: ComponentChildren;
}

export function DigitsForm(props: DigitsFormProps): VNode {
  const { label, isMaskable = false, autocomplete = 'off', invalidMessage, isBusy } = props;
  const [input, setInput] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const [isMasked, setIsMasked] = useState(isMaskable);

  function handleSubmit(event: Event): void {
    event.preventDefault();
    const digits = props.parseInput(input);
    setIsInvalid(digits === null);
    if (digits !== null) props.onSubmit(digits);
  }

  return (
    <form onSubmit={handleSubmit}>
      <div>
        <label class="section-label" for="digits">
          {label}
        </label>
        <div class="input">
          <input
            {...SECRET_INPUT_ATTRIBUTES}
            id="digits"
            class={isMasked ? 'digits masked' : 'digits'}
            inputMode="numeric"
            autocomplete={autocomplete}
            data-initial-focus
            aria-invalid={isInvalid}
            aria-describedby={isInvalid ? ERROR_MESSAGE_ID : SCREEN_TEXT_IDS}
            value={input}
            onInput={(event) => {
              setInput(event.currentTarget.value);
              setIsInvalid(false);
            }}
          />
          {isMaskable && (
            <MaskToggle fieldLabel="digits" isMasked={isMasked} onChange={setIsMasked} />
          )}
        </div>
        <ErrorMessage message={isInvalid ? invalidMessage : undefined} />
      </div>
      {/* Directly under the field: a phone's numeric keypad has no Enter and covers the bottom. */}
      <Button type="submit" isBusy={isBusy}>
        Continue
      </Button>
      {props.children}
    </form>
  );
}
