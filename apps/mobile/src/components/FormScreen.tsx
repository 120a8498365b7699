import { getFirstError } from '@ebbkey/client';
import { useIsOffline, type Form } from '@ebbkey/client/react';
import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { LeaveGuard } from './LeaveGuard';
import { Screen } from './Screen';

interface FormScreenProps {
  title: string;
  form: Pick<
    Form<object, string>,
    'errors' | 'isDirty' | 'isSubmitting' | 'submitError' | 'submitForm'
  >;
  submitLabel: string;
  /** Shown under the submit button. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** A screen that submits `form` to the server, and asks before it discards edits. */
export function FormScreen({
  title,
  form,
  submitLabel,
  secondaryAction,
  children,
}: FormScreenProps): ReactNode {
  const isOffline = useIsOffline();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // The invalid field may be scrolled out of view.
  const hasFieldError = hasSubmitted && getFirstError(form.errors) !== null;

  function submitForm(): void {
    setHasSubmitted(true);
    form.submitForm();
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorText message={hasFieldError ? 'Check the marked fields' : form.submitError} />
          <Button
            label={submitLabel}
            isPending={form.isSubmitting}
            isDisabled={isOffline}
            onPress={submitForm}
          />
          {secondaryAction}
        </>
      }
    >
      {children}
      <LeaveGuard isActive={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
