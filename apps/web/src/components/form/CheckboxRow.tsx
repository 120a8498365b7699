import { Square, SquareCheck } from 'lucide-react';
import { useId, type ReactNode } from 'react';
import text from '../../styles/text.module.css';
import styles from './CheckboxRow.module.css';

interface CheckboxRowProps {
  label: string;
  hint: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ label, hint, isChecked, onChange }: CheckboxRowProps): ReactNode {
  const id = useId();
  return (
    <div className={styles.row}>
      <div>
        <label htmlFor={id}>{label}</label>
        <p id={`${id}-hint`} className={text.caption}>
          {hint}
        </p>
      </div>
      <input
        id={id}
        type="checkbox"
        checked={isChecked}
        aria-describedby={`${id}-hint`}
        onChange={({ target }) => onChange(target.checked)}
      />
      {isChecked ? <SquareCheck size={26} /> : <Square size={26} />}
    </div>
  );
}
