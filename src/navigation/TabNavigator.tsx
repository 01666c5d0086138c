import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { BrowseScreen } from '@/features/browse/BrowseScreen';
import { HomeScreen } from '@/features/home/HomeScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { useAutomaticStepSync } from '@/features/steps/hooks/useStepSync';
import { WalletScreen } from '@/features/wallet/WalletScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  // This screen stays mounted under all others from the end of onboarding until sign-out.
  useAutomaticStepSync();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Browse" component={BrowseScreen} />
      <Tabs.Screen name="Wallet" component={WalletScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
