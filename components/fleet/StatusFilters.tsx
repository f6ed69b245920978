import type { ReactElement } from 'react';

import { ChipScroller } from '@/components/ui/ChipScroller';
import { FilterChip } from '@/components/ui/FilterChip';
import { type FleetStatus, filterCarts } from '@/domain/fleet/fleetStatus';
import { CART_STATUSES, type Cart } from '@/domain/fleet/types';
import { t } from '@/translation';

import { CART_STATUS_STYLES } from './cartStatusStyles';

export interface StatusFilterProps {
  /** Every cart of the company, in display order. */
  carts: Cart[];
  status: FleetStatus | null;
  onStatusChange: (status: FleetStatus | null) => void;
}

/** Pressing the selected status clears the filter. */
export function StatusFilters({
  carts,
  status,
  onStatusChange,
  variant,
}: StatusFilterProps & { variant?: 'floating' }): ReactElement {
  const showsRetired =
    status === 'retired' || carts.some((cart) => cart.retired);
  const options: readonly FleetStatus[] = showsRetired
    ? [...CART_STATUSES, 'retired']
    : CART_STATUSES;

  return (
    <ChipScroller>
      {options.map((option) => (
        <FilterChip
          key={option}
          label={`${t(`fleet.status.${option}`)} ${filterCarts(carts, option).length}`}
          dotColor={CART_STATUS_STYLES[option].markerColor}
          selected={option === status}
          variant={variant}
          onPress={() => onStatusChange(option === status ? null : option)}
        />
      ))}
    </ChipScroller>
  );
}
