import type { SecretForm } from '@ebbkey/client/react';
import { formatFileSize, sanitizeFileName } from '@ebbkey/shared';
import { File as FileIcon, ScanQrCode, Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { QrCode } from '../../components/QrCode';
import { EntriesField } from './EntriesField';
import { FileField } from './FileField';
import { CredentialsFields, SecretTextField } from './TextFields';
import { useFileImport } from './use-file-import';

export function ContentFields({ form }: { form: SecretForm }): ReactNode {
  const { type, file, qrBytes } = form.values;
  const { importFile, isDragging, isDecoding, decodeError } = useFileImport(form);

  switch (type) {
    case 'text':
      return <SecretTextField form={form} />;
    case 'credentials':
      return <CredentialsFields form={form} />;
    case 'structured':
      return <EntriesField form={form} />;
    case 'file':
      return (
        <FileField
          label="File"
          preview={file ? <FileIcon size={32} /> : <Upload size={32} />}
          title={file ? sanitizeFileName(file.fileName) : 'Choose, drop or paste a file'}
          detail={file ? `${formatFileSize(file.sizeBytes)} · Choose another` : 'Up to 21 MB'}
          hint="The file and its name are encrypted in this browser"
          error={form.errors.content}
          isDragging={isDragging}
          onChoose={importFile}
        />
      );
    case 'qr':
      return (
        <FileField
          label="QR code image"
          accept="image/*"
          preview={
            qrBytes ? (
              <QrCode content={qrBytes} label="The imported QR code" size={148} />
            ) : (
              <ScanQrCode size={32} />
            )
          }
          title={qrBytes ? 'QR code found' : 'Choose, drop or paste an image'}
          detail={qrBytes ? 'Choose another image' : 'A screenshot or a photo of the code'}
          hint={isDecoding ? 'Reading the image…' : 'Only the code is shared, not the image'}
          error={decodeError ?? form.errors.content}
          isDragging={isDragging}
          onChoose={importFile}
        />
      );
  }
}
