import type { ReactElement } from 'react';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { NotificationListener } from '@/components/notifications/NotificationListener';
import { HeaderActions } from '@/components/shell/HeaderActions';
import { TabHeaderActionsContext } from '@/components/ui/TabScreen';
import { LockScreenTapListener } from '@/components/videos/LockScreenTapListener';
import { useData } from '@/hooks/useData';

import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './routes';
import { TAB_SCREENS } from './screens';
import { INITIAL_TAB_BY_ROLE, TABS_BY_ROLE } from './tabs';

const Tab = createBottomTabNavigator<TabParamList>();

export function RoleTabs(): ReactElement {
  const role = useData((state) => state.user.role);
  const tabNames = TABS_BY_ROLE[role];

  return (
    <TabHeaderActionsContext value={<HeaderActions />}>
      <Tab.Navigator
        initialRouteName={INITIAL_TAB_BY_ROLE[role]}
        backBehavior="initialRoute"
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => (
          <FloatingTabBar
            tabNames={tabNames}
            {...tabBarProps}
          />
        )}
      >
        {tabNames.map((name) => (
          <Tab.Screen
            key={name}
            name={name}
            component={TAB_SCREENS[name]}
          />
        ))}
      </Tab.Navigator>
      <NotificationListener />
      <LockScreenTapListener />
    </TabHeaderActionsContext>
  );
}
