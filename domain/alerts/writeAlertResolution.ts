import type { CommandContext } from '@/domain/server/defineCommand';
import type { Transaction } from '@/domain/services/database';

import type { Alert } from './types';

/** Resolves `alert` as the caller. An earlier resolution is kept. */
export function writeAlertResolution(
  { caller, clock }: CommandContext,
  transaction: Transaction,
  alert: Alert
): void {
  if (alert.resolved_at !== null) return;
  transaction.update('alerts', alert.id, {
    resolved_at: clock.getNow().toISOString(),
    resolved_by: caller.id,
  });
}
