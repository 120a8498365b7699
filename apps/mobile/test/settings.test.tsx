import { COLORS } from '@ebbkey/shared';
import {
  generateId,
  insertEnvelope,
  insertSecret,
  joinOrganisation,
} from '@ebbkey/test/in-memory-server/index';
import { screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import {
  enterText,
  findHeading,
  pressButton,
  pressCheckbox,
  pressRadio,
  renderSignedInApp,
  restartApp,
} from './support/app';
import { setUpInMemoryContext } from './support/in-memory-context';

const context = setUpInMemoryContext();

async function openSettings(rowName?: RegExp) {
  await renderSignedInApp(context.device);
  await pressButton(/Settings/);
  if (rowName) await pressButton(rowName);
}

/** The distinct background colours of all mounted screens. */
function listScreenBackgrounds() {
  const frames = screen.UNSAFE_getAllByType(KeyboardAvoidingView);
  return [...new Set(frames.map(({ props }) => StyleSheet.flatten(props.style).backgroundColor))];
}

describe('the dark theme', () => {
  beforeEach(async () => {
    insertSecret(context.account, { title: 'Staging database' });
    insertEnvelope(context.account, { note: 'Router password' });
    await openSettings();
    expect(listScreenBackgrounds()).toEqual([COLORS.light.background]);
    await pressRadio('Dark');
  });

  it.each([
    [/Secrets/, /Staging database/],
    [/Secrets/, /Create secret/],
    [/Envelopes/, /Router password/],
    [/Settings/, /^Templates/],
  ])(
    'acceptance check 12: renders the tab %s and its screen %s dark',
    async (tabName, buttonName) => {
      await pressButton(tabName);
      await pressButton(buttonName);
      await screen.findByRole('button', { name: 'Back' });

      expect(listScreenBackgrounds()).toEqual([COLORS.dark.background]);
    },
  );

  it('acceptance check 12: persists after a restart', async () => {
    restartApp(context.device);
    await findHeading('Secrets');

    expect(listScreenBackgrounds()).toEqual([COLORS.dark.background]);
  });
});

describe('notifications', () => {
  it('shows On once the user has allowed them', async () => {
    await openSettings(/^Not set up/);

    expect(await screen.findByRole('button', { name: 'On' })).toBeOnTheScreen();
  });

  it('opens the system settings after a refusal', async () => {
    context.device.push.acceptsPrompt = false;
    await openSettings(/^Not set up/);

    await pressButton('Off');

    expect(context.device.services.system.openAppSettings).toHaveBeenCalled();
  });
});

describe('keyboard set-up', () => {
  afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it.each([
    ['ios', /Allow Full Access/],
    ['android', /Android shows the same warning/],
  ] as const)('shows the steps for %s', async (operatingSystem, expectedStep) => {
    jest.replaceProperty(Platform, 'OS', operatingSystem);

    await openSettings(/^Keyboard/);

    expect(await screen.findByText(expectedStep)).toBeOnTheScreen();
  });

  it('opens the system keyboard settings', async () => {
    await openSettings(/^Keyboard/);

    await pressButton('Open Settings');

    expect(context.device.services.system.openKeyboardSettings).toHaveBeenCalled();
  });
});

const TEMPLATE_FIELDS = {
  expiryHours: 24,
  maxOpens: 1,
  protections: { pin: false, email: false, key: false },
  ipAllow: [],
  labelIds: [],
};

describe.each([
  { noun: 'template', listName: 'templates', fields: TEMPLATE_FIELDS, maxNameLength: 40 },
  { noun: 'label', listName: 'labels', fields: { color: '#7FB0FF' }, maxNameLength: 24 },
] as const)('$listName', ({ noun, listName, fields, maxNameLength }) => {
  const rowName = new RegExp(`^${listName}`, 'i');

  function insertItem(isShared = false) {
    const items: object[] = context.account[listName];
    items.push({ ...fields, id: generateId(), name: 'Handover', isShared });
  }

  async function saveNewItem(name: string) {
    await openSettings(rowName);
    await pressButton(`New ${noun}`);
    await enterText('Name', name);
    await pressButton('Save');
  }

  it(`lists a new one with a name of ${maxNameLength} characters`, async () => {
    const name = 'a'.repeat(maxNameLength);

    await saveNewItem(name);

    expect(await screen.findByText(name)).toBeOnTheScreen();
  });

  it('refuses a longer name', async () => {
    await saveNewItem('a'.repeat(maxNameLength + 1));

    expect(
      await screen.findByText(`The name can be up to ${maxNameLength} characters`),
    ).toBeOnTheScreen();
  });

  it('keeps the form when saving fails', async () => {
    context.server.network.dropNextResponse(`POST /${listName}`);

    await saveNewItem('Handover');

    await screen.findByText(/Can’t reach the server/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Handover');
  });

  it('renames one', async () => {
    insertItem();
    await openSettings(rowName);

    await pressButton(/Handover/);
    await enterText('Name', 'Renamed');
    await pressButton('Save');

    expect(await screen.findByText('Renamed')).toBeOnTheScreen();
  });

  it('deletes one that has unsaved edits', async () => {
    insertItem();
    await openSettings(rowName);
    await pressButton(/Handover/);
    await enterText('Name', 'Renamed');

    await pressButton('Delete');
    await pressButton(`Delete ${noun}`);

    expect(await findHeading(`No ${listName} yet`)).toBeOnTheScreen();
  });

  it('shows a shared one to a member as read-only', async () => {
    joinOrganisation(context.account, { role: 'member' });
    insertItem(true);

    await openSettings(rowName);

    expect(await screen.findByText('Shared')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Handover/ })).not.toBeOnTheScreen();
  });
});

describe('the template form', () => {
  beforeEach(async () => {
    joinOrganisation(context.account, { policy: { maxExpiryHours: 168 } });
    await openSettings(/^Templates/);
    await findHeading('No templates yet');
    await pressButton('New template');
    await enterText('Name', 'Handover');
  });

  it('saves every setting', async () => {
    await pressCheckbox('Share with all members');
    await pressRadio('7 days');
    await enterText('Maximum opens', '5');
    await pressCheckbox('PIN');
    await enterText('Allowed IP addresses', '10.0.0.0/8, 192.0.2.7');
    await pressButton('Save');

    await findHeading('Templates');
    expect(context.account.templates).toMatchObject([
      {
        isShared: true,
        expiryHours: 168,
        maxOpens: 5,
        protections: { pin: true },
        ipAllow: ['10.0.0.0/8', '192.0.2.7/32'],
      },
    ]);
  });

  it('names the policy limit that a choice exceeds', async () => {
    await pressRadio('30 days');

    expect(await screen.findByText(/maximum expiry of 168 hours/)).toBeOnTheScreen();
  });

  it('closes no other screen when a save ends after the user has left', async () => {
    const resumeRoute = context.server.network.pauseRoute('POST /templates');
    await pressButton('Save');
    await pressButton('Back');
    await findHeading('Templates');

    resumeRoute();
    await pressButton(/Handover/);

    expect(await findHeading('Edit template')).toBeOnTheScreen();
  });

  it('asks before discarding edits', async () => {
    await pressButton('Back');

    expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
  });
});
