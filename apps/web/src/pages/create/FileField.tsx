import { useId, type ChangeEvent, type ReactNode } from 'react';
import { FieldGroup } from '../../components/form/Field';
import text from '../../styles/text.module.css';
import styles from './FileField.module.css';

interface FileFieldProps {
  label: string;
  accept?: string;
  preview: ReactNode;
  title: string;
  detail: string;
  hint: string;
  error: string | undefined;
  isDragging: boolean;
  onChoose: (file: File) => void;
}

export function FileField(props: FileFieldProps): ReactNode {
  const { label, accept, preview, title, detail, hint, error, isDragging, onChoose } = props;
  const titleId = useId();

  function chooseFile({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file !== undefined) onChoose(file);
    // Otherwise choosing the same path again, after editing that file, would fire no event.
    target.value = '';
  }

  return (
    <FieldGroup label={label} error={error}>
      <label className={styles.dropZone} data-dragging={isDragging}>
        <input
          type="file"
          className={text.visuallyHidden}
          accept={accept}
          aria-labelledby={titleId}
          aria-invalid={error !== undefined}
          onChange={chooseFile}
        />
        {preview}
        <strong id={titleId}>{title}</strong>
        <span className={text.caption}>{detail}</span>
      </label>
      {error === undefined && <p className={text.caption}>{hint}</p>}
    </FieldGroup>
  );
}
