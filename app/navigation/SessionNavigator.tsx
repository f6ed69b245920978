import { type ComponentType, Fragment, type ReactElement } from 'react';

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DemoFrame } from '@/components/shell/DemoFrame';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { useAppTheme } from '@/contexts/appThemeContext';
import { useSession } from '@/contexts/sessionContext';
import { useData } from '@/hooks/useData';

import { RoleTabs } from './RoleTabs';
import { navigationRef } from './navigationRef';
import type { StackParamList, StackScreenProps } from './routes';
import { STACK_SCREENS } from './screens';

type ScreenName = keyof StackParamList;

const Stack = createNativeStackNavigator<StackParamList>();

const SCREENS: { [Name in ScreenName]: ComponentType<StackScreenProps<Name>> } =
  { Tabs: RoleTabs, ...STACK_SCREENS };

/** Keeps `navigate` with `pop` from reusing a form that holds another booking's edits. */
const SCREEN_ID_GETTERS: {
  [Name in ScreenName]?: (route: {
    params: Readonly<StackParamList[Name]>;
  }) => string | undefined;
} = { BookingForm: ({ params }) => params?.bookingId };

function isScreenName(name: string): name is ScreenName {
  return name in SCREENS;
}

function renderScreen<Name extends ScreenName>(name: Name): ReactElement {
  return (
    <Stack.Screen
      key={name}
      name={name}
      component={SCREENS[name]}
      getId={SCREEN_ID_GETTERS[name]}
    />
  );
}

/** The screens of a signed-in user. A role change resets them. */
export function SessionNavigator(): ReactElement {
  const { colors, scheme } = useAppTheme();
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
            {Object.keys(SCREENS).filter(isScreenName).map(renderScreen)}
          </Stack.Navigator>
        </Frame>
      </OverlayHost>
    </NavigationContainer>
  );
}
