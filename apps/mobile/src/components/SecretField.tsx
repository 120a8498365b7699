import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField';

/** A field whose text the system must not correct, reformat, or offer to save. */
export function SecretField(fieldProps: TextFieldProps): ReactNode {
  return (
    <TextField
      isMonospace
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      importantForAutofill="no"
      textContentType="none"
      // React Native has no prop for iOS smart quotes and dashes; this keyboard type disables them.
      keyboardType="ascii-capable"
      {...fieldProps}
    />
  );
}
