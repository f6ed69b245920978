import { type ReactElement, useState } from 'react';

import IconArrowsExchange from '@tabler/icons-react-native/IconArrowsExchange';

import { Badge } from '@/components/ui/Badge';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ItemList } from '@/components/ui/ItemList';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { OptionRow } from '@/components/ui/OptionRow';
import { SearchField } from '@/components/ui/SearchField';
import { compareCartNumbers } from '@/domain/fleet/compareCartNumbers';
import type { Cart } from '@/domain/fleet/types';
import { createCartMatcher } from '@/domain/search/createCartMatcher';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import type { DraftEditor } from './useDraftEditor';

interface InspectedCartSheetProps {
  editor: DraftEditor;
  plannedCart: Cart;
  onClose: () => void;
}

/** Lists the carts, the stop's own first. Any other needs a confirmation. */
export function InspectedCartSheet({
  editor: { draft, changeDraft },
  plannedCart,
  onClose,
}: InspectedCartSheetProps): ReactElement {
  const carts = useData((state) => state.carts);
  const [searchText, setSearchText] = useState('');
  const [unconfirmedCart, setUnconfirmedCart] = useState<Cart | null>(null);
  const otherCarts = Object.values(carts)
    .filter((cart) => !cart.retired && cart.id !== plannedCart.id)
    .sort((left, right) => compareCartNumbers(left.number, right.number));

  function applyCart(cart: Cart): void {
    changeDraft({
      cart_id: cart.id,
      cart_confirmed: cart.id !== plannedCart.id,
    });
    onClose();
  }

  function renderCart({ item: cart }: { item: Cart }): ReactElement {
    const isPlanned = cart.id === plannedCart.id;
    return (
      <OptionRow
        role="radio"
        label={t('common.cartNumber', { number: cart.number })}
        hint={`${t('common.seats', { count: cart.seats })} · ${t(`fleet.status.${cart.status}`)}`}
        trailing={
          isPlanned && (
            <Badge
              tone="accent"
              label={t('inspections.cart.booked')}
            />
          )
        }
        checked={cart.id === draft.cart_id}
        onPress={() => (isPlanned ? applyCart(cart) : setUnconfirmedCart(cart))}
      />
    );
  }

  return (
    <>
      <BottomSheet
        visible
        layout="fill"
        title={t('inspections.cart.pickerTitle')}
        onClose={onClose}
        toolbar={
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('inspections.cart.searchPlaceholder')}
          />
        }
      >
        <ItemList
          variant="options"
          data={[plannedCart, ...otherCarts].filter(
            createCartMatcher(searchText)
          )}
          keyExtractor={(cart) => cart.id}
          renderItem={renderCart}
          ListEmptyComponent={
            <NoResultsState
              query={searchText}
              onClear={() => setSearchText('')}
            />
          }
        />
      </BottomSheet>
      {unconfirmedCart && (
        <ConfirmDialog
          visible
          icon={IconArrowsExchange}
          title={t('inspections.cart.confirmTitle', {
            number: unconfirmedCart.number,
          })}
          message={t(
            `inspections.cart.confirmMessage.${draft.kind === 'checkin' ? 'dropoff' : 'pickup'}`,
            {
              number: unconfirmedCart.number,
              plannedNumber: plannedCart.number,
            }
          )}
          confirmLabel={t('inspections.cart.confirm', {
            number: unconfirmedCart.number,
          })}
          onConfirm={() => applyCart(unconfirmedCart)}
          onCancel={() => setUnconfirmedCart(null)}
        />
      )}
    </>
  );
}
