import type { User } from './types';

function isActiveOwner(user: User): boolean {
  return user.active && user.role === 'owner';
}

/** `users` must include every active owner of the company. */
export function isLastOwner(member: User, users: readonly User[]): boolean {
  return (
    isActiveOwner(member) &&
    !users.some((user) => user.id !== member.id && isActiveOwner(user))
  );
}
