import { toPickedFile } from '@ebbkey/client/browser';
import type { PickedFile } from '@ebbkey/client/open';
import { Upload } from 'lucide';
import type { VNode } from 'preact';
import { FileSummary } from '../components/FileSummary';
import { Icon } from '../components/Icon';

interface FileFieldProps {
  file: PickedFile | null;
  onChange: (file: PickedFile | null) => void;
}

/** The transparent input covers the whole box, which gives drag and drop without any script. */
export function FileField({ file, onChange }: FileFieldProps): VNode {
  return (
    <div>
      <label class="section-label" for="file">
        File
      </label>
      <div class="input file">
        {file === null ? (
          <>
            <Icon icon={Upload} />
            <span>
              <strong>Choose or drop a file</strong>
              <span class="caption">One file, 21 MB at most</span>
            </span>
          </>
        ) : (
          <FileSummary fileName={file.fileName} sizeBytes={file.sizeBytes} />
        )}
        <input
          id="file"
          type="file"
          onChange={(event) => {
            const chosenFile = event.currentTarget.files?.[0];
            onChange(chosenFile ? toPickedFile(chosenFile) : null);
          }}
        />
      </div>
    </div>
  );
}
