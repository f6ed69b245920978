import { shallow } from 'zustand/vanilla/shallow';

import type { AuthService } from '@/lib/services/authService';
import type { Unsubscribe } from '@/lib/services/types';

import type { Profile } from './profile';
import type { SessionCore, SignOutReason } from './types';

interface AccountHandlers {
  onAccessEnd(reason: SignOutReason): void;
  onProfileChange(profile: Profile): void;
  onRoleChange(profile: Profile): void;
}

/** Reports the server's changes to the account that `session` was opened with. */
export function watchAccount(
  auth: AuthService,
  session: SessionCore,
  initialProfile: Profile,
  handlers: AccountHandlers
): Unsubscribe {
  let profile = initialProfile;

  function compareProfile({ user, company }: Profile): void {
    if (shallow(user, profile.user) && shallow(company, profile.company)) {
      return;
    }
    profile = { user, company };
    if (!user.active) return handlers.onAccessEnd('deactivated');

    handlers.onProfileChange(profile);
    if (user.role !== initialProfile.user.role) handlers.onRoleChange(profile);
  }

  // The server can answer while the session is still opening.
  compareProfile(session.data.getState());
  const unsubscribeData = session.data.subscribe(compareProfile);
  const unsubscribeAuth = auth.subscribeToUserId((userId) => {
    if (userId !== session.userId) handlers.onAccessEnd('expired');
  });
  return () => {
    unsubscribeData();
    unsubscribeAuth();
  };
}
