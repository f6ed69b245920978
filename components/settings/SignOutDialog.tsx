import { type ReactElement, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconDeviceMobile from '@tabler/icons-react-native/IconDeviceMobile';
import IconLogout from '@tabler/icons-react-native/IconLogout';
import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';

import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { reportStorageError } from '@/components/ui/reportStorageError';
import { useAppRuntime } from '@/contexts/appContext';
import { useHasOfficeRole } from '@/hooks/useHasOfficeRole';
import { useOpenShift } from '@/hooks/useOpenShift';
import { useUnsentCounts } from '@/hooks/useUnsentCounts';
import { useUploadCounts } from '@/hooks/useUploadCounts';
import { t } from '@/translation';

interface SignOutDialogProps {
  onClose: () => void;
}

/** Confirms sign-out. An open shift blocks it, and pending videos must be discarded. */
export function SignOutDialog({ onClose }: SignOutDialogProps): ReactElement {
  const navigation = useNavigation();
  const { sessionManager } = useAppRuntime();
  // A promoted driver can have an unsent clock-in or video, but no tab for either.
  const hasDriverTabs = !useHasOfficeRole();
  const openShift = useOpenShift();
  const { pendingCount } = useUploadCounts();
  const unsent = useUnsentCounts();
  const currentWork = {
    videoCount: pendingCount,
    hasRecords: unsent.pendingCount + unsent.refusedCount > 0,
  };
  // Signing out changes both values, and the dialog keeps showing what was confirmed.
  const [confirmedWork, setConfirmedWork] = useState<typeof currentWork | null>(
    null
  );
  const { videoCount, hasRecords } = confirmedWork ?? currentWork;

  function openTab(screen: 'Clock' | 'Videos'): void {
    onClose();
    navigation.navigate('Tabs', { screen }, { pop: true });
  }

  async function signOut(): Promise<void> {
    setConfirmedWork(currentWork);
    await sessionManager.signOut().catch(reportStorageError);
    onClose();
  }

  if (openShift && hasDriverTabs) {
    return (
      <ConfirmDialog
        visible
        icon={IconClock}
        title={t('settings.signOut.clockedInTitle')}
        message={t('settings.signOut.clockedInMessage')}
        confirmLabel={t('settings.signOut.openClock')}
        onConfirm={() => openTab('Clock')}
        onCancel={onClose}
      />
    );
  }

  const dialogContent =
    videoCount > 0
      ? {
          icon: IconVideoOff,
          title: t('settings.signOut.videosTitle', { count: videoCount }),
          message: t('settings.signOut.videosMessage', { count: videoCount }),
          confirmLabel: t('settings.signOut.discardVideos'),
          secondaryAction: hasDriverTabs
            ? {
                label: t('settings.signOut.openVideos'),
                onPress: () => openTab('Videos'),
              }
            : undefined,
          destructive: true,
        }
      : {
          icon: IconLogout,
          title: t('settings.signOut.title'),
          message: t('settings.signOut.message'),
          confirmLabel: t('settings.signOut.action'),
        };

  return (
    <ConfirmDialog
      visible
      loading={confirmedWork !== null}
      onConfirm={signOut}
      onCancel={onClose}
      {...dialogContent}
    >
      {(videoCount > 0 || hasRecords) && (
        <Banner
          icon={IconDeviceMobile}
          message={t('settings.signOut.recordsStay')}
        />
      )}
    </ConfirmDialog>
  );
}
