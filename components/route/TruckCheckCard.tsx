import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconSunrise from '@tabler/icons-react-native/IconSunrise';
import IconSunset2 from '@tabler/icons-react-native/IconSunset2';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import type { TruckInspectionKind } from '@/domain/inspections/types';
import { useInspectionDrafts } from '@/hooks/useInspectionDrafts';
import { t } from '@/translation';

import { NextActionHeading } from './NextActionHeading';

interface TruckCheckCardProps {
  kind: TruckInspectionKind;
  onSkip: () => void;
}

export function TruckCheckCard({
  kind,
  onSkip,
}: TruckCheckCardProps): ReactElement {
  const navigation = useNavigation();
  const hasDraft = useInspectionDrafts().drafts.some(
    (draft) => draft.kind === kind
  );

  return (
    <Card variant="emphasis">
      <NextActionHeading
        caption={t(`route.next.${kind}.caption`)}
        title={t(`route.next.${kind}.title`)}
        subtitle={t('route.next.truckMessage')}
        trailing={
          <IconTile
            icon={kind === 'truck_morning' ? IconSunrise : IconSunset2}
            tone="onDark"
            shape="square"
            size={52}
          />
        }
      />
      <ButtonRow>
        <Button
          label={t('common.notNow')}
          variant="onDark"
          size="compact"
          onPress={onSkip}
        />
        <Button
          label={t(
            hasDraft ? 'route.next.resumeCheck' : 'route.next.startCheck'
          )}
          size="compact"
          onPress={() => navigation.navigate('TruckCheck', { kind })}
        />
      </ButtonRow>
    </Card>
  );
}
