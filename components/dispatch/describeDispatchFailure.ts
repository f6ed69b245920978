import { MAX_STOPS_PER_ASSIGNMENT } from '@/domain/validation/limits';
import type { CommandResponse } from '@/lib/session/sendCommand';
import { translator } from '@/translation';

type DispatchFailure = Extract<CommandResponse<'assignStops'>, { ok: false }>;

export function describeDispatchFailure(failure: DispatchFailure): string {
  if (failure.code === 'invalid_input' && failure.field === 'stop_ids') {
    return translator.t('dispatch.refusals.too_many_stops', {
      limit: MAX_STOPS_PER_ASSIGNMENT,
    });
  }

  const { code } = failure;
  return code === 'driver_unavailable' || code === 'stops_finished'
    ? translator.t(`dispatch.refusals.${code}`)
    : translator.t(`failures.${code}`);
}
