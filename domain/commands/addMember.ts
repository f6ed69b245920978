import {
  type CommandContext,
  defineCommand,
} from '@/domain/server/defineCommand';
import { createActiveUser } from '@/domain/users/createActiveUser';
import {
  type MemberDetails,
  memberDetailsSchema,
} from '@/domain/users/memberSchemas';
import { provisionAccount } from '@/domain/users/provisionAccount';
import type { User } from '@/domain/users/types';

type AddMemberResult =
  | { ok: true; user_id: string }
  | { ok: false; code: 'already_member'; user_id: string }
  | { ok: false; code: 'email_in_use' };

function isRepeatedRequest(member: User, input: MemberDetails): boolean {
  return (
    member.active &&
    member.role === input.role &&
    member.full_name === input.full_name &&
    member.phone === input.phone
  );
}

/**
 * Adds a member whose password nobody knows. The Admin SDK sends no mail, so
 * the caller's phone requests the password reset email afterwards.
 */
export async function addMember(
  context: CommandContext,
  input: MemberDetails
): Promise<AddMemberResult> {
  const { company, database } = context;
  const userId = await provisionAccount(context, input.email);

  return database.runTransaction<AddMemberResult>(async (transaction) => {
    const member = await transaction.get('users', userId);
    if (!member) {
      transaction.set(
        'users',
        createActiveUser({ ...input, id: userId, company_id: company.id })
      );
      return { ok: true, user_id: userId };
    }
    if (member.company_id !== company.id) {
      return { ok: false, code: 'email_in_use' };
    }
    return isRepeatedRequest(member, input)
      ? { ok: true, user_id: userId }
      : { ok: false, code: 'already_member', user_id: userId };
  });
}

export const addMemberCommand = defineCommand({
  roles: ['owner'],
  schema: memberDetailsSchema,
  handler: addMember,
});
