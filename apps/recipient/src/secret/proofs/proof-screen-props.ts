import type { Proofs } from '@ebbkey/client/open';
import type { ProofRequired } from '@ebbkey/shared';

export interface ProofScreenProps {
  /** A new object for every response of the server. */
  request: ProofRequired;
  isBusy: boolean;
  onSubmit: (newProofs: Proofs) => void;
}
