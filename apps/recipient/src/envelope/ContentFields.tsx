import type { ContentValues } from '@ebbkey/client/open';
import type { Credentials } from '@ebbkey/crypto';
import type { RequestKind } from '@ebbkey/shared/core';
import type { VNode } from 'preact';
import { FileField } from './FileField';
import { TextField, type TextBinding } from './TextField';

interface ContentFieldsProps {
  requestKind: RequestKind;
  values: ContentValues;
  onChange: (changes: Partial<ContentValues>) => void;
}

export function ContentFields({ requestKind, values, onChange }: ContentFieldsProps): VNode {
  const { credentials } = values;

  function bindCredential(name: keyof Credentials): TextBinding {
    return {
      value: credentials[name],
      onChange: (value) => onChange({ credentials: { ...credentials, [name]: value } }),
    };
  }

  switch (requestKind) {
    case 'password':
      return (
        <TextField
          label="Password"
          isMaskable
          value={values.text}
          onChange={(text) => onChange({ text })}
        />
      );
    case 'credentials':
      return (
        <>
          <TextField label="Username" {...bindCredential('username')} />
          <TextField label="Password" isMaskable {...bindCredential('password')} />
          <TextField label="URL" inputMode="url" {...bindCredential('url')} />
          <TextField label="Note" isMultiline {...bindCredential('note')} />
        </>
      );
    case 'file':
      return <FileField file={values.file} onChange={(file) => onChange({ file })} />;
  }
}
