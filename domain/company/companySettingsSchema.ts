import { type InferType, object, string } from 'yup';

import { resolveTimeZone } from '@/domain/time/resolveTimeZone';
import { shortTextSchema } from '@/domain/validation/shortTextSchema';

/** Error messages are codes, which the form translates. */
export const companySettingsSchema = object({
  name: shortTextSchema.required('name_required'),
  timezone: string()
    .transform((value: unknown) =>
      typeof value === 'string' ? resolveTimeZone(value) : value
    )
    .required('time_zone_invalid'),
  /** An empty string removes the yard. */
  yard_address: shortTextSchema.defined(),
});

export type CompanySettings = InferType<typeof companySettingsSchema>;
