import { useEffect } from 'react';

import { useNavigation } from '@react-navigation/native';

import { useSession } from '@/contexts/sessionContext';
import { useData } from '@/hooks/useData';

/** Opens My Videos when a driver taps the upload status on the Lock Screen. */
export function LockScreenTapListener(): null {
  const navigation = useNavigation();
  const { lockScreen } = useSession().services;
  const hasVideosTab = useData((state) => state.user.role === 'driver');

  useEffect(
    () =>
      lockScreen.subscribeToTaps(() => {
        if (hasVideosTab) {
          navigation.navigate('Tabs', { screen: 'Videos' }, { pop: true });
        }
      }),
    [hasVideosTab, lockScreen, navigation]
  );

  return null;
}
