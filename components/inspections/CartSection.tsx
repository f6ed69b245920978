import { type ReactElement, useState } from 'react';

import IconArrowsExchange from '@tabler/icons-react-native/IconArrowsExchange';

import { CartTile } from '@/components/stops/CartTile';
import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { ListRow } from '@/components/ui/ListRow';
import type { Cart } from '@/domain/fleet/types';
import { t } from '@/translation';

import { InspectedCartSheet } from './InspectedCartSheet';
import { StepSection } from './StepSection';
import type { DraftEditor } from './useDraftEditor';

interface CartSectionProps {
  editor: DraftEditor;
  cart: Cart;
  plannedCart: Cart;
  guestName: string | undefined;
}

export function CartSection({
  editor,
  cart,
  plannedCart,
  guestName,
}: CartSectionProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const isPlannedCart = cart.id === plannedCart.id;

  return (
    <StepSection
      step="subject"
      progress={editor.progress}
      title={t('inspections.steps.cart')}
    >
      <ListRow
        leading={<CartTile number={cart.number} />}
        title={t('common.seats', { count: cart.seats })}
        trailing={
          <Button
            label={t('common.change')}
            aria-label={t('inspections.cart.change')}
            variant="secondary"
            size="compact"
            onPress={() => setIsPicking(true)}
          />
        }
      >
        {isPlannedCart && guestName ? (
          <Caption numberOfLines={2}>
            {t('inspections.cart.bookedFor', { guest: guestName })}
          </Caption>
        ) : null}
        {!isPlannedCart && editor.progress.subject && (
          <BadgeRow>
            <Badge
              tone="warning"
              icon={IconArrowsExchange}
              label={t('inspections.cart.insteadOf', {
                number: plannedCart.number,
              })}
            />
          </BadgeRow>
        )}
      </ListRow>
      {!editor.progress.subject && (
        <Banner
          tone="warning"
          title={t('inspections.cart.planChanged', {
            number: plannedCart.number,
          })}
          action={{
            label: t('inspections.cart.keep', { number: cart.number }),
            variant: 'onFill',
            onPress: () => editor.changeDraft({ cart_confirmed: true }),
          }}
        />
      )}
      {isPicking && (
        <InspectedCartSheet
          editor={editor}
          plannedCart={plannedCart}
          onClose={() => setIsPicking(false)}
        />
      )}
    </StepSection>
  );
}
