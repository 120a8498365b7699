import type { SubmissionCheckResponse } from '@ebbkey/shared';
import { Check, MailX } from 'lucide';
import type { VNode } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { RetryScreen } from '../components/RetryScreen';
import { Screen } from '../components/Screen';
import type { PageProps } from '../mount-page';
import { createEnvelopeSubmitter, type EnvelopeSubmitter } from './envelope-submitter';
import { findRefusal, getFailureMessage } from './failures';
import { SubmissionScreen } from './SubmissionScreen';

type EnvelopeStep =
  | { status: 'loading' | 'sent' }
  | { status: 'open'; envelope: SubmissionCheckResponse }
  | { status: 'failed'; error: unknown; isRetrying: boolean };

export function EnvelopePage({ id, fragmentKey }: PageProps): VNode {
  const [submitter] = useState(() => createEnvelopeSubmitter(id, fragmentKey));
  const [step, setStep] = useState<EnvelopeStep>({ status: 'loading' });
  useEffect(() => void loadEnvelope(submitter).then(setStep), [submitter]);

  switch (step.status) {
    case 'loading':
      return <Screen title="Opening the envelope…" />;
    case 'open':
      return (
        <SubmissionScreen
          envelope={step.envelope}
          submitter={submitter}
          onSent={() => setStep({ status: 'sent' })}
        />
      );
    case 'sent':
      return (
        <Screen
          icon={Check}
          tone="accent"
          title="Sent securely"
          description="Your response is encrypted and waiting for the person who asked for it. You can close the tab."
        />
      );
    case 'failed': {
      const refusal = findRefusal(step.error);
      if (refusal) return <Screen icon={MailX} {...refusal} />;
      return (
        <RetryScreen
          message={getFailureMessage(step.error)}
          isBusy={step.isRetrying}
          onRetry={() => {
            setStep({ ...step, isRetrying: true });
            void loadEnvelope(submitter).then(setStep);
          }}
        />
      );
    }
  }
}

async function loadEnvelope(submitter: EnvelopeSubmitter): Promise<EnvelopeStep> {
  try {
    return { status: 'open', envelope: await submitter.checkEnvelope() };
  } catch (error) {
    return { status: 'failed', error, isRetrying: false };
  }
}
