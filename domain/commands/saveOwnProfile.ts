import {
  type CommandContext,
  defineCommand,
} from '@/domain/server/defineCommand';
import {
  type ProfileDetails,
  profileDetailsSchema,
} from '@/domain/users/memberSchemas';
import { ROLES } from '@/domain/users/types';

/** Changes the caller's name and phone. */
async function saveOwnProfile(
  { caller, database }: CommandContext,
  { full_name, phone }: ProfileDetails
): Promise<{ ok: true }> {
  await database.runTransaction(async (transaction) =>
    transaction.update('users', caller.id, { full_name, phone })
  );
  return { ok: true };
}

export const saveOwnProfileCommand = defineCommand({
  roles: ROLES,
  schema: profileDetailsSchema,
  handler: saveOwnProfile,
});
