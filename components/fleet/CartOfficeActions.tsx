import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconRestore from '@tabler/icons-react-native/IconRestore';
import IconTool from '@tabler/icons-react-native/IconTool';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { RoundAction } from '@/components/ui/RoundAction';
import { presentToast } from '@/components/ui/presentToast';
import { spacing } from '@/constants/theme';
import type { Cart } from '@/domain/fleet/types';
import { useCommand } from '@/hooks/useCommand';
import { t } from '@/translation';

import { MaintenanceSheet } from './MaintenanceSheet';

interface CartOfficeActionsProps {
  cart: Cart;
  hasBookings: boolean;
}

export function CartOfficeActions({
  cart,
  hasBookings,
}: CartOfficeActionsProps): ReactElement {
  const navigation = useNavigation();
  const { execute, isPending } = useCommand('setCartRetired');
  const [overlay, setOverlay] = useState<'maintenance' | 'retire' | null>(null);
  const { number } = cart;

  function closeOverlay(): void {
    setOverlay(null);
  }

  function confirmRetirement(): void {
    if (hasBookings) {
      presentToast({ title: t('fleet.retire.inUse'), tone: 'warning' });
    } else {
      setOverlay('retire');
    }
  }

  async function saveRetired(retired: boolean): Promise<void> {
    const response = await execute({ cart_id: cart.id, retired });
    closeOverlay();
    if (response.ok) {
      return presentToast({
        title: t(retired ? 'fleet.retire.done' : 'fleet.retire.restored', {
          number,
        }),
      });
    }
    presentToast({
      title:
        response.code === 'cart_in_use'
          ? t('fleet.retire.inUse')
          : t(`failures.${response.code}`),
      tone: 'danger',
    });
  }

  return (
    <View style={styles.row}>
      <RoundAction
        icon={IconPencil}
        label={t('common.edit')}
        onPress={() => navigation.navigate('CartForm', { cartId: cart.id })}
      />
      <RoundAction
        icon={IconTool}
        label={t(
          cart.status === 'maintenance'
            ? 'fleet.detail.repaired'
            : 'fleet.status.maintenance'
        )}
        disabled={cart.retired}
        onPress={() => setOverlay('maintenance')}
      />
      {cart.retired ? (
        <RoundAction
          icon={IconRestore}
          label={t('fleet.retire.restore')}
          disabled={isPending}
          onPress={() => saveRetired(false)}
        />
      ) : (
        <RoundAction
          icon={IconArchive}
          label={t('fleet.retire.short')}
          onPress={confirmRetirement}
        />
      )}
      {overlay === 'maintenance' && (
        <MaintenanceSheet
          cartId={cart.id}
          onClose={closeOverlay}
        />
      )}
      <ConfirmDialog
        visible={overlay === 'retire'}
        destructive
        icon={IconArchive}
        title={t('fleet.retire.title', { number })}
        message={t('fleet.retire.message')}
        confirmLabel={t('fleet.retire.action')}
        loading={isPending}
        onConfirm={() => saveRetired(true)}
        onCancel={closeOverlay}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
