import { boolean, object } from 'yup';

import { idSchema } from '@/domain/database/idSchema';
import {
  type CommandContext,
  defineCommand,
} from '@/domain/server/defineCommand';
import {
  type MemberChangeResult,
  commitMemberChange,
} from '@/domain/users/commitMemberChange';

/** Deactivates or reactivates a member. Rules and commands read `active` on every request. */
export function setMemberActive(
  context: CommandContext,
  { user_id: userId, active }: { user_id: string; active: boolean }
): Promise<MemberChangeResult> {
  // The rules do not let a deactivated user's phone remove its own push token.
  return commitMemberChange(context, userId, () =>
    active ? { active } : { active, push_token: null, push_platform: null }
  );
}

export const setMemberActiveCommand = defineCommand({
  roles: ['owner'],
  schema: object({ user_id: idSchema, active: boolean().required() }),
  handler: setMemberActive,
});
