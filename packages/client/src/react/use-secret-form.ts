import type { SecretType, Template } from '@ebbkey/shared';
import { useEffect, useRef, useState } from 'react';
import {
  createSecretFormValues,
  getTemplateValues,
  validateSecretForm,
  type SecretFormField,
  type SecretFormValues,
} from '../forms/secret-form';
import type { CreatedSecret } from '../session/secrets';
import { useSession } from './context';
import { usePolicy } from './store-hooks';
import { useForm, type Form } from './use-form';

export interface SecretForm extends Form<SecretFormValues, SecretFormField> {
  /** `null` restores the default settings. */
  applyTemplate: (template: Template | null) => void;
  /** The uploaded fraction, from 0 to 1, while `isSubmitting`. */
  uploadProgress: number;
  /** Keeps the form. Unmounting cancels too. */
  cancelUpload: () => void;
}

export function useSecretForm(
  initialType: SecretType,
  onCreated: (created: CreatedSecret) => void,
): SecretForm {
  const { secrets, getNowMs } = useSession();
  const policy = usePolicy();
  const [uploadProgress, setUploadProgress] = useState(0);
  const uploadControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => uploadControllerRef.current?.abort(), []);

  const form = useForm<SecretFormValues, SecretFormField>({
    createValues: () => createSecretFormValues(initialType, policy),
    validate: (values) => validateSecretForm(values, policy, getNowMs()),
    listImmediateFields,
    onSubmit: async (values) => {
      uploadControllerRef.current = new AbortController();
      const { signal } = uploadControllerRef.current;
      setUploadProgress(0);
      onCreated(await secrets.createSecret(values, { signal, onProgress: setUploadProgress }));
    },
  });

  return {
    ...form,
    applyTemplate: (template) => form.updateValues(getTemplateValues(template, policy)),
    uploadProgress,
    cancelUpload: () => uploadControllerRef.current?.abort(),
  };
}

function listImmediateFields({ type, file, maxOpensText }: SecretFormValues): SecretFormField[] {
  const fields: SecretFormField[] = ['expiry', 'protections', 'title'];
  if (type === 'file' && file !== null) fields.push('content');
  if (maxOpensText !== '') fields.push('maxOpens');
  return fields;
}
