import { createSecretOpener } from '@ebbkey/client/open';
import type { Bytes } from '@ebbkey/crypto';
import { useLayoutEffect, useState } from 'preact/hooks';
import type { Progress } from '../components/ProgressBar';
import { fetchTransport } from '../http/fetch-transport';
import { createAccessFlow, type AccessFlow, type AccessStep } from './access-flow';

/** Rendering for every network chunk would slow a fast download. */
const PROGRESS_INTERVAL_MS = 150;

interface AccessState {
  step: AccessStep;
  isBusy: boolean;
  /** Present during a file download, and while an interrupted one can be resumed. */
  progress?: Progress;
}

export function useAccessFlow(secretId: string, linkKey: Bytes): [AccessState, AccessFlow] {
  const [state, setState] = useState<AccessState>({ step: { status: 'ready' }, isBusy: false });
  const [flow] = useState(() =>
    connectAccessFlow(secretId, linkKey, (changes) =>
      setState((current) => ({ ...current, ...changes })),
    ),
  );
  useLayoutEffect(() => flow.checkAccess(), [flow]);
  return [state, flow];
}

function connectAccessFlow(
  secretId: string,
  linkKey: Bytes,
  updateState: (changes: Partial<AccessState>) => void,
): AccessFlow {
  let progress: Progress | undefined;
  let nextRenderTimeMs = 0;

  const opener = createSecretOpener({
    transport: fetchTransport,
    webCrypto: crypto,
    secretId,
    linkKey,
    onProgress: (transferredBytes, sizeBytes) => {
      progress = { transferredBytes, sizeBytes };
      if (performance.now() < nextRenderTimeMs && transferredBytes < sizeBytes) return;
      nextRenderTimeMs = performance.now() + PROGRESS_INTERVAL_MS;
      updateState({ progress });
    },
  });

  return createAccessFlow(opener, {
    onRequestStart: () => updateState({ isBusy: true }),
    onStep: (step) => {
      if (step.status !== 'failed') progress = undefined;
      updateState({ step, progress, isBusy: false });
    },
  });
}
