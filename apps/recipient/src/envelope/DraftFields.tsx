import type { Credentials } from '@ebbkey/crypto';
import type { RequestKind } from '@ebbkey/shared/core';
import type { VNode } from 'preact';
import type { Draft } from './draft';
import { FileField } from './FileField';
import { TextField, type TextBinding } from './TextField';

interface DraftFieldsProps {
  requestKind: RequestKind;
  draft: Draft;
  onChange: (changes: Partial<Draft>) => void;
}

export function DraftFields({ requestKind, draft, onChange }: DraftFieldsProps): VNode {
  function bindField(name: keyof Credentials): TextBinding {
    return { value: draft[name], onChange: (value) => onChange({ [name]: value }) };
  }

  switch (requestKind) {
    case 'password':
      return <TextField label="Password" isMaskable {...bindField('password')} />;
    case 'credentials':
      return (
        <>
          <TextField label="Username" {...bindField('username')} />
          <TextField label="Password" isMaskable {...bindField('password')} />
          <TextField label="URL" inputMode="url" {...bindField('url')} />
          <TextField label="Note" isMultiline {...bindField('note')} />
        </>
      );
    case 'file':
      return <FileField file={draft.file} onChange={(file) => onChange({ file })} />;
  }
}
