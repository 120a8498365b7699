import { getMemberName, THEME_NAMES, THEME_PREFERENCES } from '@ebbkey/client';
import { useAccount, useThemePreference } from '@ebbkey/client/react';
import Bell from 'lucide-react-native/icons/bell';
import Building2 from 'lucide-react-native/icons/building-2';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Tag from 'lucide-react-native/icons/tag';
import Usb from 'lucide-react-native/icons/usb';
import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../navigation/routes';
import { useNotificationPermission } from '../../push/use-notification-permission';
import type { PermissionStatus } from '../../services';

const PERMISSION_STATUS_NAMES: Record<PermissionStatus, string> = {
  granted: 'On',
  denied: 'Off',
  undetermined: 'Not set up',
};

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { user, organisation } = useAccount();
  const { preference, savePreference } = useThemePreference();
  const { status, changePermission } = useNotificationPermission();

  return (
    <Screen title="Settings">
      <ListRow
        title="Account"
        detail={getMemberName(user)}
        leading={<Icon icon={CircleUser} />}
        onPress={() => navigation.navigate('Account')}
      />
      <ListRow
        title="Organisation"
        detail={organisation?.name ?? 'Create or join one'}
        leading={<Icon icon={Building2} />}
        onPress={() => navigation.navigate('Organisation')}
      />
      <Section label="For new secrets" hasRows>
        <ListRow
          title="Templates"
          leading={<Icon icon={LayoutTemplate} />}
          onPress={() => navigation.navigate('Templates')}
        />
        <ListRow
          title="Labels"
          leading={<Icon icon={Tag} />}
          onPress={() => navigation.navigate('Labels')}
        />
        <ListRow
          title="Security keys"
          leading={<Icon icon={Usb} />}
          onPress={() => navigation.navigate('SecurityKeys')}
        />
      </Section>
      <Section label="This phone" hasRows>
        <ListRow
          title="Notifications"
          value={status === null ? undefined : PERMISSION_STATUS_NAMES[status]}
          leading={<Icon icon={Bell} />}
          onPress={changePermission}
        />
        <ListRow
          title="Keyboard"
          leading={<Icon icon={Keyboard} />}
          onPress={() => navigation.navigate('KeyboardSetup')}
        />
      </Section>
      <Section label="Theme">
        <ChipGroup>
          {THEME_PREFERENCES.map((option) => (
            <Chip
              key={option}
              label={THEME_NAMES[option]}
              isSelected={option === preference}
              onPress={() => void savePreference(option)}
            />
          ))}
        </ChipGroup>
      </Section>
    </Screen>
  );
}
