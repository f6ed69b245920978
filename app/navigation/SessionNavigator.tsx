import { Fragment, type ReactElement } from 'react';

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DemoFrame } from '@/components/shell/DemoFrame';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { useSession } from '@/contexts/sessionContext';
import { useTheme } from '@/contexts/themeContext';
import { useData } from '@/hooks/useData';

import { RoleTabs } from './RoleTabs';
import { navigationRef } from './navigationRef';
import { STACK_SCREENS } from './screens';

const Stack = createNativeStackNavigator();

/** The screens of a signed-in user. A role change resets them. */
export function SessionNavigator(): ReactElement {
  const { colors, scheme } = useTheme();
  const role = useData((state) => state.user.role);
  const Frame = useSession().services.isDemo ? DemoFrame : Fragment;
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      key={role}
      ref={navigationRef}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      <OverlayHost>
        <Frame>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="Tabs"
              component={RoleTabs}
            />
            {Object.entries(STACK_SCREENS).map(([name, component]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
              />
            ))}
          </Stack.Navigator>
        </Frame>
      </OverlayHost>
    </NavigationContainer>
  );
}
