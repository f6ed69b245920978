import type { Company } from '@/domain/company/types';
import type { User } from '@/domain/users/types';

/** What the phone stores about the signed-in user, to launch without a network. */
export interface Profile {
  user: User;
  company: Company;
}
