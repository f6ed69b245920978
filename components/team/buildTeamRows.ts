import {
  normalizeSearchText,
  splitSearchWords,
} from '@/domain/search/normalizeSearchText';
import type { User } from '@/domain/users/types';
import { t } from '@/translation';

const SECTIONS = ['drivers', 'office', 'deactivated'] as const;
type TeamSection = (typeof SECTIONS)[number];

export type TeamRow = User | { id: TeamSection; memberCount: number };

function getSection({ active, role }: User): TeamSection {
  if (!active) return 'deactivated';
  return role === 'driver' ? 'drivers' : 'office';
}

/** Returns the members that match `searchText`, sorted by name under section headers. */
export function buildTeamRows(
  users: readonly User[],
  searchText: string
): TeamRow[] {
  const searchWords = splitSearchWords(searchText);
  const matchingUsers = users
    .filter(({ full_name, email, phone, role }) => {
      const text = normalizeSearchText(
        [full_name, email, phone, t(`common.roles.${role}`)].join(' ')
      );
      return searchWords.every((word) => text.includes(word));
    })
    .sort((left, right) => left.full_name.localeCompare(right.full_name));

  return SECTIONS.flatMap((section) => {
    const members = matchingUsers.filter(
      (user) => getSection(user) === section
    );
    return members.length > 0
      ? [{ id: section, memberCount: members.length }, ...members]
      : [];
  });
}
