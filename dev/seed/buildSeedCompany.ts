import { TEST_LOGINS } from '@/dev/logins';
import type { DocumentLists } from '@/domain/database/collections';
import { buildSampleCompany } from '@/lib/demo/sample/buildSampleCompany';

import { prefixDocumentIds } from './prefixDocumentIds';

/** Returns the sample company with the emails of `TEST_LOGINS`. */
export function buildSeedCompany(now: Date): Required<DocumentLists> {
  const sample = buildSampleCompany(now);
  const users = sample.users.map((user) => ({
    ...user,
    email:
      TEST_LOGINS.find(({ sampleUserId }) => sampleUserId === user.id)?.email ??
      user.email,
  }));
  // The app deletes the files of the demo's user ids at every launch.
  return prefixDocumentIds({ ...sample, users }, 'dev');
}
