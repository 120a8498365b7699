import { usePolicy } from '@ebbkey/client/react';
import { getMaxOpens } from '@ebbkey/shared';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

interface MaxOpensFieldProps {
  label?: string;
  value: string;
  onChangeText: (text: string) => void;
  hint?: string;
  error?: string;
}

/** A number of opens, typed or stepped between 1 and the policy's limit. */
export function MaxOpensField({
  label = 'Maximum opens',
  ...fieldProps
}: MaxOpensFieldProps): ReactNode {
  const limit = getMaxOpens(usePolicy());
  const openCount = Number.parseInt(fieldProps.value, 10) || 0;

  function stepCount(step: number): void {
    fieldProps.onChangeText(String(Math.min(Math.max(openCount + step, 1), limit)));
  }

  return (
    <TextField
      {...fieldProps}
      label={label}
      keyboardType="number-pad"
      selectTextOnFocus
      accessory={
        <>
          <IconButton
            icon={Minus}
            label="Fewer opens"
            isDisabled={openCount <= 1}
            onPress={() => stepCount(-1)}
          />
          <IconButton
            icon={Plus}
            label="More opens"
            isDisabled={openCount >= limit}
            onPress={() => stepCount(1)}
          />
        </>
      }
    />
  );
}
