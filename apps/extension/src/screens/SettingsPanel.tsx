import { THEME_NAMES, THEME_PREFERENCES } from '@ebbkey/client';
import { useAccount, useAction, useSession, useThemePreference } from '@ebbkey/client/react';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { Chip, ChipGroup } from '../components/Chips';
import { Notice } from '../components/Notice';
import { WebAppLink } from '../components/WebAppLink';
import { MENU_ITEM_TITLE } from '../menu-item';

export function SettingsPanel(): ReactNode {
  const { instanceUrl, signOut } = useSession();
  const { user, organisation } = useAccount();
  const { preference, savePreference } = useThemePreference();
  const { runAction, errorMessage } = useAction();
  return (
    <>
      <div className="panel-body">
        <section>
          <h2 className="section-label">Account</h2>
          <dl>
            <AccountRow name="Email" value={user.email ?? 'Not shared'} />
            <AccountRow name="Instance" value={new URL(instanceUrl).host} />
            {organisation !== null && <AccountRow name="Organisation" value={organisation.name} />}
          </dl>
          <WebAppLink>Templates, files and more in the web app</WebAppLink>
        </section>
        <ChipGroup legend="Theme">
          {THEME_PREFERENCES.map((option) => (
            <Chip
              key={option}
              type="radio"
              name="theme"
              checked={option === preference}
              onChange={() => runAction(() => savePreference(option))}
            >
              {THEME_NAMES[option]}
            </Chip>
          ))}
        </ChipGroup>
        <section className="field">
          <h2 className="section-label">On any page</h2>
          <p className="caption">Select text, right-click it and choose “{MENU_ITEM_TITLE}”.</p>
        </section>
      </div>
      <div className="panel-footer">
        {errorMessage !== null && <Notice severity="danger" title={errorMessage} />}
        <Button icon={<LogOut />} onClick={() => runAction(signOut)}>
          Sign out
        </Button>
      </div>
    </>
  );
}

function AccountRow({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <div className="account-row">
      <dt>{name}</dt>
      <dd>{value}</dd>
    </div>
  );
}
