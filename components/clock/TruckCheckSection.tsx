import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { TruckCheckTile } from './TruckCheckTile';

export function TruckCheckSection(): ReactElement | null {
  const hasTruck = useData((state) =>
    Object.values(state.trucks).some((truck) => !truck.retired)
  );
  if (!hasTruck) return null;

  return (
    <>
      <SectionHeader title={t('clock.truckChecks.title')} />
      <View style={styles.tiles}>
        <TruckCheckTile kind="truck_morning" />
        <TruckCheckTile kind="truck_eod" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
});
