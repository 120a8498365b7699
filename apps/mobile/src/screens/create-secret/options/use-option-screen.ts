import { validateSecretForm, type FieldErrors, type SecretFormField } from '@ebbkey/client';
import { usePolicy, useSession, type SecretForm } from '@ebbkey/client/react';
import { useState } from 'react';
import { useFormNavigation, useSecretFormContext } from '../form-context';
import { findOptionError, type OptionName } from './option-errors';

interface OptionScreen extends Pick<SecretForm, 'values' | 'updateValues'> {
  errors: FieldErrors<SecretFormField>;
  /** Returns to the form, or shows this screen's errors. */
  confirmOption: () => void;
}

export function useOptionScreen(optionName: OptionName): OptionScreen {
  const navigation = useFormNavigation();
  const { values, updateValues, errors } = useSecretFormContext();
  const { getNowMs } = useSession();
  const allErrors = validateSecretForm(values, usePolicy(), getNowMs());
  const [hasConfirmed, setHasConfirmed] = useState(false);

  return {
    values,
    updateValues,
    errors: hasConfirmed ? allErrors : errors,
    confirmOption: () => {
      if (findOptionError(allErrors, optionName) === undefined) navigation.popTo('SecretForm');
      else setHasConfirmed(true);
    },
  };
}
