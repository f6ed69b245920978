import type { CompanyDocument } from '@/domain/database/types';
import type { StopType } from '@/domain/stops/types';
import type { CalendarDate, Instant, TimeOfDay } from '@/domain/time/types';

export type NotificationKind =
  'assigned' | 'unassigned' | 'open_stop' | 'canceled' | 'moved';

/**
 * Describes the first of `stop_count` stops. It holds no guest data, because
 * its text appears on the Lock Screen.
 */
export interface StopNotification extends CompanyDocument {
  user_id: string;
  kind: NotificationKind;
  stop_id: string;
  stop_count: number;
  stop_type: StopType;
  cart_number: string;
  town: string;
  date: CalendarDate;
  window_start: TimeOfDay;
  window_end: TimeOfDay;
  sent_at: Instant;
  /** Set before the push is sent, so a redelivered trigger sends none. */
  pushed_at: Instant | null;
  /** The only field that the recipient writes. */
  read_at: Instant | null;
}
