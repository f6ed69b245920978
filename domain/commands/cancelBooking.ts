import { type InferType, object } from 'yup';

import {
  type CancelResult,
  cancelRental,
} from '@/domain/bookings/cancelRental';
import { idSchema } from '@/domain/database/idSchema';
import {
  type CommandContext,
  defineCommand,
} from '@/domain/server/defineCommand';
import { OFFICE_ROLES } from '@/domain/users/types';

const schema = object({ booking_id: idSchema });

export function cancelBooking(
  context: CommandContext,
  input: InferType<typeof schema>
): Promise<CancelResult> {
  return cancelRental(context, input.booking_id, { deleted: false });
}

export const cancelBookingCommand = defineCommand({
  roles: OFFICE_ROLES,
  schema,
  handler: cancelBooking,
});
