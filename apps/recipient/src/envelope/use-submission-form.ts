import {
  createContentValues,
  readContent,
  validateContent,
  type ContentValues,
} from '@ebbkey/client/open';
import { SECRET_TYPE_BY_REQUEST_KIND, type RequestKind } from '@ebbkey/shared/core';
import { useRef, useState } from 'preact/hooks';
import type { Progress } from '../components/ProgressBar';
import type { EnvelopeSubmitter, Submission } from './envelope-submitter';
import { getFailureMessage } from './failures';

interface SubmissionForm {
  values: ContentValues;
  errorMessage: string | undefined;
  isBusy: boolean;
  progress: Progress | null;
  updateValues: (changes: Partial<ContentValues>) => void;
  submitValues: () => Promise<void>;
}

/** `values` survives every failure. */
export function useSubmissionForm(
  submitter: EnvelopeSubmitter,
  requestKind: RequestKind,
  onSent: () => void,
): SubmissionForm {
  const [values, setValues] = useState(
    createContentValues(SECRET_TYPE_BY_REQUEST_KIND[requestKind]),
  );
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);
  const [progress, setProgress] = useState<Progress | null>(null);
  // A retry resends identical bytes, so the server recognises a submission that it already has.
  const submissionRef = useRef<Submission | null>(null);

  function updateValues(changes: Partial<ContentValues>): void {
    const newValues = { ...values, ...changes };
    submissionRef.current = null;
    setValues(newValues);
    // An oversized file is reported as soon as it is chosen; text only on submission.
    setErrorMessage(changes.file ? validateContent(newValues) : undefined);
  }

  async function submitValues(): Promise<void> {
    const validationError = validateContent(values);
    setErrorMessage(validationError);
    if (isBusy || validationError !== undefined) return;

    setIsBusy(true);
    try {
      submissionRef.current ??= await submitter.sealContent(await readContent(values));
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

  return { values, errorMessage, isBusy, progress, updateValues, submitValues };
}
