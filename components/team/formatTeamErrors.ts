import { MAX_NAME_LENGTH } from '@/domain/validation/limits';
import type { CommandResponse } from '@/lib/session/sendCommand';
import { t } from '@/translation';

const FIELD_ERROR_CODES = [
  'name_required',
  'phone_invalid',
  'email_invalid',
  'email_in_use',
  'text_too_long',
  'time_zone_invalid',
] as const;

/** Translates an error code of the member, profile or company schema. */
export function formatFieldError(message: string): string {
  const code = FIELD_ERROR_CODES.find((errorCode) => errorCode === message);
  return code
    ? t(`team.errors.${code}`, { limit: MAX_NAME_LENGTH })
    : t('failures.invalid_input');
}

export function formatMemberFailure({
  code,
}: Extract<CommandResponse<'updateMember'>, { ok: false }>): string {
  return t(
    code === 'last_owner' ? 'team.errors.last_owner' : `failures.${code}`
  );
}
