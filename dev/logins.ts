import { SAMPLE_USER_IDS } from '@/lib/demo/sample/sampleIds';

/** The password of every account in the emulators and in tests. */
export const TEST_PASSWORD = 'cartside-dev';

export type SampleUserName = keyof typeof SAMPLE_USER_IDS;

const LOGIN_ROWS: [SampleUserName, email: string, label: string][] = [
  ['driver', 'driver@cartside.test', 'Driver'],
  ['secondDriver', 'driver2@cartside.test', 'Driver 2'],
  ['thirdDriver', 'driver3@cartside.test', 'Driver 3'],
  ['idleDriver', 'driver4@cartside.test', 'Driver, no stops'],
  ['owner', 'owner@cartside.test', 'Owner'],
  ['office', 'office@cartside.test', 'Office'],
];

/** The accounts that `npm run dev` creates for the sample company's users. */
export const TEST_LOGINS = LOGIN_ROWS.map(([userName, email, label]) => ({
  sampleUserId: SAMPLE_USER_IDS[userName],
  email,
  label,
}));
