import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconComponent } from '../components/Icon';
import { SecretsScreen } from '../screens/secrets/SecretsScreen';
import { FONTS, useTheme } from '../theme';
import type { TabParams } from './routes';
import { renderScreenLayout } from './stack-defaults';

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderTopWidth: 1, elevation: 0 },
      }}
    >
      <Tabs.Screen name="Secrets" component={SecretsScreen} options={createTabOptions(KeyRound)} />
    </Tabs.Navigator>
  );
}

function createTabOptions(icon: IconComponent): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => <Icon icon={icon} color={focused ? 'accentText' : 'textMuted'} />,
  };
}
