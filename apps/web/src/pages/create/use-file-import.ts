import { toPickedFile } from '@ebbkey/client/browser';
import { useAction, type SecretForm } from '@ebbkey/client/react';
import { useState } from 'react';
import { useWindowEvent } from '../../browser/use-window-event';
import { showToast } from '../../components/toast-store';

interface FileImport {
  /** Decodes `file` while the form's type is `qr`; otherwise makes it the secret. */
  importFile: (file: File) => void;
  isDragging: boolean;
  isDecoding: boolean;
  decodeError: string | null;
}

/** Accepts a file that is chosen, or dropped or pasted anywhere on the page. */
export function useFileImport({ values, updateValues, isSubmitting }: SecretForm): FileImport {
  const { runAction, isPending, errorMessage } = useAction();
  // Every element under the pointer reports its own dragenter and dragleave.
  const [dragDepth, setDragDepth] = useState(0);

  function importFile(file: File): void {
    if (values.type !== 'qr') {
      updateValues({ type: 'file', file: toPickedFile(file) });
      return;
    }
    runAction(async () => {
      updateValues({ qrBytes: null });
      const { readQrCode } = await import('../../browser/read-qr-code');
      updateValues({ qrBytes: await readQrCode(file) });
    });
  }

  function importTransfer(event: Event, transfer: DataTransfer | null): void {
    const [file, ...otherFiles] = transfer?.files ?? [];
    if (file === undefined) return;
    event.preventDefault();
    if (otherFiles.length > 0) {
      const detail = 'To send several files, put them in a zip archive first.';
      showToast({ tone: 'warning', title: 'One file at a time', detail });
    } else if (!isSubmitting) {
      importFile(file);
    }
  }

  useWindowEvent('dragenter', () => setDragDepth((depth) => depth + 1));
  useWindowEvent('dragleave', () => setDragDepth((depth) => depth - 1));
  useWindowEvent('dragover', (event) => {
    if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
  });
  useWindowEvent('drop', (event) => {
    setDragDepth(0);
    importTransfer(event, event.dataTransfer);
  });
  useWindowEvent('paste', (event) => {
    if (!isTextPaste(event)) importTransfer(event, event.clipboardData);
  });

  return {
    importFile,
    isDragging: dragDepth > 0,
    isDecoding: isPending,
    decodeError: errorMessage,
  };
}

/** Text copied from a spreadsheet or a document comes with a picture of itself as a file. */
function isTextPaste({ target, clipboardData }: ClipboardEvent): boolean {
  const isEditable = target instanceof Element && target.matches(':read-write');
  return isEditable && clipboardData?.types.includes('text/plain') === true;
}
