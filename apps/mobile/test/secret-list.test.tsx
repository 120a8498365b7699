import { generateId, insertSecret, recordAccess } from '@ebbkey/test/in-memory-server/index';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakeProviders } from '../dev/fakeAuth';
import {
  enterText,
  findHeading,
  pressButton,
  pressCheckbox,
  pressRadio,
  renderSignedInApp,
  restartApp,
} from './support/app';
import { setConnected, setUpInMemoryContext } from './support/in-memory-context';
import { findSecretRow } from './support/secret-steps';

const context = setUpInMemoryContext();

function waitForTitles(expectedTitles: string[]) {
  return waitFor(() => {
    const titles = screen.queryAllByText(/^(Lease|Database)$/).map(({ props }) => props.children);
    expect(titles).toEqual(expectedTitles);
  });
}

describe('with two secrets', () => {
  const label = { id: generateId(), name: 'Work', color: '#7FB0FF', isShared: false };
  const databaseId = generateId();

  beforeEach(async () => {
    context.account.labels.push(label);
    insertSecret(context.account, { title: 'Lease', state: 'locked', lockReason: 'owner' });
    insertSecret(context.account, {
      id: databaseId,
      title: 'Database',
      maxOpens: 3,
      labelIds: [label.id],
    });
    await renderSignedInApp(context.device);
    await waitForTitles(['Database', 'Lease']);
  });

  it('shows the state, countdown, labels and opens in a row', async () => {
    const row = await findSecretRow('Database');
    await waitFor(() => expect(row).toHaveTextContent(/Active.*Expires in 1 day.*Work.*0\/3/));
  });

  it('updates a row when a recipient opens the secret', async () => {
    recordAccess(context.account, databaseId, 'opened');
    expect(await screen.findByText('1/3')).toBeOnTheScreen();
  });

  it('reloads on pull to refresh', async () => {
    context.account.secrets.pop();
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await waitForTitles(['Database']);
  });

  it('filters by state', async () => {
    await pressRadio('Locked');
    await waitForTitles(['Lease']);
  });

  it('filters by label', async () => {
    await pressCheckbox('Work');
    await waitForTitles(['Database']);
  });

  it('drops the filter of a label that has been deleted', async () => {
    await pressCheckbox('Work');
    context.account.labels.pop();
    setConnected(context, true);
    await waitForTitles(['Database', 'Lease']);
  });

  it('searches titles whatever their case', async () => {
    await pressButton('Search');
    await enterText('Search secrets', ' LEA ');
    await waitForTitles(['Lease']);
  });

  it('finds a pasted link without sending its key', async () => {
    const { requestLines } = context.server.network;
    const encodedKey = generateId(32);
    await pressButton('Search');

    await enterText('Search secrets', `${context.server.origin}/s/${databaseId}#${encodedKey}`);

    await waitFor(() => expect(requestLines).toContain(`GET /secrets/${databaseId}`));
    await waitForTitles(['Database']);
    expect(requestLines.join()).not.toContain(encodedKey);
  });

  it('offers to show everything when nothing matches', async () => {
    await pressRadio('Expired');
    await pressButton('Show all secrets');
    await waitForTitles(['Database', 'Lease']);
  });

  it('shows another account nothing from the cache', async () => {
    context.server.revokeSessions();
    setConnected(context, true);
    await findHeading('ebbkey');
    Object.assign(context.device.services.signIn, createFakeProviders('other'));
    context.server.network.pauseRoute('GET /secrets');

    await pressButton('Continue with Google');

    await findHeading('Secrets');
    expect(screen.queryByText('Database')).not.toBeOnTheScreen();
  });

  describe('offline', () => {
    beforeEach(async () => {
      context.server.network.setOffline(true);
      restartApp(context.device);
      await screen.findByText('Offline');
    });

    it('shows the cached rows', () => waitForTitles(['Database', 'Lease']));

    it('disables Create', () => {
      expect(screen.getByRole('button', { name: 'Create secret' })).toBeDisabled();
    });

    it('offers no lock action on a row', async () => {
      expect(await findSecretRow('Database')).toHaveProp('accessibilityActions', []);
    });

    it('disables Lock all', async () => {
      await pressButton('More options');
      expect(screen.getByRole('button', { name: 'Lock all' })).toBeDisabled();
    });

    it('disables Lock and Delete in the detail', async () => {
      await pressButton('Database');
      expect(await screen.findByRole('button', { name: 'Lock' })).toBeDisabled();
      expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
    });

    it('recovers when the connection returns', async () => {
      context.account.secrets.pop();
      setConnected(context, true);
      await waitForTitles(['Database']);
      expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
    });
  });
});

it('offers Retry, not the empty state, when the first load fails', async () => {
  const resumeRoute = context.server.network.pauseRoute('GET /secrets');
  await renderSignedInApp(context.device);
  context.server.network.setOffline(true);
  resumeRoute();

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText('No secrets yet')).not.toBeOnTheScreen();
});

it('requests the next page after the last row of the first', async () => {
  for (let index = 0; index < 60; index += 1) insertSecret(context.account);
  const lastListedId = context.account.secrets[49]?.id;
  await renderSignedInApp(context.device);

  await pressButton('Load more');

  await waitFor(() =>
    expect(context.server.network.requestLines.join()).toContain(`cursor=${lastListedId}`),
  );
});

describe('a clock tick in a list of 10,000', () => {
  const startMs = Date.parse('2030-01-01T00:00:00Z');
  let nowSpy: jest.SpyInstance;

  // The rows come from the cache and the server never answers, so only the clock causes a render.
  beforeEach(async () => {
    for (let index = 9_999; index >= 0; index -= 1) {
      // Every thousandth countdown shows seconds, and only the first of those is visible.
      const lifetimeMs = index % 1_000 === 0 ? 30_000 : 86_400_000;
      const expiresAt = new Date(startMs + lifetimeMs).toISOString();
      insertSecret(context.account, { title: `Secret ${index}`, expiresAt });
    }
    const cacheKey = `ebbkey.v1.${context.server.origin}.${context.account.user.id}.secrets`;
    context.device.platform.cacheStore.entries.set(
      cacheKey,
      JSON.stringify(context.account.secrets),
    );
    for (const path of [
      'secrets',
      'envelopes',
      'account',
      'templates',
      'labels',
      'security-keys',
    ]) {
      context.server.network.pauseRoute(`GET /${path}`);
    }
    nowSpy = jest.spyOn(Date, 'now').mockReturnValue(startMs);
    await renderSignedInApp(context.device);
    await screen.findByText('Expires in 30 s');
  });

  afterEach(() => nowSpy.mockRestore());

  it('re-renders only the visible countdown that changed', async () => {
    // The list finishes its first layout while this tick is awaited.
    nowSpy.mockReturnValue(startMs + 1_000);
    await screen.findByText('Expires in 29 s');
    // A component that renders again gives its host elements new props objects.
    const previousProps = new Set(screen.getAllByText(/./).map(({ props }) => props));

    nowSpy.mockReturnValue(startMs + 2_000);
    await screen.findByText('Expires in 28 s');

    const renderedTexts = screen.getAllByText(/./).filter(({ props }) => !previousProps.has(props));
    expect(renderedTexts.map(({ props }) => props.children)).toEqual(['Expires in 28 s']);
  });

  it('shows a cached row as expired once it reaches its expiry', async () => {
    nowSpy.mockReturnValue(startMs + 30_000);
    const row = await findSecretRow('Secret 0');
    await waitFor(() => expect(row).toHaveTextContent(/Expired.*Never opened/));
  });
});
