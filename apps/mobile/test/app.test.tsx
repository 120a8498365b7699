import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { findHeading, pressButton, renderSignedInApp } from './support/app';
import { setUpInMemoryContext } from './support/in-memory-context';
import { openSecretForm } from './support/secret-steps';

const context = setUpInMemoryContext();

describe('the app-switcher cover', () => {
  function emitAppState(appState: AppStateStatus) {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    act(() => calls.forEach(([, listener]) => listener(appState)));
  }

  beforeEach(async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    await renderSignedInApp(context.device);
    emitAppState('inactive');
  });

  it('appears when the app becomes inactive', () => {
    expect(screen.getByRole('img', { name: 'Ebbkey' })).toBeOnTheScreen();
  });

  it('disappears when the app is active again', () => {
    emitAppState('active');
    expect(screen.queryByRole('img', { name: 'Ebbkey' })).not.toBeOnTheScreen();
  });
});

describe('a screen that throws while rendering', () => {
  const DatePicker = jest.fn();

  beforeEach(async () => {
    // React logs every error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockReturnValue();
    context.device.services.DatePicker = DatePicker.mockImplementation(() => {
      throw new Error('render failed');
    });
    await renderSignedInApp(context.device);
    await openSecretForm('Text or password');
    await findHeading('This screen stopped working');
    consoleSpy.mockRestore();
  });

  it('leaves the other screens working', async () => {
    await pressButton('Back');
    expect(await findHeading('New secret')).toBeOnTheScreen();
  });

  it('renders again on Retry', async () => {
    DatePicker.mockReturnValue(null);
    await pressButton('Retry');
    expect(await findHeading('Text or password')).toBeOnTheScreen();
  });
});
