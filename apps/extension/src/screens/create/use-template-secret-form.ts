import { getTemplateValues, type CreatedSecret } from '@ebbkey/client';
import { useAccount, usePolicy, useSecretForm, type SecretForm } from '@ebbkey/client/react';
import { useEffect, useEffectEvent } from 'react';

/** A text form without manual settings: they always follow the chosen template and the policy. */
export function useTemplateSecretForm(
  initialText: string,
  onCreated: (created: CreatedSecret) => void,
): SecretForm {
  const { templates } = useAccount();
  const policy = usePolicy();
  const form = useSecretForm('text', onCreated);
  const { values, updateValues } = form;

  useEffect(() => updateValues({ text: initialText }), [updateValues, initialText]);

  // The form opens on cached data. Settings are compared by value, because an update after an
  // unchanged reload would make a retry encrypt again instead of resending the same request.
  const template = templates.find(({ id }) => id === values.templateId) ?? null;
  const settingsJson = JSON.stringify(getTemplateValues(template, policy));
  const applySettings = useEffectEvent(() => form.applyTemplate(template));
  useEffect(() => applySettings(), [settingsJson]);

  return {
    ...form,
    // This form has no switches, so choosing a template is the only way to turn a protection off.
    applyTemplate: (chosenTemplate) => updateValues(getTemplateValues(chosenTemplate, policy)),
  };
}
