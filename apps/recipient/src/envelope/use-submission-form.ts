import type { RequestKind } from '@ebbkey/shared/core';
import { useRef, useState } from 'preact/hooks';
import type { Progress } from '../components/ProgressBar';
import { EMPTY_DRAFT, findFileSizeError, readDraft, type Draft } from './draft';
import type { EnvelopeSubmitter, Submission } from './envelope-submitter';
import { getFailureMessage } from './failures';

interface SubmissionForm {
  draft: Draft;
  errorMessage: string | null;
  isBusy: boolean;
  progress: Progress | null;
  updateDraft: (changes: Partial<Draft>) => void;
  submitDraft: () => Promise<void>;
}

/** The draft survives every failure. */
export function useSubmissionForm(
  submitter: EnvelopeSubmitter,
  requestKind: RequestKind,
  onSent: () => void,
): SubmissionForm {
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [progress, setProgress] = useState<Progress | null>(null);
  // A retry resends identical bytes, so the server recognises a submission that it already has.
  const submissionRef = useRef<Submission | null>(null);

  function updateDraft(changes: Partial<Draft>): void {
    submissionRef.current = null;
    setDraft((current) => ({ ...current, ...changes }));
    setErrorMessage(findFileSizeError(changes.file ?? null));
  }

  async function submitDraft(): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    setErrorMessage(null);
    try {
      submissionRef.current ??= await submitter.sealContent(await readDraft(requestKind, draft));
      await submitter.sendSubmission(submissionRef.current, (transferredBytes, sizeBytes) =>
        setProgress({ transferredBytes, sizeBytes }),
      );
      onSent();
    } catch (error) {
      setErrorMessage(getFailureMessage(error));
      setProgress(null);
      setIsBusy(false);
    }
  }

  return { draft, errorMessage, isBusy, progress, updateDraft, submitDraft };
}
