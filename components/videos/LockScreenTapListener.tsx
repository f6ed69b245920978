import { useEffect } from 'react';

import { useNavigation } from '@react-navigation/native';

import { useSession } from '@/contexts/sessionContext';
import { useData } from '@/hooks/useData';

/** Opens My Videos, or Settings for a promoted driver, on a tap on the Lock Screen's upload status. */
export function LockScreenTapListener(): null {
  const navigation = useNavigation();
  const { lockScreen } = useSession().services;
  const hasVideosTab = useData((state) => state.user.role === 'driver');

  useEffect(
    () =>
      lockScreen.subscribeToTaps(() => {
        if (hasVideosTab) {
          navigation.navigate('Tabs', { screen: 'Videos' }, { pop: true });
        } else {
          navigation.navigate('Settings');
        }
      }),
    [hasVideosTab, lockScreen, navigation]
  );

  return null;
}
