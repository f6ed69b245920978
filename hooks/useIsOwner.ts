import { useData } from './useData';

export function useIsOwner(): boolean {
  return useData((state) => state.user.role === 'owner');
}
