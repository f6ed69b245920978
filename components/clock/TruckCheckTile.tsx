import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconSunrise from '@tabler/icons-react-native/IconSunrise';
import IconSunset2 from '@tabler/icons-react-native/IconSunset2';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { spacing, tones } from '@/constants/theme';
import type { TruckInspectionKind } from '@/domain/inspections/types';
import { formatInstantTime } from '@/domain/time/formatTimes';
import { useData } from '@/hooks/useData';
import { useTodayTruckCheck } from '@/hooks/useTodayTruckCheck';
import { t } from '@/translation';

const PENDING_ICONS = { truck_morning: IconSunrise, truck_eod: IconSunset2 };

interface TruckCheckTileProps {
  kind: TruckInspectionKind;
}

/** Shows whether today's truck check of `kind` is done, and opens a new one. */
export function TruckCheckTile({ kind }: TruckCheckTileProps): ReactElement {
  const navigation = useNavigation();
  const trucks = useData((state) => state.trucks);
  const timeZone = useData((state) => state.company.timezone);
  const check = useTodayTruckCheck(kind);

  const tone = check ? 'success' : 'neutral';
  const name = t(`clock.truckChecks.${kind}`);
  const status = check
    ? [
        check.truck_id && trucks[check.truck_id]?.name,
        formatInstantTime(check.completed_at, timeZone),
      ]
        .filter(Boolean)
        .join(' · ')
    : t('clock.truckChecks.notDone');

  return (
    <Card
      variant="filled"
      tone={tone}
      aria-label={t('clock.truckChecks.label', { name, status })}
      onPress={() => navigation.navigate('TruckCheck', { kind })}
      style={styles.tile}
    >
      <Icon
        source={check ? IconCircleCheck : PENDING_ICONS[kind]}
        size={24}
        color={tones[tone].text}
      />
      <View>
        <AppText
          variant="bodyStrong"
          color={tones[tone].text}
        >
          {name}
        </AppText>
        <AppText
          variant="footnote"
          color={tones[tone].text}
          numberOfLines={3}
        >
          {status}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
});
