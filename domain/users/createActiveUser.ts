import type { User } from './types';

/** Returns the `users` document of a new member. */
export function createActiveUser(
  fields: Pick<
    User,
    'id' | 'company_id' | 'role' | 'full_name' | 'email' | 'phone'
  >
): User {
  return {
    ...fields,
    active: true,
    push_token: null,
    push_platform: null,
    notifications_enabled: fields.role === 'driver',
  };
}
