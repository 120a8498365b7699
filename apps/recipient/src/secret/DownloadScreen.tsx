import { Download, ShieldCheck } from 'lucide';
import type { VNode } from 'preact';
import { Notice } from '../components/Notice';
import { ProgressBar, type Progress } from '../components/ProgressBar';
import { Screen } from '../components/Screen';

export function DownloadScreen({ progress }: { progress: Progress }): VNode {
  return (
    <Screen
      icon={Download}
      tone="accent"
      title="Getting your file"
      description="Keep this page open."
    >
      <DownloadProgress progress={progress} />
    </Screen>
  );
}

export function DownloadProgress({ progress }: { progress: Progress }): VNode {
  return (
    <>
      <ProgressBar label="Received so far" progress={progress} />
      <Notice icon={ShieldCheck} tone="accent" title="Safe to resume">
        If the connection drops, you can carry on where it stopped. An open is used only once the
        whole file has arrived.
      </Notice>
    </>
  );
}
