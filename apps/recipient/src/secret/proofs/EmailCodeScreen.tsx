import {
  EMAIL_RESEND_INTERVAL_SECONDS,
  INVALID_EMAIL_CODE_MESSAGE,
  parseEmailCode,
} from '@ebbkey/shared/core';
import { Mail } from 'lucide';
import type { VNode } from 'preact';
import { useLayoutEffect, useState } from 'preact/hooks';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { DigitsForm } from './DigitsForm';
import type { ProofScreenProps } from './proof-screen-props';

export function EmailCodeScreen({ request, isBusy, onSubmit }: ProofScreenProps): VNode {
  const [firstRequest] = useState(request);
  const remainingSeconds = useResendCountdown(request);

  return (
    <Screen
      icon={Mail}
      tone="accent"
      title="Check your email"
      description={
        <span role="status">
          We sent a {request === firstRequest ? '6-digit' : 'new'} code to{' '}
          <strong>{request.maskedEmail}</strong>. It works for 10 minutes.
        </span>
      }
    >
      <DigitsForm
        label="Email code"
        autocomplete="one-time-code"
        parseInput={parseEmailCode}
        invalidMessage={INVALID_EMAIL_CODE_MESSAGE}
        isBusy={isBusy}
        onSubmit={(emailCode) => onSubmit({ emailCode })}
      >
        <Button
          variant="text"
          isDisabled={isBusy || remainingSeconds > 0}
          onClick={() => onSubmit({ resendEmailCode: true })}
        >
          Resend code{remainingSeconds > 0 && ` in ${remainingSeconds}\u00a0s`}
        </Button>
      </DigitsForm>
    </Screen>
  );
}

/**
 * The server ignores an early resend without saying so, so each `request` restarts this countdown.
 * It reads the clock instead of counting ticks, because timers pause while the mail app is open.
 */
function useResendCountdown(request: object): number {
  const [remainingSeconds, setRemainingSeconds] = useState(EMAIL_RESEND_INTERVAL_SECONDS);

  useLayoutEffect(() => {
    const endTimeMs = Date.now() + EMAIL_RESEND_INTERVAL_SECONDS * 1_000;
    const updateCountdown = (): void =>
      setRemainingSeconds(Math.max(0, Math.ceil((endTimeMs - Date.now()) / 1_000)));
    updateCountdown();
    const timer = setInterval(updateCountdown, 250);
    return () => clearInterval(timer);
  }, [request]);

  return remainingSeconds;
}
