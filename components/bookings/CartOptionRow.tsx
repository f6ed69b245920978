import type { ReactElement } from 'react';

import IconLock from '@tabler/icons-react-native/IconLock';
import IconTool from '@tabler/icons-react-native/IconTool';

import { Badge } from '@/components/ui/Badge';
import { Caption } from '@/components/ui/Caption';
import { OptionRow } from '@/components/ui/OptionRow';
import type { CartOption } from '@/domain/bookings/listCartOptions';
import { formatCalendarDate, formatDateRange } from '@/domain/time/formatDates';
import { t } from '@/translation';

interface CartOptionRowProps {
  option: CartOption;
  role: 'checkbox' | 'radio';
  checked: boolean;
  isLocked: boolean;
  onPress: () => void;
}

export function CartOptionRow({
  option: { cart, availability },
  isLocked,
  ...rowProps
}: CartOptionRowProps): ReactElement {
  function renderAvailability(): ReactElement {
    if (isLocked) {
      return (
        <Badge
          label={t('bookings.picker.checkedIn')}
          icon={IconLock}
          tone="success"
        />
      );
    }
    switch (availability.kind) {
      case 'free':
        return <Caption>{t('common.seats', { count: cart.seats })}</Caption>;
      case 'maintenance':
        return (
          <Badge
            label={t('bookings.picker.maintenance')}
            icon={IconTool}
            tone="warning"
          />
        );
      case 'overdue':
        return (
          <Badge
            label={t('bookings.picker.overdue', {
              date: formatCalendarDate(availability.booking.end_date, 'short'),
            })}
            tone="danger"
          />
        );
      case 'booked':
      case 'turnover':
        return (
          <Badge
            label={t('bookings.picker.booked', {
              dates: formatDateRange(
                availability.booking.start_date,
                availability.booking.end_date
              ),
            })}
            tone="warning"
          />
        );
    }
  }

  return (
    <OptionRow
      {...rowProps}
      label={t('common.cartNumber', { number: cart.number })}
      hint={
        availability.kind === 'turnover'
          ? t('bookings.picker.turnover')
          : undefined
      }
      trailing={renderAvailability()}
      disabled={isLocked}
    />
  );
}
