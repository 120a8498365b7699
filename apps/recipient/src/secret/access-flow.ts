import { ApiError, type OpenedSecret, type Proofs, type SecretOpener } from '@ebbkey/client/open';
import type { CheckResponse, ProofRequired } from '@ebbkey/shared';
import { ACCESS_DENIAL, GONE_DENIAL } from '@ebbkey/shared/core';

export type AccessStep =
  /** `summary` is absent until `check` has answered. */
  | { status: 'ready'; summary?: CheckResponse }
  | ProofRequired
  | OpenedSecret
  | { status: 'denied' | 'gone' | 'undecryptable' }
  | { status: 'failed'; message: string };

export interface AccessFlow {
  /** Loads the summary. It uses no open and sends no email. */
  checkAccess: () => void;
  /** Sends `newProofs` with every earlier proof. Ignored while another open is in flight. */
  openSecret: (newProofs?: Proofs) => void;
  /** Repeats the last request, without the proof that a denial discarded. */
  retryRequest: () => void;
}

export interface AccessFlowListener {
  onRequestStart: () => void;
  onStep: (step: AccessStep) => void;
}

/** Decides which step follows each response, and keeps the proofs between requests. */
export function createAccessFlow(opener: SecretOpener, listener: AccessFlowListener): AccessFlow {
  let proofs: Proofs = {};
  let isResendPending = false;
  let hasRequestedOpen = false;
  let isOpenInFlight = false;

  async function checkAccess(): Promise<void> {
    const step = await opener
      .checkAccess()
      .then((summary): AccessStep => ({ status: 'ready', summary }), getFailureStep);
    // Reveal does not wait for `check`, whose late 410 must not replace the revealed content.
    if (!hasRequestedOpen) listener.onStep(step);
  }

  async function openSecret({ resendEmailCode, ...newProofs }: Proofs = {}): Promise<void> {
    if (isOpenInFlight) return;
    isOpenInFlight = true;
    hasRequestedOpen = true;
    proofs = { ...proofs, ...newProofs };
    listener.onRequestStart();

    const step = await opener.openSecret({ ...proofs, resendEmailCode }).catch(getFailureStep);
    if (step.status === 'denied') proofs = discardLastProof(proofs);
    isResendPending = step.status === 'failed' && resendEmailCode === true;
    isOpenInFlight = false;
    listener.onStep(step);
  }

  function retryRequest(): void {
    if (hasRequestedOpen) {
      void openSecret(isResendPending ? { resendEmailCode: true } : {});
    } else {
      listener.onRequestStart();
      void checkAccess();
    }
  }

  return {
    checkAccess: () => void checkAccess(),
    openSecret: (newProofs) => void openSecret(newProofs),
    retryRequest,
  };
}

/** A denial does not name its cause. Every proof but the last has passed once, so those are kept. */
function discardLastProof({ pin, emailCode, assertion }: Proofs): Proofs {
  if (assertion !== undefined) return { pin, emailCode };
  if (emailCode !== undefined) return { pin };
  return {};
}

function getFailureStep(error: unknown): AccessStep {
  if (!(error instanceof ApiError)) return { status: 'undecryptable' };
  if (error.code === GONE_DENIAL.code) return { status: 'gone' };
  if (error.code === ACCESS_DENIAL.code) return { status: 'denied' };
  return { status: 'failed', message: error.message };
}
