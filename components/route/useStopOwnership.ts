import { useState } from 'react';

import { presentToast } from '@/components/ui/presentToast';
import { useSession } from '@/contexts/sessionContext';
import { type CommandResponse, sendCommand } from '@/lib/session/sendCommand';
import type { SessionCore } from '@/lib/session/types';
import { t } from '@/translation';

type OwnershipCommand = 'claimStop' | 'releaseStop';
type FailureCode = Extract<
  CommandResponse<'claimStop'> | CommandResponse<'releaseStop'>,
  { ok: false }
>['code'];

export interface StopOwnership {
  pendingStopIds: readonly string[];
  takeStop: (stopId: string) => void;
  giveBackStop: (stopId: string) => void;
}

function showFailure(code: FailureCode): void {
  switch (code) {
    case 'stop_already_claimed':
    case 'stop_arrived':
    case 'stop_canceled':
    case 'stop_done':
    case 'stop_reassigned':
      return presentToast({
        title: t(`route.refusal.${code}.title`),
        message: t(`route.refusal.${code}.message`),
        tone: 'warning',
      });
    default:
      return presentToast({
        title: t(`failures.${code}`),
        tone: 'danger',
      });
  }
}

/** The server refuses to release an arrived stop until it has the `arrival_undone` event. */
async function sendStopEvents(
  { outbox }: SessionCore,
  stopId: string
): Promise<void> {
  const hasPendingEvent = outbox.store
    .getState()
    .entries.some(
      ({ status, record }) =>
        status === 'pending' &&
        record.kind === 'stop_event' &&
        record.event.stop_id === stopId
    );
  if (hasPendingEvent) await outbox.sendPending();
}

/** Takes and gives back stops, and shows each result as a toast. */
export function useStopOwnership(): StopOwnership {
  const session = useSession();
  const [pendingStopIds, setPendingStopIds] = useState<string[]>([]);

  async function runCommand(
    name: OwnershipCommand,
    stopId: string
  ): Promise<void> {
    if (pendingStopIds.includes(stopId)) return;
    setPendingStopIds((ids) => [...ids, stopId]);
    await sendStopEvents(session, stopId);
    const response = await sendCommand(session.services, name, {
      stop_id: stopId,
    });
    setPendingStopIds((ids) => ids.filter((id) => id !== stopId));

    if (response.ok) {
      presentToast({ title: t(`route.success.${name}`) });
    } else {
      showFailure(response.code);
    }
  }

  return {
    pendingStopIds,
    takeStop: (stopId) => void runCommand('claimStop', stopId),
    giveBackStop: (stopId) => void runCommand('releaseStop', stopId),
  };
}
