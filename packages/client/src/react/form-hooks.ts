import {
  createOrganisationRequestSchema,
  emailSchema,
  LABEL_COLORS,
  labelRequestSchema,
  startKeyRegistrationRequestSchema,
  type Label,
  type LabelRequest,
  type Policy,
  type StartKeyRegistrationRequest,
  type Template,
} from '@ebbkey/shared';
import {
  createEnvelopeFormValues,
  validateEnvelopeForm,
  type EnvelopeFormField,
  type EnvelopeFormValues,
} from '../forms/envelope-form';
import { validateField } from '../forms/fields';
import {
  createPolicyFormValues,
  toPolicy,
  validatePolicyForm,
  type PolicyFormField,
  type PolicyFormValues,
} from '../forms/policy-form';
import {
  createTemplateFormValues,
  toTemplateRequest,
  validateTemplateForm,
  type TemplateFormField,
  type TemplateFormValues,
} from '../forms/template-form';
import type { CreatedEnvelope } from '../session/envelopes';
import { useSession } from './context';
import { usePolicy } from './store-hooks';
import { useForm, type Form } from './use-form';

export function useEnvelopeForm(
  onCreated: (created: CreatedEnvelope) => void,
): Form<EnvelopeFormValues, EnvelopeFormField> {
  const { envelopes } = useSession();
  const policy = usePolicy();
  return useForm<EnvelopeFormValues, EnvelopeFormField>({
    createValues: () => createEnvelopeFormValues(policy),
    validate: (values) => validateEnvelopeForm(values, policy),
    listImmediateFields: () => ['note', 'expiry', 'resultExpiry'],
    onSubmit: async (values) => onCreated(await envelopes.createEnvelope(values)),
  });
}

/** `template` is `null` for a new template. */
export function useTemplateForm(
  template: Template | null,
  onSaved: () => void,
): Form<TemplateFormValues, TemplateFormField> {
  const { account } = useSession();
  const policy = usePolicy();
  return useForm<TemplateFormValues, TemplateFormField>({
    createValues: () => createTemplateFormValues(template, policy),
    validate: (values) => validateTemplateForm(values, policy),
    listImmediateFields: () => ['expiry', 'protections'],
    onSubmit: (values) =>
      account.saveTemplate(template?.id ?? null, toTemplateRequest(values)).then(onSaved),
  });
}

/** `label` is `null` for a new label. */
export function useLabelForm(label: Label | null, onSaved: () => void): Form<LabelRequest, 'name'> {
  const { account } = useSession();
  return useForm<LabelRequest, 'name'>({
    createValues: () => ({
      name: label?.name ?? '',
      color: label?.color ?? LABEL_COLORS.Blue,
      isShared: label?.isShared ?? false,
    }),
    validate: ({ name }) => ({ name: validateField(labelRequestSchema.shape.name, name) }),
    onSubmit: (values) => account.saveLabel(label?.id ?? null, values).then(onSaved),
  });
}

/** `registerKey` completes the registration, on this device or in the system browser. */
export function useSecurityKeyForm(
  registerKey: (registrationToken: string) => Promise<unknown>,
  onRegistered: () => void,
): Form<StartKeyRegistrationRequest, 'name'> {
  const { account } = useSession();
  return useForm<StartKeyRegistrationRequest, 'name'>({
    createValues: () => ({ name: '', isShared: false }),
    validate: ({ name }) => ({
      name: validateField(startKeyRegistrationRequestSchema.shape.name, name),
    }),
    onSubmit: async (values) => {
      const { registrationToken } = await account.startKeyRegistration(values);
      await registerKey(registrationToken);
      await account.refreshAccount();
      onRegistered();
    },
  });
}

export function useOrganisationForm(): Form<{ name: string }, 'name'> {
  const { organisation } = useSession();
  return useForm({
    createValues: () => ({ name: '' }),
    validate: ({ name }) => ({
      name: validateField(createOrganisationRequestSchema.shape.name, name),
    }),
    onSubmit: ({ name }) => organisation.createOrganisation(name),
  });
}

export function useInvitationForm(onInvited: () => void): Form<{ email: string }, 'email'> {
  const { organisation } = useSession();
  return useForm({
    createValues: () => ({ email: '' }),
    validate: ({ email }) => ({ email: validateField(emailSchema, email) }),
    onSubmit: ({ email }) => organisation.inviteMember(email).then(onInvited),
  });
}

export function usePolicyForm(
  policy: Policy,
  onSaved: () => void,
): Form<PolicyFormValues, PolicyFormField> {
  const { organisation } = useSession();
  return useForm({
    createValues: () => createPolicyFormValues(policy),
    validate: validatePolicyForm,
    onSubmit: (values) => organisation.updatePolicy(toPolicy(values)).then(onSaved),
  });
}
