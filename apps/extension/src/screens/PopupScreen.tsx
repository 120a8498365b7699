import type { CreatedSecret } from '@ebbkey/client';
import { KeyRound, Plus, Settings } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { ScreenHeader } from '../components/ScreenHeader';
import { CreatePanel } from './create/CreatePanel';
import { LinkScreen } from './LinkScreen';
import { RecentPanel } from './recent/RecentPanel';
import { SettingsPanel } from './SettingsPanel';

const TABS = {
  create: { label: 'New', title: 'New secret', Icon: Plus },
  recent: { label: 'Recent', title: 'Recent secrets', Icon: KeyRound },
  settings: { label: 'Settings', title: 'Settings', Icon: Settings },
};

export function PopupScreen(): ReactNode {
  const [currentTab, setCurrentTab] = useState(TABS.create);
  const [created, setCreated] = useState<CreatedSecret | null>(null);

  function closeLink(): void {
    setCreated(null);
    setCurrentTab(TABS.recent);
  }

  if (created !== null) return <LinkScreen created={created} onDone={closeLink} />;
  return (
    <div className="screen">
      <ScreenHeader title={currentTab.title} />
      <main className="panel">
        {/* These stay mounted, so that typed text and a lock's result survive a change of tab. */}
        <div className="panel" hidden={currentTab !== TABS.create}>
          <CreatePanel submitLabel="Create link" onCreated={setCreated} />
        </div>
        <div className="panel" hidden={currentTab !== TABS.recent}>
          <RecentPanel onCreate={() => setCurrentTab(TABS.create)} />
        </div>
        {currentTab === TABS.settings && <SettingsPanel />}
      </main>
      <nav className="tab-bar">
        {Object.values(TABS).map((tab) => (
          <button
            key={tab.label}
            type="button"
            aria-current={tab === currentTab && 'page'}
            onClick={() => setCurrentTab(tab)}
          >
            <tab.Icon />
            {tab.label}
          </button>
        ))}
      </nav>
    </div>
  );
}
