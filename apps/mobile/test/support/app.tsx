import { createClient } from '@ebbkey/client';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { TestDevice } from './test-device';

/** On a device, the native module supplies these. */
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export function renderApp({ services }: TestDevice) {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
}

/** Stores a session first, which is faster than rendering Sign-in. */
export async function renderSignedInApp(device: TestDevice) {
  const { platform, signIn } = device.services;
  await createClient(platform).signInWithIdentityToken('google', signIn.google);
  renderApp(device);
  await findHeading('Secrets');
}

export function restartApp(device: TestDevice) {
  screen.unmount();
  renderApp(device);
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}

/** Waits until the button is on the screen and enabled. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** For single-choice chips and radio rows. */
export async function pressRadio(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** For multiple-choice chips and checkbox rows. */
export async function pressCheckbox(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function getCopiedText({ services }: TestDevice) {
  const [text] = jest.mocked(services.clipboard.copyText).mock.lastCall ?? [];
  if (text === undefined) throw new Error('clipboard.copyText has not been called');
  return text;
}
