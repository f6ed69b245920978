import { createAlert } from '@/domain/alerts/createAlert';
import type { AlertDetails } from '@/domain/alerts/types';
import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { applyInspection } from '@/domain/inspections/applyInspection';
import {
  INSPECTION_KIND_BY_STOP_TYPE,
  getUncheckedItems,
  isTruckCheck,
} from '@/domain/inspections/checklists';
import { listCartAlerts } from '@/domain/inspections/listCartAlerts';
import { loadCompletionTarget } from '@/domain/inspections/loadCompletionTarget';
import { notifyOtherDrivers } from '@/domain/inspections/notifyOtherDrivers';
import type { Inspection } from '@/domain/inspections/types';
import { writeCompletion } from '@/domain/inspections/writeCompletion';
import { queryCartHolders } from '@/domain/queries/inspectionQueries';
import type { Trigger } from '@/domain/server/trigger';
import type { Transaction } from '@/domain/services/database';
import type { ServerServices } from '@/domain/services/serverServices';

async function processCartInspection(
  services: ServerServices,
  transaction: Transaction,
  inspection: Inspection
): Promise<AlertDetails[]> {
  const { company_id, stop_id, cart_id } = inspection;
  if (!stop_id || !cart_id) return [];
  const stop = await getCompanyDocument(
    transaction,
    company_id,
    'stops',
    stop_id
  );
  if (!stop || INSPECTION_KIND_BY_STOP_TYPE[stop.type] !== inspection.kind) {
    return [];
  }
  const target = await loadCompletionTarget(transaction, stop, cart_id);
  if (!target) return [];

  const changes = applyInspection(target, inspection);
  const applied = { inspection, target, changes };
  const [cartHolders] = await Promise.all([
    transaction.query(queryCartHolders(company_id, cart_id)),
    writeCompletion(transaction, stop.booking_id, changes),
    notifyOtherDrivers(services, transaction, applied),
  ]);
  return listCartAlerts(applied, cartHolders);
}

async function processTruckCheck(
  transaction: Transaction,
  inspection: Inspection
): Promise<AlertDetails[]> {
  const { id, company_id, truck_id, note } = inspection;
  const failedItems = getUncheckedItems(inspection);
  if (!truck_id || (failedItems.length === 0 && note === '')) return [];
  const truck = await getCompanyDocument(
    transaction,
    company_id,
    'trucks',
    truck_id
  );
  if (!truck) return [];
  return [
    {
      kind: 'truck_problem',
      truck_id,
      inspection_id: id,
      failed_items: failedItems,
      note,
    },
  ];
}

/**
 * Applies an inspection to the shared documents, once. One that refers to
 * another company's documents is stored and has no effect.
 */
export function processInspection(
  services: ServerServices,
  inspectionId: string
): Promise<void> {
  const { database, clock } = services;
  return database.runTransaction(async (transaction) => {
    const storedInspection = await transaction.get('inspections', inspectionId);
    if (!storedInspection || storedInspection.applied_at) return;
    const now = clock.getNow().toISOString();
    transaction.update('inspections', inspectionId, { applied_at: now });

    // A future `status_changed_at` from a wrong phone clock would freeze the cart.
    const inspection =
      storedInspection.completed_at > now
        ? { ...storedInspection, completed_at: now }
        : storedInspection;
    const alerts = isTruckCheck(inspection.kind)
      ? await processTruckCheck(transaction, inspection)
      : await processCartInspection(services, transaction, inspection);
    for (const details of alerts) {
      transaction.set(
        'alerts',
        createAlert(inspection, details, inspection.completed_at)
      );
    }
  });
}

export const processInspectionTrigger: Trigger = {
  collection: 'inspections',
  event: 'created',
  handler: processInspection,
};
