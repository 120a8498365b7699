import { THEME_NAMES, THEME_PREFERENCES } from '@ebbkey/client';
import { useAction, useThemePreference } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { useNotificationPermission, type PermissionStatus } from '../../browser/notifications';
import { Button } from '../../components/Button';
import { RadioChips } from '../../components/form/Chips';
import { ItemRow, Section } from '../../components/Section';
import { AccountSection } from './AccountSection';

const THEME_OPTIONS = THEME_PREFERENCES.map((value) => ({ value, name: THEME_NAMES[value] }));

const PERMISSION_DESCRIPTIONS: Record<PermissionStatus, string> = {
  granted: 'On while Ebbkey is open in a tab.',
  default: 'Off. Responses still appear in Envelopes.',
  denied: 'Blocked. You can allow them in your browser’s site settings.',
  unsupported: 'This browser can’t show notifications.',
};

export function GeneralSettings(): ReactNode {
  const { preference, savePreference } = useThemePreference();
  const { runAction, errorMessage } = useAction();
  const [permissionStatus, requestPermission] = useNotificationPermission();

  return (
    <>
      <RadioChips
        label="Theme"
        options={THEME_OPTIONS}
        value={preference}
        error={errorMessage ?? undefined}
        onChange={(newPreference) => runAction(() => savePreference(newPreference))}
      />
      <Section title="Notifications">
        <ul>
          <ItemRow
            title="Envelope responses"
            description={PERMISSION_DESCRIPTIONS[permissionStatus]}
          >
            {permissionStatus === 'default' && (
              <Button isCompact onClick={requestPermission}>
                Turn on
              </Button>
            )}
          </ItemRow>
        </ul>
      </Section>
      <AccountSection />
    </>
  );
}
