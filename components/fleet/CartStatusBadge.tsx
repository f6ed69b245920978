import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { getFleetStatus } from '@/domain/fleet/fleetStatus';
import type { Cart } from '@/domain/fleet/types';
import { t } from '@/translation';

import { CART_STATUS_STYLES } from './cartStatusStyles';

interface CartStatusBadgeProps {
  cart: Cart;
}

export function CartStatusBadge({ cart }: CartStatusBadgeProps): ReactElement {
  const status = getFleetStatus(cart);

  return (
    <Badge
      label={t(`fleet.status.${status}`)}
      tone={CART_STATUS_STYLES[status].tone}
    />
  );
}
