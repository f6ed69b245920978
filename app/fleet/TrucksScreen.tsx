import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconTruck from '@tabler/icons-react-native/IconTruck';
import IconTruckOff from '@tabler/icons-react-native/IconTruckOff';

import { TruckSheet } from '@/components/fleet/TruckSheet';
import { LoadGuard } from '@/components/shell/LoadGuard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { StackScreen } from '@/components/ui/StackScreen';
import { spacing } from '@/constants/theme';
import { sortTrucks } from '@/domain/fleet/sortTrucks';
import type { Truck } from '@/domain/fleet/types';
import { useData } from '@/hooks/useData';
import { useDataLoadState } from '@/hooks/useDataLoadState';
import { t } from '@/translation';

export function TrucksScreen(): ReactElement {
  const navigation = useNavigation();
  const loadState = useDataLoadState();
  const trucks = sortTrucks(Object.values(useData((state) => state.trucks)));
  const [sheet, setSheet] = useState<{ truck?: Truck } | null>(null);

  return (
    <StackScreen
      title={t('fleet.trucks.title')}
      footer={
        <Button
          label={t('fleet.trucks.add')}
          icon={IconPlus}
          onPress={() => setSheet({})}
        />
      }
    >
      <LoadGuard {...loadState}>
        {trucks.length === 0 && (
          <EmptyState
            icon={IconTruck}
            title={t('fleet.trucks.emptyTitle')}
            message={t('fleet.trucks.emptyMessage')}
          />
        )}
        {trucks.map((truck) => (
          <Card
            key={truck.id}
            style={styles.card}
          >
            <View style={styles.row}>
              <ListRow
                icon={truck.retired ? IconTruckOff : IconTruck}
                title={truck.name}
                subtitle={t(
                  truck.retired
                    ? 'fleet.status.retired'
                    : 'fleet.trucks.viewChecks'
                )}
                onPress={() =>
                  navigation.navigate('TruckChecks', { truckId: truck.id })
                }
              />
            </View>
            <IconButton
              icon={IconPencil}
              label={t('fleet.trucks.editNamed', { name: truck.name })}
              onPress={() => setSheet({ truck })}
            />
          </Card>
        ))}
      </LoadGuard>
      {sheet && (
        <TruckSheet
          truck={sheet.truck}
          onClose={() => setSheet(null)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: { flex: 1 },
});
