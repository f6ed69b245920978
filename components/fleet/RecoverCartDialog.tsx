import type { ReactElement } from 'react';

import IconHomeCheck from '@tabler/icons-react-native/IconHomeCheck';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { presentToast } from '@/components/ui/presentToast';
import { useCommand } from '@/hooks/useCommand';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

interface RecoverCartDialogProps {
  cartId: string;
  onClose: () => void;
  onSaved?: () => void;
}

/** Confirms that a cart with no pickup left is back. Open while it is mounted. */
export function RecoverCartDialog({
  cartId,
  onClose,
  onSaved,
}: RecoverCartDialogProps): ReactElement {
  const cart = useData((state) => state.carts[cartId]);
  const { execute, isPending } = useCommand('setCartStatus');
  const number = cart?.number ?? '';

  async function recoverCart(): Promise<void> {
    const response = await execute({
      cart_id: cartId,
      status: cart?.status === 'maintenance' ? 'maintenance' : 'available',
      is_recovered: true,
    });
    if (!response.ok) {
      return presentToast({
        title: t(`failures.${response.code}`),
        tone: 'danger',
      });
    }

    presentToast({ title: t('fleet.recover.done', { number }) });
    onSaved?.();
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      icon={IconHomeCheck}
      title={t('fleet.recover.title', { number })}
      message={t('fleet.recover.message')}
      confirmLabel={t('fleet.recover.action')}
      loading={isPending}
      onConfirm={recoverCart}
      onCancel={onClose}
    />
  );
}
