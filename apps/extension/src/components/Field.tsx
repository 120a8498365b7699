import { useId, type ReactNode } from 'react';

interface ControlProps {
  id: string;
  'aria-describedby': string;
  'aria-invalid': boolean;
}

interface FieldProps {
  label: string;
  hint: string;
  /** Replaces the hint. */
  error?: string;
  /** A link button beside the hint. */
  action?: ReactNode;
  children: (controlProps: ControlProps) => ReactNode;
}

export function Field({ label, hint, error, action, children }: FieldProps): ReactNode {
  const id = useId();
  const messageId = useId();
  return (
    <div className="field">
      <label className="section-label" htmlFor={id}>
        {label}
      </label>
      {children({ id, 'aria-describedby': messageId, 'aria-invalid': error !== undefined })}
      <div className="field-footer">
        <FieldMessage id={messageId} hint={hint} error={error} />
        {action}
      </div>
    </div>
  );
}

export function FieldMessage({
  id,
  hint,
  error,
}: Pick<FieldProps, 'hint' | 'error'> & { id?: string }): ReactNode {
  return error === undefined ? (
    <p id={id} className="caption">
      {hint}
    </p>
  ) : (
    <p id={id} className="caption" data-color="danger" role="alert">
      {error}
    </p>
  );
}
