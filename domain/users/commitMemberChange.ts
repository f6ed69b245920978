import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { isActiveDriver } from '@/domain/dispatch/assignment';
import { notifyOpenStops } from '@/domain/notifications/writeNotifications';
import {
  queryDriverUnfinishedStops,
  queryOwners,
} from '@/domain/queries/teamQueries';
import {
  type CommandContext,
  NOT_FOUND,
  type NotFound,
} from '@/domain/server/defineCommand';
import type { Transaction } from '@/domain/services/database';
import { closeUserOpenShifts } from '@/domain/shifts/closeUserOpenShifts';
import { compareStopsBySequence } from '@/domain/stops/routeOrder';
import { createOpenStop } from '@/domain/stops/stopStatus';
import { addCalendarDays } from '@/domain/time/calendarDates';
import { getCompanyDate } from '@/domain/time/companyTime';

import { isLastOwner } from './isLastOwner';
import type { User } from './types';

export type MemberChangeResult =
  { ok: true } | { ok: false; code: 'last_owner' } | NotFound;

async function reopenDriverStops(
  context: CommandContext,
  transaction: Transaction,
  driverId: string
): Promise<void> {
  const { caller, clock, company } = context;
  const stops = await transaction.query(
    queryDriverUnfinishedStops(company.id, driverId)
  );
  const openStops = stops.sort(compareStopsBySequence).map(createOpenStop);
  openStops.forEach((stop) => transaction.set('stops', stop));

  // Route lists open stops only until tomorrow.
  const tomorrow = addCalendarDays(
    getCompanyDate(clock.getNow(), company.timezone),
    1
  );
  await notifyOpenStops(context, transaction, {
    stops: openStops.filter((stop) => stop.date <= tomorrow),
    excludedUserId: caller.id,
    previousDriverIds: [driverId],
  });
}

/**
 * Updates a member with the fields that `getFields` returns. A driver who is
 * deactivated or gets another role loses their unfinished stops and open shift.
 */
export function commitMemberChange(
  context: CommandContext,
  userId: string,
  getFields: (member: User) => Partial<User>
): Promise<MemberChangeResult> {
  const { clock, company, database } = context;
  return database.runTransaction<MemberChangeResult>(async (transaction) => {
    const member = await getCompanyDocument(
      transaction,
      company.id,
      'users',
      userId
    );
    if (!member) return NOT_FOUND;
    const fields = getFields(member);
    const changedMember = { ...member, ...fields };

    // Reading the owners in the transaction serializes concurrent demotions.
    const owners = await transaction.query(queryOwners(company.id));
    if (isLastOwner(member, owners) && !isLastOwner(changedMember, owners)) {
      return { ok: false, code: 'last_owner' };
    }

    transaction.update('users', member.id, fields);
    if (isActiveDriver(member) && !isActiveDriver(changedMember)) {
      await reopenDriverStops(context, transaction, member.id);
      await closeUserOpenShifts(transaction, member, clock.getNow());
    }
    return { ok: true };
  });
}
