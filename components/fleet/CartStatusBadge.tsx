import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { getFleetStatus } from '@/domain/fleet/fleetStatus';
import type { Cart } from '@/domain/fleet/types';

import { CART_STATUS_STYLES } from './cartStatusStyles';

interface CartStatusBadgeProps {
  cart: Cart;
}

export function CartStatusBadge({ cart }: CartStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const status = getFleetStatus(cart);

  return (
    <Badge
      label={t(`fleet.status.${status}`)}
      tone={CART_STATUS_STYLES[status].tone}
    />
  );
}
