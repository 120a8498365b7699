import type { SecretForm } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Form, FormFooter, SubmitButton } from '../../components/form/Form';
import { ErrorNotice } from '../../components/Notice';
import { OptionalFields } from './OptionalFields';
import { ContentFields } from './ContentFields';
import styles from './CreateSecretForm.module.css';
import { LifetimeFields } from './LifetimeFields';
import { TypeField } from './TypeField';

export function CreateSecretForm({ form }: { form: SecretForm }): ReactNode {
  const { values, isSubmitting, submitError } = form;

  return (
    <Form onSubmit={form.submitForm}>
      {/* An edit during the upload would not be part of the secret. */}
      <fieldset className={styles.columns} disabled={isSubmitting}>
        <div>
          <TypeField value={values.type} onChange={(type) => form.updateValues({ type })} />
          <ContentFields form={form} />
        </div>
        <div>
          <LifetimeFields form={form} />
          <OptionalFields form={form} />
        </div>
      </fieldset>
      <FormFooter
        status={
          isSubmitting ? (
            <UploadProgress fraction={form.uploadProgress} onCancel={form.cancelUpload} />
          ) : (
            <ErrorNotice title="No link yet" message={submitError} />
          )
        }
      >
        <SubmitButton isPending={form.isSubmitting}>
          {submitError === null ? 'Create link' : 'Retry'}
        </SubmitButton>
      </FormFooter>
    </Form>
  );
}

function UploadProgress({
  fraction,
  onCancel,
}: {
  fraction: number;
  onCancel: () => void;
}): ReactNode {
  return (
    <div className={styles.progress}>
      <label>
        Encrypting and uploading · {Math.floor(fraction * 100)}%
        <progress value={fraction} />
      </label>
      <Button variant="quiet" isCompact onClick={onCancel}>
        Cancel
      </Button>
    </div>
  );
}
