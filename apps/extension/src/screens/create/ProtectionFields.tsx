import { PROTECTION_HINTS, PROTECTION_NAMES, toggleId } from '@ebbkey/client';
import {
  SECRET_INPUT_DOM_PROPS,
  useAccount,
  usePolicy,
  type SecretForm,
} from '@ebbkey/client/react';
import { getRequiredProtection, type Protections } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '../../components/Chips';
import { Field, FieldMessage } from '../../components/Field';
import { Notice } from '../../components/Notice';

/** Asks for the details of each protection that the template or the policy requires. */
export function ProtectionFields({ form }: { form: SecretForm }): ReactNode {
  const { securityKeys } = useAccount();
  const requiredProtection = getRequiredProtection(usePolicy());
  const { values, errors, updateValues } = form;

  function getHint(protection: keyof Protections): string {
    const hint = PROTECTION_HINTS[protection];
    return protection === requiredProtection ? `Required by your organisation. ${hint}` : hint;
  }

  return (
    <>
      {values.protections.pin && (
        <Field label={PROTECTION_NAMES.pin} hint={getHint('pin')} error={errors.pin}>
          {(controlProps) => (
            <input
              {...controlProps}
              {...SECRET_INPUT_DOM_PROPS}
              className="text-input mono"
              inputMode="numeric"
              placeholder="4 to 12 digits"
              value={values.pin}
              onChange={(event) => updateValues({ pin: event.target.value })}
            />
          )}
        </Field>
      )}
      {values.protections.email && (
        <Field label="Recipient’s email" hint={getHint('email')} error={errors.email}>
          {(controlProps) => (
            <input
              {...controlProps}
              className="text-input"
              inputMode="email"
              autoComplete="off"
              spellCheck={false}
              placeholder="name@example.com"
              value={values.email}
              onChange={(event) => updateValues({ email: event.target.value })}
            />
          )}
        </Field>
      )}
      {values.protections.key && securityKeys.length === 0 && (
        <Notice
          severity="danger"
          title="This link needs a security key"
          detail="You have none yet. Register one in the web app or on your phone."
        />
      )}
      {values.protections.key && securityKeys.length > 0 && (
        <ChipGroup
          legend={PROTECTION_NAMES.key}
          message={<FieldMessage hint={getHint('key')} error={errors.keyIds} />}
        >
          {securityKeys.map(({ id, name }) => (
            <Chip
              key={id}
              type="checkbox"
              aria-invalid={errors.keyIds !== undefined}
              checked={values.keyIds.includes(id)}
              onChange={() => updateValues({ keyIds: toggleId(values.keyIds, id) })}
            >
              {name}
            </Chip>
          ))}
        </ChipGroup>
      )}
    </>
  );
}
