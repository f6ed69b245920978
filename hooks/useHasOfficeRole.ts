import { OFFICE_ROLES } from '@/domain/users/types';

import { useData } from './useData';

export function useHasOfficeRole(): boolean {
  return useData((state) => OFFICE_ROLES.includes(state.user.role));
}
