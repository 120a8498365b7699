import type { PickedFile } from '@ebbkey/client';
import { screen } from '@testing-library/react-native';
import {
  enterText,
  findHeading,
  getCopiedText,
  pressButton,
  pressCheckbox,
  pressRadio,
} from './app';
import type { TestDevice } from './test-device';

export async function openSecretForm(typeName: string) {
  await pressButton('Create secret');
  await pressRadio(typeName);
  await pressButton('Continue');
}

export async function fillTextForm(text = 'correct horse battery staple') {
  await openSecretForm('Text or password');
  await enterText('Secret text', text);
}

export async function setPin(pin: string) {
  await pressButton('Protection');
  await pressCheckbox('PIN');
  await enterText('PIN digits', pin);
  await pressButton('Done');
}

export async function chooseFile(device: TestDevice, bytes: Uint8Array<ArrayBuffer>) {
  const file: PickedFile = {
    fileName: 'lease.pdf',
    mimeType: 'application/pdf',
    sizeBytes: bytes.length,
    readBytes: jest.fn().mockResolvedValue(bytes),
  };
  jest.mocked(device.services.files.pickFile).mockResolvedValue(file);
  await pressButton('Choose file');
  await screen.findByText(file.fileName);
  return file;
}

export async function submitSecretForm() {
  await pressButton('Create link');
  await findHeading('Your link is ready');
}

/** Submits the form, copies the link and returns to the list. */
export async function createLink(device: TestDevice) {
  await submitSecretForm();
  await pressButton('Copy');
  await screen.findByText('Copied');
  await pressButton('Done');
  await findHeading('Secrets');
  return getCopiedText(device);
}

export function findSecretRow(title: string | RegExp) {
  return screen.findByRole('button', { name: title });
}
