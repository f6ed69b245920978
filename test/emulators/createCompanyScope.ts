import { randomBytes } from 'node:crypto';

import { getCompanyDate } from '@/domain/time/companyTime';

const REFERENCE_KEY_PATTERN = /^(?!file_id|upload_)(id|.*_ids?|.*_by)$/;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d(T.*Z)?$/;

/**
 * Maps fixed test data to data for the shared emulators, which use the real
 * clock: ids and emails get a unique prefix, and `documentDate` becomes today.
 */
export function createCompanyScope(documentDate, timezone) {
  const prefix = `t${randomBytes(5).toString('hex')}-`;
  const today = getCompanyDate(new Date(), timezone);
  const offsetMs = Date.parse(today) - Date.parse(documentDate);

  function getId(id) {
    return id.startsWith(prefix) ? id : prefix + id;
  }

  function getDate(dateOrInstant) {
    return new Date(Date.parse(dateOrInstant) + offsetMs)
      .toISOString()
      .slice(0, dateOrInstant.length);
  }

  function scopeValue(value, key = '') {
    if (Array.isArray(value)) return value.map((item) => scopeValue(item, key));
    if (typeof value === 'object' && value !== null) {
      return Object.fromEntries(
        Object.entries(value).map(([field, item]) => [
          field,
          scopeValue(item, field),
        ])
      );
    }
    if (typeof value !== 'string') return value;
    if (key === 'email' || REFERENCE_KEY_PATTERN.test(key)) return getId(value);
    return DATE_PATTERN.test(value) ? getDate(value) : value;
  }

  return { today, getId, getDate, scopeValue: (value) => scopeValue(value) };
}
