import { SECRET_INPUT_DOM_PROPS } from '@ebbkey/client/react';
import { useId, type ComponentProps, type KeyboardEventHandler, type ReactNode } from 'react';
import text from '../../styles/text.module.css';
import styles from './Field.module.css';

interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** A small button beside the hint. */
  action?: ReactNode;
  /** A button beside the input, for a form with one field. */
  button?: ReactNode;
  /** For text in which every character matters: monospaced, and left exactly as typed. */
  isVerbatim?: boolean;
  isMultiline?: boolean;
  value: string;
  onChange: (value: string) => void;
  onKeyDown?: KeyboardEventHandler;
}

type InputProps = Pick<
  ComponentProps<'input'>,
  'autoFocus' | 'inputMode' | 'max' | 'placeholder' | 'required' | 'type'
>;

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  action,
  button,
  isVerbatim,
  isMultiline,
  onChange,
  ...inputProps
}: FieldProps & InputProps): ReactNode {
  const id = useId();
  const Control = isMultiline ? 'textarea' : 'input';

  return (
    <div className={styles.field}>
      <label htmlFor={id} className={isLabelHidden ? text.visuallyHidden : text.sectionLabel}>
        {label}
      </label>
      <div className={styles.inputRow}>
        <Control
          {...inputProps}
          {...(isVerbatim && SECRET_INPUT_DOM_PROPS)}
          id={id}
          className={styles.control}
          data-verbatim={isVerbatim}
          aria-invalid={error !== undefined}
          aria-describedby={`${id}-error ${id}-hint`}
          onChange={({ target }) => onChange(target.value)}
        />
        {button}
      </div>
      <FieldError id={`${id}-error`} message={error} />
      {(hint ?? action) && (
        <div className={styles.footnote}>
          <p id={`${id}-hint`} className={text.caption}>
            {hint}
          </p>
          {action}
        </div>
      )}
    </div>
  );
}

export function FieldError({ id, message }: { id?: string; message?: string }): ReactNode {
  if (message === undefined) return null;
  return (
    <p id={id} className={styles.error} role="alert">
      {message}
    </p>
  );
}

export interface FieldGroupProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  children?: ReactNode;
}

export function FieldGroup({ label, isLabelHidden, error, children }: FieldGroupProps): ReactNode {
  const errorId = useId();
  return (
    <fieldset
      className={styles.field}
      data-invalid={error !== undefined}
      aria-describedby={errorId}
    >
      <legend className={isLabelHidden ? text.visuallyHidden : styles.legend}>{label}</legend>
      {children}
      <FieldError id={errorId} message={error} />
    </fieldset>
  );
}

/** Puts fields side by side where they fit. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return <div className={styles.row}>{children}</div>;
}
