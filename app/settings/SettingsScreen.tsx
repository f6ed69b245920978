import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconBuildingStore from '@tabler/icons-react-native/IconBuildingStore';
import IconLogout from '@tabler/icons-react-native/IconLogout';

import { NotificationSettings } from '@/components/notifications/NotificationSettings';
import { OutboxStatusBanner } from '@/components/outbox/OutboxStatusBanner';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SignOutDialog } from '@/components/settings/SignOutDialog';
import { ThemeSelector } from '@/components/settings/ThemeSelector';
import { useDemo } from '@/components/shell/useDemo';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { UploadCard } from '@/components/videos/UploadCard';
import { spacing } from '@/constants/theme';
import { useSession } from '@/contexts/sessionContext';
import { useHasOfficeRole } from '@/hooks/useHasOfficeRole';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useUnsentCounts } from '@/hooks/useUnsentCounts';
import { useUploadItems } from '@/hooks/useUploadItems';
import { needsAttention } from '@/lib/uploads/uploadPhases';
import { t } from '@/translation';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { appVersion, isDemo } = useSession().services;
  const { exitDemo } = useDemo();
  const isOwner = useIsOwner();
  const hasOfficeRole = useHasOfficeRole();
  const blockedUploads = useUploadItems().filter(needsAttention);
  const { refusedCount } = useUnsentCounts();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <StackScreen title={t('settings.title')}>
      {/* A promoted driver has no other screen that shows refused records or uploads. */}
      {refusedCount > 0 && <OutboxStatusBanner />}
      {hasOfficeRole &&
        blockedUploads.map((item) => (
          <UploadCard
            key={item.video.id}
            item={item}
          />
        ))}
      <ProfileCard />
      {isOwner && (
        <Card>
          <ListRow
            icon={IconBuildingStore}
            title={t('settings.companySettings')}
            subtitle={t('settings.companySettingsHint')}
            onPress={() => navigation.navigate('CompanySettings')}
          />
        </Card>
      )}
      <NotificationSettings />
      <SectionHeader title={t('settings.appearance')} />
      <ThemeSelector />
      <View style={styles.footer}>
        <Button
          variant="secondary"
          icon={IconLogout}
          label={t(isDemo ? 'shell.demo.exit' : 'settings.signOut.action')}
          onPress={isDemo ? exitDemo : () => setIsConfirmingSignOut(true)}
        />
        <Caption align="center">
          {t('settings.version', { version: appVersion })}
        </Caption>
      </View>
      {isConfirmingSignOut && (
        <SignOutDialog onClose={() => setIsConfirmingSignOut(false)} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, marginTop: 'auto', paddingTop: spacing.md },
});
