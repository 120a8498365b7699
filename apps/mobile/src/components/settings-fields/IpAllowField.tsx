import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../TextField';

export function IpAllowField(fieldProps: Omit<TextFieldProps, 'label'>): ReactNode {
  return (
    <TextField
      label="Allowed IP addresses"
      hint="One address or range per line, such as 203.0.113.7 or 10.0.0.0/8. Leave it empty to allow any."
      placeholder="Any address"
      multiline
      isMonospace
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      {...fieldProps}
    />
  );
}
