import type { CheckResponse } from '@ebbkey/shared';
import { formatFileSize, formatTimeSpan, SECRET_TYPE_NAMES } from '@ebbkey/shared/core';
import { Eye, ShieldCheck } from 'lucide';
import type { VNode } from 'preact';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { getServerNowMs } from '../http/fetch-transport';

const SUMMARY_ROWS: Record<string, (summary: CheckResponse) => string> = {
  Contains: ({ type, sizeBytes }) =>
    SECRET_TYPE_NAMES[type] + (type === 'file' ? ` · ${formatFileSize(sizeBytes)}` : ''),
  'Can be opened': ({ remainingOpens }) =>
    remainingOpens === 1 ? 'Once' : `${remainingOpens} times`,
  Expires: ({ expiresAt }) => `In ${formatTimeSpan(Date.parse(expiresAt) - getServerNowMs())}`,
};

interface RevealScreenProps {
  summary: CheckResponse | undefined;
  isBusy: boolean;
  onReveal: () => void;
}

/** The rows are laid out before `summary` arrives, so the button works at once and never moves. */
export function RevealScreen({ summary, isBusy, onReveal }: RevealScreenProps): VNode {
  return (
    <Screen
      title="You’ve been sent a secret"
      description="Reveal it when you’re ready to copy or save it. After its last open, it’s destroyed."
      actions={
        <Button icon={Eye} isBusy={isBusy} onClick={onReveal}>
          Reveal secret
        </Button>
      }
    >
      <dl class="card summary" aria-busy={summary === undefined}>
        {Object.entries(SUMMARY_ROWS).map(([label, formatValue]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{summary && formatValue(summary)}</dd>
          </div>
        ))}
      </dl>
      <Notice icon={ShieldCheck} tone="accent" title="End-to-end encrypted">
        Your browser decrypts it with the key in this link. The server can’t read it.
      </Notice>
    </Screen>
  );
}
