import type { ReactNode } from 'react';

import { useStore } from 'zustand';

import { isStandInPushService } from '@/dev/standIns/createStandInPushService';
import { createStopPush } from '@/domain/notifications/stopPush';
import type { StopNotification } from '@/domain/notifications/types';
import type { Session } from '@/lib/session/types';

const MAX_LISTED_COUNT = 3;

function tapPush(notification: StopNotification): void {
  const { deviceStatus, services } = window.cartside;
  deviceStatus.setState({ isForeground: true });
  if (isStandInPushService(services.push)) services.push.emitTap(notification);
}

/** Lists the newest unread notifications as the phone would show their pushes. */
function PushList({ session }: { session: Session }): ReactNode {
  const { notifications, user } = useStore(session.data);
  const unreadNotifications = Object.values(notifications).filter(
    (notification) => notification.read_at === null
  );
  if (!user.notifications_enabled) {
    return <p>Notifications are off in Settings.</p>;
  }
  if (unreadNotifications.length === 0) {
    return <p>No pushes. Assign or publish a stop to send one.</p>;
  }

  return unreadNotifications.slice(0, MAX_LISTED_COUNT).map((notification) => {
    const { title, body } = createStopPush(notification);
    return (
      <div key={notification.id}>
        {title}
        <p style={{ whiteSpace: 'pre-line' }}>{body}</p>
        <button onClick={() => tapPush(notification)}>Tap the push</button>
      </div>
    );
  });
}

export function PushSection(): ReactNode {
  const state = useStore(window.cartside.sessionManager.store);
  if (state.status !== 'active' || state.session.services.isDemo) {
    return <p>Sign in to receive pushes.</p>;
  }
  return <PushList session={state.session} />;
}
