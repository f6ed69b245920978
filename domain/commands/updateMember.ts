import { type InferType, string } from 'yup';

import { idSchema } from '@/domain/database/idSchema';
import {
  type CommandContext,
  defineCommand,
} from '@/domain/server/defineCommand';
import {
  type MemberChangeResult,
  commitMemberChange,
} from '@/domain/users/commitMemberChange';
import { profileDetailsSchema } from '@/domain/users/memberSchemas';
import { ROLES } from '@/domain/users/types';

const schema = profileDetailsSchema.shape({
  user_id: idSchema,
  /** Optional, so that a name edit cannot undo another owner's role change. */
  role: string().oneOf(ROLES),
});

/** Changes a member's name, phone and role. A new role resets the notification preference. */
export function updateMember(
  context: CommandContext,
  { user_id: userId, role, ...profile }: InferType<typeof schema>
): Promise<MemberChangeResult> {
  return commitMemberChange(context, userId, (member) =>
    role && role !== member.role
      ? { ...profile, role, notifications_enabled: role === 'driver' }
      : profile
  );
}

export const updateMemberCommand = defineCommand({
  roles: ['owner'],
  schema,
  handler: updateMember,
});
