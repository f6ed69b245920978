import type { ReactElement } from 'react';

import IconClock from '@tabler/icons-react-native/IconClock';
import IconRoute from '@tabler/icons-react-native/IconRoute';

import { Banner } from '@/components/ui/Banner';
import { queryDriverUnfinishedStops } from '@/domain/queries/teamQueries';
import type { User } from '@/domain/users/types';
import { useDocuments } from '@/hooks/useDocuments';
import { useMemberActivity } from '@/hooks/useMemberActivity';
import { t } from '@/translation';

interface DriverRemovalEffectsProps {
  driver: User;
}

/** Lists what a deactivation or a role change does to the driver's shift and stops. */
export function DriverRemovalEffects({
  driver,
}: DriverRemovalEffectsProps): ReactElement {
  const { openShift } = useMemberActivity(driver.id);
  // The phone syncs stops only until tomorrow, so the count needs the server.
  const { documents: stops, status } = useDocuments(
    queryDriverUnfinishedStops(driver.company_id, driver.id)
  );
  const isCountKnown = status === 'ready';

  return (
    <>
      {openShift && (
        <Banner
          tone="warning"
          icon={IconClock}
          title={t('team.effects.shift', { time: openShift.startTimeText })}
          message={t('team.effects.shiftDetail')}
        />
      )}
      {(!isCountKnown || stops.length > 0) && (
        <Banner
          icon={IconRoute}
          title={
            isCountKnown
              ? t('team.effects.stops', { count: stops.length })
              : t('team.effects.unknownStops')
          }
          message={t('team.effects.stopsDetail')}
        />
      )}
    </>
  );
}
