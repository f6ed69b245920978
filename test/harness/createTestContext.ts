import type { DocumentLists } from '@/domain/database/collections';

import { createTestServer } from './createTestServer';

/** Returns a command context over the same server, with `callerId` as the caller. */
export function switchCaller(server, callerId) {
  const { database } = server;
  const caller = database
    .listDocuments('users')
    .find((user) => user.id === callerId);
  const company = database
    .listDocuments('companies')
    .find(({ id }) => id === caller.company_id);
  return { ...server, caller, company };
}

export function createTestContext(
  documents: DocumentLists = {},
  callerId = 'driver-1'
) {
  return switchCaller(createTestServer(documents), callerId);
}
