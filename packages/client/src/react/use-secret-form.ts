import type { SecretType, Template } from '@ebbkey/shared';
import { useEffect, useRef, useState } from 'react';
import {
  createSecretFormValues,
  getTemplateValues,
  mergeTemplateValues,
  validateSecretForm,
  type SecretFormField,
  type SecretFormValues,
} from '../forms/secret-form';
import type { AccountState } from '../session/account';
import type { CreatedSecret } from '../session/secrets';
import { useSession } from './context';
import { useAccount, usePolicy } from './store-hooks';
import { useForm, type Form } from './use-form';

export interface SecretForm extends Form<SecretFormValues, SecretFormField> {
  /** `null` restores the default settings. Protections that the user filled in stay on. */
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
  const { account, secrets, getNowMs } = useSession();
  const accountState = useAccount();
  const policy = usePolicy();
  const [uploadProgress, setUploadProgress] = useState(0);
  const uploadControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => uploadControllerRef.current?.abort(), []);

  const form = useForm<SecretFormValues, SecretFormField>({
    createValues: () => createSecretFormValues(initialType, policy),
    validate: (values) =>
      validateSecretForm(omitDeletedIds(values, accountState), policy, getNowMs()),
    listImmediateFields,
    onSubmit: async (values) => {
      uploadControllerRef.current = new AbortController();
      const { signal } = uploadControllerRef.current;
      setUploadProgress(0);
      const options = { signal, onProgress: setUploadProgress };
      onCreated(await secrets.createSecret(omitDeletedIds(values, accountState), options));
    },
  });

  // A refusal may mean that the policy, a label or a security key has changed elsewhere.
  useEffect(() => {
    if (form.submitError !== null) void account.refreshAccount();
  }, [account, form.submitError]);

  function applyTemplate(template: Template | null): void {
    const previousTemplate = accountState.templates.find(({ id }) => id === form.values.templateId);
    const previousValues = getTemplateValues(previousTemplate ?? null, policy);
    const nextValues = getTemplateValues(template, policy);
    form.updateValues(mergeTemplateValues(form.values, previousValues, nextValues));
  }

  return {
    ...form,
    applyTemplate,
    uploadProgress,
    cancelUpload: () => uploadControllerRef.current?.abort(),
  };
}

/** A deleted label or security key is no longer shown, so the user could not deselect it. */
function omitDeletedIds(
  values: SecretFormValues,
  { labels, securityKeys }: AccountState,
): SecretFormValues {
  const existingIds = new Set([...labels, ...securityKeys].map(({ id }) => id));
  const isExisting = (id: string): boolean => existingIds.has(id);
  const { labelIds, keyIds } = values;
  // `createSecret` recognises a retry by the identity of `values`.
  if ([...labelIds, ...keyIds].every(isExisting)) return values;
  return { ...values, labelIds: labelIds.filter(isExisting), keyIds: keyIds.filter(isExisting) };
}

function listImmediateFields({ type, file, maxOpensText }: SecretFormValues): SecretFormField[] {
  const fields: SecretFormField[] = ['expiry', 'protections', 'title'];
  if (type === 'file' && file !== null) fields.push('content');
  if (maxOpensText !== '') fields.push('maxOpens');
  return fields;
}
