import type { ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconBell from '@tabler/icons-react-native/IconBell';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

export function HeaderActions(): ReactElement {
  const navigation = useNavigation();
  const fullName = useData((state) => state.user.full_name);
  const unreadCount = useData(
    (state) =>
      Object.values(state.notifications).filter(
        (notification) => notification.read_at === null
      ).length
  );

  return (
    <>
      <IconButton
        icon={IconBell}
        label={t('shell.notifications', { count: unreadCount })}
        count={unreadCount}
        onPress={() => navigation.navigate('Notifications')}
      />
      <Touchable
        aria-label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
        style={styles.avatar}
      >
        <Avatar name={fullName} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { padding: spacing.xxs },
});
