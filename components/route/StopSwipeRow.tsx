import type { ReactElement, ReactNode } from 'react';

import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import IconPlus from '@tabler/icons-react-native/IconPlus';

import {
  type SwipeAccessibilityProps,
  type SwipeAction,
  SwipeRow,
} from '@/components/ui/SwipeRow';
import type { Stop, StopStatus } from '@/domain/stops/types';
import { t } from '@/translation';

import type { StopOwnership } from './useStopOwnership';

export interface SwipeableStopProps extends SwipeAccessibilityProps {
  stop: Stop;
  isPending?: boolean;
}

interface StopSwipeRowProps {
  stop: Stop;
  ownership: StopOwnership;
  children: (stopProps: SwipeableStopProps) => ReactNode;
}

/** Adds Take to an open stop, and Give back to an assigned one. */
export function StopSwipeRow({
  stop,
  ownership,
  children,
}: StopSwipeRowProps): ReactElement {
  const isPending = ownership.pendingStopIds.includes(stop.id);
  const actions: Partial<Record<StopStatus, SwipeAction>> = {
    open: {
      label: t('route.take'),
      icon: IconPlus,
      onPress: () => ownership.takeStop(stop.id),
    },
    assigned: {
      label: t('route.giveBack'),
      icon: IconArrowBackUp,
      tone: 'warning',
      onPress: () => ownership.giveBackStop(stop.id),
    },
  };

  return (
    <SwipeRow
      itemId={stop.id}
      action={actions[stop.status] ?? null}
    >
      {(accessibilityProps) =>
        children({ stop, isPending, ...accessibilityProps })
      }
    </SwipeRow>
  );
}
