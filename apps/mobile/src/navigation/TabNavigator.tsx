import { usePendingEnvelopeIds } from '@ebbkey/client/react';
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconComponent } from '../components/Icon';
import { EnvelopesScreen } from '../screens/envelopes/EnvelopesScreen';
import { SecretsScreen } from '../screens/secrets/SecretsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useServices } from '../services-context';
import { FONTS, useTheme } from '../theme';
import type { ScreenProps, TabParams } from './routes';
import { renderScreenLayout } from './stack-defaults';

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator({ navigation }: ScreenProps<'Tabs'>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { push } = useServices();
  const pendingCount = usePendingEnvelopeIds()?.length ?? 0;
  useEffect(
    () =>
      push.subscribeToTaps((envelopeId) => navigation.navigate('EnvelopeDetail', { envelopeId })),
    [navigation, push],
  );

  return (
    <Tabs.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
        tabBarBadgeStyle: { color: colors.onAccent },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderTopWidth: 1, elevation: 0 },
      }}
    >
      <Tabs.Screen name="Secrets" component={SecretsScreen} options={createTabOptions(KeyRound)} />
      <Tabs.Screen
        name="Envelopes"
        component={EnvelopesScreen}
        options={{ ...createTabOptions(Mail), tabBarBadge: pendingCount || undefined }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(Settings)}
      />
    </Tabs.Navigator>
  );
}

function createTabOptions(icon: IconComponent): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => <Icon icon={icon} color={focused ? 'accentText' : 'textMuted'} />,
  };
}
