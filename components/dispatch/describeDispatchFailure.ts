import { MAX_STOPS_PER_ASSIGNMENT } from '@/domain/validation/limits';
import type { CommandResponse } from '@/lib/session/sendCommand';
import { t } from '@/translation';

type DispatchFailure = Extract<CommandResponse<'assignStops'>, { ok: false }>;

export function describeDispatchFailure(failure: DispatchFailure): string {
  if (failure.code === 'invalid_input' && failure.field === 'stop_ids') {
    return t('dispatch.refusals.too_many_stops', {
      limit: MAX_STOPS_PER_ASSIGNMENT,
    });
  }

  const { code } = failure;
  return code === 'driver_unavailable' || code === 'stops_finished'
    ? t(`dispatch.refusals.${code}`)
    : t(`failures.${code}`);
}
