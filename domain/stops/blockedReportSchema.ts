import { type InferType, object, string } from 'yup';

import { MAX_NOTE_LENGTH } from '@/domain/validation/limits';

import { BLOCKED_REASONS } from './types';

export const blockedReportSchema = object({
  reason: string().oneOf(BLOCKED_REASONS).required(),
  note: string()
    .trim()
    .max(MAX_NOTE_LENGTH)
    .defined()
    .when('reason', { is: 'other', then: (schema) => schema.required() }),
});

export type BlockedReport = InferType<typeof blockedReportSchema>;
