import { type ReactElement, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconDots from '@tabler/icons-react-native/IconDots';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconTruck from '@tabler/icons-react-native/IconTruck';
import IconVideo from '@tabler/icons-react-native/IconVideo';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { t } from '@/translation';

export function ManageFleetButton(): ReactElement {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openScreen(name: 'CartForm' | 'Trucks' | 'TruckChecks'): void {
    setIsOpen(false);
    navigation.navigate(name);
  }

  return (
    <>
      <IconButton
        icon={IconDots}
        label={t('fleet.manage')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t('fleet.manage')}
        onClose={() => setIsOpen(false)}
      >
        <ListRow
          icon={IconPlus}
          title={t('fleet.addCarts')}
          subtitle={t('fleet.addCartsHint')}
          onPress={() => openScreen('CartForm')}
        />
        <ListRow
          icon={IconTruck}
          title={t('fleet.trucks.title')}
          subtitle={t('fleet.trucksHint')}
          onPress={() => openScreen('Trucks')}
        />
        <ListRow
          icon={IconVideo}
          title={t('evidence.truckChecks.title')}
          subtitle={t('fleet.truckChecksHint')}
          onPress={() => openScreen('TruckChecks')}
        />
      </BottomSheet>
    </>
  );
}
