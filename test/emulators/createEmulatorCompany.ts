import { getAdminApp } from '@/dev/seed/getAdminApp';
import { seedDocuments } from '@/dev/seed/seedDocuments';
import type { DocumentLists } from '@/domain/database/collections';
import { createCompanyQuery } from '@/domain/database/query';
import { createFirebaseServices } from '@/functions/src/firebase/createFirebaseServices';
import { TODAY } from '@/test/builders';
import { buildDocuments } from '@/test/harness/createTestServer';

import { createCompanyScope } from './createCompanyScope';
import { waitForValue } from './waitForValue';

/**
 * Creates a company and its accounts on the emulators, from `documents` and the
 * defaults of `buildDocuments`. `today` is the date that `documents` treat as
 * today. The returned functions accept a builder's id or a stored one.
 */
export async function createEmulatorCompany(
  documents: DocumentLists = {},
  { today = TODAY } = {}
) {
  const sourceDocuments = buildDocuments(documents);
  const [{ id, timezone }] = sourceDocuments.companies;
  const scope = createCompanyScope(today, timezone);
  const storedDocuments = scope.scopeValue(sourceDocuments);
  const companyId = scope.getId(id);
  const { database, accountAdmin } = createFirebaseServices(getAdminApp());
  await seedDocuments(storedDocuments);

  async function getDocument(collection, documentId) {
    return (
      (await database.get(collection, scope.getId(documentId))) ??
      database.get(collection, documentId)
    );
  }

  return {
    ...scope,
    id: companyId,
    documents: storedDocuments,
    database,
    accountAdmin,
    getDocument,
    getEmail: (userId) =>
      storedDocuments.users.find((user) => user.id === scope.getId(userId))
        .email,
    listDocuments: (collection) =>
      database.query(createCompanyQuery(collection, companyId)),
    async updateDocument(collection, documentId, fields) {
      const document = await getDocument(collection, documentId);
      await database.runTransaction(async (transaction) =>
        transaction.update(collection, document.id, fields)
      );
    },
    waitForDocument: (collection, documentId, isExpected = Boolean) =>
      waitForValue(
        () => getDocument(collection, documentId),
        (document) => document !== null && isExpected(document)
      ),
  };
}
