import { INVALID_PIN_MESSAGE, parsePin } from '@ebbkey/shared/core';
import { Lock } from 'lucide';
import type { VNode } from 'preact';
import { Screen } from '../../components/Screen';
import { DigitsForm } from './DigitsForm';
import type { ProofScreenProps } from './proof-screen-props';

export function PinScreen({ isBusy, onSubmit }: ProofScreenProps): VNode {
  return (
    <Screen
      icon={Lock}
      tone="accent"
      title="Enter the PIN"
      description="The sender shares it separately from the link. Five wrong tries lock the secret."
    >
      <DigitsForm
        label="PIN"
        isMaskable
        parseInput={parsePin}
        invalidMessage={INVALID_PIN_MESSAGE}
        isBusy={isBusy}
        onSubmit={(pin) => onSubmit({ pin })}
      />
    </Screen>
  );
}
