import type { CompanyDocument } from '@/domain/database/types';

export const ROLES = ['driver', 'office', 'owner'] as const;
export type Role = (typeof ROLES)[number];

/** The roles that book and dispatch. */
export const OFFICE_ROLES: readonly Role[] = ['office', 'owner'];

export type PushPlatform = 'ios' | 'android';

/** The fields of a `users` document that its user may write. */
export interface UserSettings {
  push_token: string | null;
  push_platform: PushPlatform | null;
  notifications_enabled: boolean;
}

/** `id` is the Firebase Auth uid. */
export interface User extends CompanyDocument, UserSettings {
  role: Role;
  active: boolean;
  full_name: string;
  email: string;
  /** E.164, or an empty string. */
  phone: string;
  /** Server-only: the last `push_token` that was removed from all other users. */
  claimed_push_token?: string | null;
}
