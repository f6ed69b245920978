import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { useData } from '@/hooks/useData';

import { TruckCheckTile } from './TruckCheckTile';

export function TruckCheckSection(): ReactElement | null {
  const { t } = useTranslation();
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
