import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { getFirstError, type FieldErrors } from '../forms/fields';
import { useAction } from './use-action';

export interface FormOptions<Values, Field extends string> {
  createValues: () => Values;
  validate: (values: Values) => FieldErrors<Field>;
  /** Fields whose errors show before the first submission, such as a choice that policy forbids. */
  listImmediateFields?: (values: Values) => Field[];
  onSubmit: (values: Values) => Promise<void>;
}

export interface Form<Values, Field extends string> {
  /** A new object after every edit, and the same object for a retry. */
  values: Values;
  updateValues: (change: Partial<Values>) => void;
  errors: FieldErrors<Field>;
  /** Whether `values` differs from the initial values. */
  isDirty: boolean;
  /** Submits valid values. Returns the field errors, so that the view can reveal the first one. */
  submitForm: () => FieldErrors<Field>;
  resetForm: () => void;
  isSubmitting: boolean;
  /** Why the last submission failed. The values are kept. */
  submitError: string | null;
}

export function useForm<Values extends object, Field extends string>(
  options: FormOptions<Values, Field>,
): Form<Values, Field> {
  const { createValues, validate, listImmediateFields, onSubmit } = options;
  const [initialValues, setInitialValues] = useState(createValues);
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { runAction, isPending, errorMessage, clearError } = useAction();

  const updateValues = useCallback(
    (change: Partial<Values>) => {
      setValues((currentValues) => ({ ...currentValues, ...change }));
      clearError();
    },
    [clearError],
  );

  function submitForm(): FieldErrors<Field> {
    setHasSubmitted(true);
    const currentErrors = validate(values);
    if (getFirstError(currentErrors) === null) runAction(() => onSubmit(values));
    return currentErrors;
  }

  function resetForm(): void {
    const newValues = createValues();
    setInitialValues(newValues);
    setValues(newValues);
    setHasSubmitted(false);
    clearError();
  }

  const allErrors = validate(values);
  return {
    values,
    updateValues,
    errors: hasSubmitted ? allErrors : pickErrors(allErrors, listImmediateFields?.(values) ?? []),
    isDirty: !shallow(values, initialValues),
    submitForm,
    resetForm,
    isSubmitting: isPending,
    submitError: errorMessage,
  };
}

function pickErrors<Field extends string>(
  errors: FieldErrors<Field>,
  fields: Field[],
): FieldErrors<Field> {
  const pickedErrors: FieldErrors<Field> = {};
  for (const field of fields) pickedErrors[field] = errors[field];
  return pickedErrors;
}
