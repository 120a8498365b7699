import { isAdmin } from '@ebbkey/client';
import { useAccount, type Form as FormState } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { CheckboxRow } from '../../components/form/CheckboxRow';
import { TextField } from '../../components/form/Field';
import { Form, FormFooter, SubmitButton } from '../../components/form/Form';
import { LeaveGuard } from '../../components/LeaveGuard';
import { ErrorNotice } from '../../components/Notice';

interface EditorFormProps {
  form: FormState<{ name: string; isShared: boolean }, 'name'>;
  /** Only a new item can be shared with the organisation. */
  isNew: boolean;
  submitLabel: string;
  children?: ReactNode;
}

/** The form of a template, a label or a security key: its name, its own fields, and sharing. */
export function EditorForm({ form, isNew, submitLabel, children }: EditorFormProps): ReactNode {
  const { user } = useAccount();
  return (
    <Form onSubmit={form.submitForm}>
      <TextField
        label="Name"
        autoFocus={isNew}
        value={form.values.name}
        error={form.errors.name}
        onChange={(name) => form.updateValues({ name })}
      />
      {children}
      {isNew && isAdmin(user) && (
        <CheckboxRow
          label="Share with the organisation"
          hint="Members can use it; only admins can edit it."
          isChecked={form.values.isShared}
          onChange={(isShared) => form.updateValues({ isShared })}
        />
      )}
      <FormFooter status={<ErrorNotice title="Not saved" message={form.submitError} />}>
        <SubmitButton isPending={form.isSubmitting}>{submitLabel}</SubmitButton>
      </FormFooter>
      {/* A successful submission navigates away. */}
      <LeaveGuard isActive={form.isDirty && !form.isSubmitting} />
    </Form>
  );
}
