import { createCompanyQuery } from '@/domain/database/query';
import type { Transaction } from '@/domain/services/database';
import type { User } from '@/domain/users/types';

import { isShiftOpen } from './shiftTimes';
import { writeShift } from './writeShift';

/** Closes and flags the open shifts of `user`, who can no longer clock out. */
export async function closeUserOpenShifts(
  transaction: Transaction,
  user: Pick<User, 'id' | 'company_id'>,
  now: Date
): Promise<void> {
  // `open` is missing until the shift's trigger has run.
  const shifts = await transaction.query(
    createCompanyQuery('shifts', user.company_id, [
      ['user_id', '==', user.id],
      ['clock_out', '==', null],
    ])
  );
  for (const shift of shifts.filter(isShiftOpen)) {
    await writeShift(
      transaction,
      {
        ...shift,
        closure: { reason: 'deactivated', closed_at: now.toISOString() },
      },
      now
    );
  }
}
