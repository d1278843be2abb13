import Briefcase01Icon from '@hugeicons/core-free-icons/Briefcase01Icon';
import CheckListIcon from '@hugeicons/core-free-icons/CheckListIcon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import Tag01Icon from '@hugeicons/core-free-icons/Tag01Icon';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { createTabBarIcon, TabBar } from '@/components/ui/TabBar';
import { JobsScreen } from '@/screens/JobsScreen';
import { RateCardScreen } from '@/screens/RateCardScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TemplatesScreen } from '@/screens/TemplatesScreen';
import type { TabParamList } from '@/types/navigation';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen
        name="Jobs"
        component={JobsScreen}
        options={{ tabBarIcon: createTabBarIcon(Briefcase01Icon) }}
      />
      <Tabs.Screen
        name="Rates"
        component={RateCardScreen}
        options={{ tabBarIcon: createTabBarIcon(Tag01Icon) }}
      />
      <Tabs.Screen
        name="Templates"
        component={TemplatesScreen}
        options={{ tabBarIcon: createTabBarIcon(CheckListIcon) }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ tabBarIcon: createTabBarIcon(Settings01Icon) }}
      />
    </Tabs.Navigator>
  );
}
