import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '@/dev/config/servers';
import { TEST_PASSWORD } from '@/dev/logins';

/** Returns the link in the last reset email that the Auth emulator has for `email`. */
export async function findResetLink(email) {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`
  );
  const { oobCodes } = await response.json();
  return oobCodes.findLast((code) => code.email === email)?.oobLink;
}

/** Follows `resetLink` and sets the account's password to `TEST_PASSWORD`. */
export async function completePasswordReset(resetLink) {
  const url = new URL(resetLink);
  url.searchParams.set('newPassword', TEST_PASSWORD);
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`password reset returned status ${response.status}`);
  }
}
