import { MAX_NOTE_LENGTH } from '@/domain/validation/limits';

import type { Inspection } from './types';

export function hasProblemReport({
  problems,
  note,
}: Pick<Inspection, 'problems' | 'note'>): boolean {
  return problems.length > 0 || note.trim() !== '';
}

export function isNoteTooLong(note: string): boolean {
  return note.trim().length > MAX_NOTE_LENGTH;
}
