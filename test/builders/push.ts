import {
  STAND_IN_PUSH_TOKEN,
  createStandInPushService,
} from '@/dev/standIns/createStandInPushService';

import { buildUser } from './index';

/** A user whose own phone has registered the token `token-<id>`. */
export function buildRegisteredUser(fields = {}) {
  const token = fields.push_token ?? `token-${buildUser(fields).id}`;
  return buildUser({
    push_token: token,
    claimed_push_token: token,
    push_platform: 'ios',
    ...fields,
  });
}

/** The stand-in with its fixed token. `overrides` replaces its methods. */
export function createTokenIssuingPush(overrides = {}) {
  return { ...createStandInPushService(STAND_IN_PUSH_TOKEN), ...overrides };
}

export async function getStoredToken({ database }, userId = 'driver-1') {
  return (await database.get('users', userId)).push_token;
}
