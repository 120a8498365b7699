import { usePolicy } from '@ebbkey/client/react';
import { getMaxOpens } from '@ebbkey/shared';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

interface MaxOpensFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  hint?: string;
  error?: string;
}

/** A number of opens, typed or stepped between 1 and the policy's limit. */
export function MaxOpensField(fieldProps: MaxOpensFieldProps): ReactNode {
  const limit = getMaxOpens(usePolicy());
  const maxOpens = Number.parseInt(fieldProps.value, 10) || 0;

  function stepMaxOpens(step: number): void {
    fieldProps.onChangeText(String(Math.min(Math.max(maxOpens + step, 1), limit)));
  }

  return (
    <TextField
      {...fieldProps}
      label="Maximum opens"
      keyboardType="number-pad"
      selectTextOnFocus
      accessory={
        <>
          <IconButton
            icon={Minus}
            label="Fewer opens"
            isDisabled={maxOpens <= 1}
            onPress={() => stepMaxOpens(-1)}
          />
          <IconButton
            icon={Plus}
            label="More opens"
            isDisabled={maxOpens >= limit}
            onPress={() => stepMaxOpens(1)}
          />
        </>
      }
    />
  );
}
