import type { StructuredEntry } from '@ebbkey/client';
import type { SecretForm } from '@ebbkey/client/react';
import { Plus, X } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { FieldGroup, TextField } from '../../components/form/Field';
import { ButtonRow } from '../../components/Section';
import styles from './EntriesField.module.css';

export function EntriesField({ form }: { form: SecretForm }): ReactNode {
  const { entries } = form.values;
  // Only a row that the user adds takes the focus, not those present when the type is chosen.
  const [hasAddedEntry, setHasAddedEntry] = useState(false);

  function setEntries(newEntries: StructuredEntry[]): void {
    form.updateValues({ entries: newEntries });
  }

  function addEntry(): void {
    setHasAddedEntry(true);
    setEntries([...entries, { key: '', value: '' }]);
  }

  return (
    <FieldGroup label="Keys and values" error={form.errors.content}>
      {entries.map((entry, index) => (
        <div key={index} className={styles.entry}>
          <TextField
            label={`Key ${index + 1}`}
            isLabelHidden
            placeholder="Key"
            isVerbatim
            autoFocus={hasAddedEntry}
            value={entry.key}
            onChange={(key) => setEntries(entries.with(index, { ...entry, key }))}
          />
          <TextField
            label={`Value ${index + 1}`}
            isLabelHidden
            placeholder="Value"
            isMultiline
            isVerbatim
            value={entry.value}
            onChange={(value) => setEntries(entries.with(index, { ...entry, value }))}
          />
          <Button
            variant="quiet"
            icon={X}
            aria-label={`Remove row ${index + 1}`}
            disabled={entries.length === 1}
            onClick={() => setEntries(entries.toSpliced(index, 1))}
          />
        </div>
      ))}
      <ButtonRow>
        <Button variant="link" isCompact icon={Plus} onClick={addEntry}>
          Add row
        </Button>
      </ButtonRow>
    </FieldGroup>
  );
}
