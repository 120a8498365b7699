import type { SubmissionCheckResponse } from '@ebbkey/shared';
import type { RequestKind } from '@ebbkey/shared/core';
import { Send, ShieldCheck } from 'lucide';
import type { VNode } from 'preact';
import { Button } from '../components/Button';
import { ErrorMessage } from '../components/ErrorMessage';
import { Notice } from '../components/Notice';
import { ProgressBar } from '../components/ProgressBar';
import { Screen } from '../components/Screen';
import { ContentFields } from './ContentFields';
import type { EnvelopeSubmitter } from './envelope-submitter';
import { useSubmissionForm } from './use-submission-form';

const TITLES: Record<RequestKind, string> = {
  password: 'Send a password',
  credentials: 'Send credentials',
  file: 'Send a file',
};

interface SubmissionScreenProps {
  envelope: SubmissionCheckResponse;
  submitter: EnvelopeSubmitter;
  onSent: () => void;
}

export function SubmissionScreen({ envelope, submitter, onSent }: SubmissionScreenProps): VNode {
  const { requestKind, note } = envelope;
  const form = useSubmissionForm(submitter, requestKind, onSent);

  return (
    <Screen
      title={TITLES[requestKind]}
      description="You can respond once. Only do so if you trust the person who gave you this link."
    >
      {note !== '' && (
        <section class="card envelope-note">
          <h2 class="section-label">Their message</h2>
          <p dir="auto">{note}</p>
        </section>
      )}
      <form
        onSubmit={(event) => {
          event.preventDefault();
          void form.submitValues();
        }}
      >
        <div>
          <fieldset disabled={form.isBusy}>
            <ContentFields
              requestKind={requestKind}
              values={form.values}
              onChange={form.updateValues}
            />
          </fieldset>
          <ErrorMessage message={form.errorMessage} />
          {form.progress && <ProgressBar label="Uploaded so far" progress={form.progress} />}
        </div>
        <Button type="submit" icon={Send} isBusy={form.isBusy}>
          Encrypt and send
        </Button>
      </form>
      <Notice icon={ShieldCheck} tone="accent" title="End-to-end encrypted">
        Your browser encrypts it for the device that made this link. The server can’t read it.
      </Notice>
    </Screen>
  );
}
