import { type ReactElement, useState } from 'react';

import IconCurrentLocationOff from '@tabler/icons-react-native/IconCurrentLocationOff';

import { useLinks } from '@/components/links/useLinks';
import { Banner } from '@/components/ui/Banner';
import type { ButtonProps } from '@/components/ui/Button';
import { reportStorageError } from '@/components/ui/reportStorageError';
import { useSession } from '@/contexts/sessionContext';
import { useLocationProblem } from '@/hooks/useLocationProblem';
import { t } from '@/translation';

import { LocationExplanationDialog } from './LocationExplanationDialog';

/** Says why the open shift's mileage is not being tracked, with the action that fixes it. */
export function LocationWarning(): ReactElement | null {
  const { tracker } = useSession();
  const { openPhoneSettings } = useLinks();
  const problem = useLocationProblem();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function recordOnThisPhone(): void {
    tracker.recordOnThisPhone().catch(reportStorageError);
  }

  function getAction(): ButtonProps {
    switch (problem) {
      case 'undetermined':
        return {
          label: t('clock.locationProblem.allow'),
          onPress: () => setIsDialogVisible(true),
        };
      case 'failed':
        return {
          label: t('common.retry'),
          onPress: recordOnThisPhone,
        };
      case 'other_phone':
        return {
          label: t('clock.locationProblem.useThisPhone'),
          onPress: recordOnThisPhone,
        };
      default:
        return { label: t('common.openSettings'), onPress: openPhoneSettings };
    }
  }

  if (!problem) return null;
  return (
    <>
      <Banner
        tone="warning"
        icon={IconCurrentLocationOff}
        title={t(
          problem === 'other_phone'
            ? 'clock.locationProblem.otherPhoneTitle'
            : 'clock.locationProblem.title'
        )}
        message={t(`clock.locationProblem.${problem}`)}
        action={getAction()}
        actionPosition="below"
      />
      <LocationExplanationDialog
        visible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
