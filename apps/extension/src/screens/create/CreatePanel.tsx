import { generatePassword, TITLE_HINT, type CreatedSecret } from '@ebbkey/client';
import { SECRET_INPUT_DOM_PROPS, useAccount, useIsOffline } from '@ebbkey/client/react';
import type { KeyboardEvent, ReactNode, SyntheticEvent } from 'react';
import { flushSync } from 'react-dom';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { LoadStatus } from '../../components/LoadStatus';
import { Notice } from '../../components/Notice';
import { ProtectionFields } from './ProtectionFields';
import { TemplatePicker } from './TemplatePicker';
import { useTemplateSecretForm } from './use-template-secret-form';

interface CreatePanelProps {
  initialText?: string;
  submitLabel: string;
  onCreated: (created: CreatedSecret) => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function CreatePanel({
  initialText = '',
  submitLabel,
  onCreated,
  children,
}: CreatePanelProps): ReactNode {
  const account = useAccount();
  const isOffline = useIsOffline();
  const form = useTemplateSecretForm(initialText, onCreated);
  const { values, errors, updateValues } = form;

  function handleSubmit(event: SyntheticEvent<HTMLFormElement>): void {
    event.preventDefault();
    if (isOffline) return;
    flushSync(form.submitForm);
    event.currentTarget.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus();
  }

  if (!account.isLoaded) return <LoadStatus errorMessage={account.errorMessage} />;
  return (
    <form className="panel" noValidate onSubmit={handleSubmit} onKeyDown={submitOnShortcut}>
      <div className="panel-body">
        {children}
        {/* An edit during the upload would not be part of the secret. */}
        <fieldset className="form-fields" disabled={form.isSubmitting}>
          <Field
            label="Text or password"
            hint="Encrypted in this browser"
            error={errors.content}
            action={
              // It is offered only while it cannot overwrite anything.
              values.text === '' && (
                <Button
                  variant="link"
                  onClick={() => updateValues({ text: generatePassword(crypto) })}
                >
                  Generate password
                </Button>
              )
            }
          >
            {(controlProps) => (
              <textarea
                {...controlProps}
                {...SECRET_INPUT_DOM_PROPS}
                className="text-input mono"
                rows={3}
                autoFocus
                value={values.text}
                onChange={(event) => updateValues({ text: event.target.value })}
              />
            )}
          </Field>
          <TemplatePicker form={form} />
          <ProtectionFields form={form} />
          <Field label="Title (optional)" hint={TITLE_HINT} error={errors.title}>
            {(controlProps) => (
              <input
                {...controlProps}
                className="text-input"
                autoComplete="off"
                value={values.title}
                onChange={(event) => updateValues({ title: event.target.value })}
              />
            )}
          </Field>
        </fieldset>
      </div>
      <div className="panel-footer">
        {form.submitError !== null && (
          <Notice severity="danger" title="No link yet" detail={form.submitError} />
        )}
        <Button type="submit" variant="primary" isPending={form.isSubmitting} disabled={isOffline}>
          {submitLabel}
        </Button>
      </div>
    </form>
  );
}

function submitOnShortcut(event: KeyboardEvent<HTMLFormElement>): void {
  if (event.key !== 'Enter' || !(event.ctrlKey || event.metaKey)) return;
  event.preventDefault();
  event.currentTarget.requestSubmit();
}
