import {
  generatePassword,
  insertPassword,
  SECRET_TYPE_CHOICES,
  type Credentials,
} from '@ebbkey/client';
import { useClient, type SecretForm } from '@ebbkey/client/react';
import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { FieldRow, TextField } from '../../components/form/Field';
import styles from './CreateSecretForm.module.css';

const ENCRYPTION_HINT = 'Encrypted in this browser';

export function SecretTextField({ form }: { form: SecretForm }): ReactNode {
  const { text } = form.values;
  const [generatedPassword, setGeneratedPassword] = useState<string | null>(null);

  function addPassword(password: string): void {
    setGeneratedPassword(password);
    form.updateValues({ text: insertPassword(text, password, generatedPassword) });
  }

  return (
    <div className={styles.secretText}>
      <TextField
        label={SECRET_TYPE_CHOICES.text.title}
        hint={ENCRYPTION_HINT}
        action={<GeneratePasswordButton onGenerate={addPassword} />}
        isMultiline
        isVerbatim
        value={text}
        error={form.errors.content}
        onChange={(newText) => form.updateValues({ text: newText })}
      />
    </div>
  );
}

export function CredentialsFields({ form }: { form: SecretForm }): ReactNode {
  const { credentials } = form.values;

  function updateCredentials(change: Partial<Credentials>): void {
    form.updateValues({ credentials: { ...credentials, ...change } });
  }

  return (
    <>
      <FieldRow>
        <TextField
          label="Username"
          isVerbatim
          value={credentials.username}
          error={form.errors.content}
          onChange={(username) => updateCredentials({ username })}
        />
        {/* A text area, because an input removes the line breaks of a pasted private key. */}
        <div className={styles.password}>
          <TextField
            label="Password"
            action={
              <GeneratePasswordButton onGenerate={(password) => updateCredentials({ password })} />
            }
            isMultiline
            isVerbatim
            value={credentials.password}
            onChange={(password) => updateCredentials({ password })}
            onKeyDown={preventLineBreak}
          />
        </div>
      </FieldRow>
      <TextField
        label="URL"
        inputMode="url"
        isVerbatim
        value={credentials.url}
        onChange={(url) => updateCredentials({ url })}
      />
      <TextField
        label="Note"
        hint={ENCRYPTION_HINT}
        isMultiline
        isVerbatim
        value={credentials.note}
        onChange={(note) => updateCredentials({ note })}
      />
    </>
  );
}

/** Enter after a password would append a line break that the recipient then copies. */
function preventLineBreak(event: KeyboardEvent): void {
  if (event.key === 'Enter' && !event.shiftKey) event.preventDefault();
}

function GeneratePasswordButton({
  onGenerate,
}: {
  onGenerate: (password: string) => void;
}): ReactNode {
  const { webCrypto } = useClient().platform;
  return (
    <Button variant="link" isCompact onClick={() => onGenerate(generatePassword(webCrypto))}>
      Generate password
    </Button>
  );
}
