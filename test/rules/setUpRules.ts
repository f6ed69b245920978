import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { ROOT_DIRECTORY } from '@/dev/cli/paths';
import { COMPANY_ID, buildUser } from '@/test/builders';

/** Each caller's `users` document. The id names the caller in tests. */
const USERS = [
  buildUser({ id: 'driver-1' }),
  buildUser({ id: 'driver-2' }),
  buildUser({ id: 'office', role: 'office' }),
  buildUser({ id: 'owner', role: 'owner' }),
  buildUser({
    id: 'other-company-owner',
    role: 'owner',
    company_id: 'company-2',
  }),
  buildUser({
    id: 'wrong-company-claim',
    role: 'owner',
    company_id: 'company-2',
  }),
  buildUser({ id: 'deactivated-driver', active: false }),
  buildUser({ id: 'deactivated-owner', role: 'owner', active: false }),
  buildUser({ id: 'demoted-owner', role: 'driver' }),
  buildUser({ id: 'no-claims' }),
];

/** The tokens whose claims differ from the caller's `users` document. */
const CLAIM_OVERRIDES = {
  'wrong-company-claim': { role: 'owner', company_id: COMPANY_ID },
  'demoted-owner': { role: 'owner', company_id: COMPANY_ID },
  'no-user-document': { role: 'owner', company_id: COMPANY_ID },
  'no-claims': {},
};

export const OFFICE_MEMBERS = ['office', 'owner'];
export const MEMBERS = ['driver-1', 'driver-2', ...OFFICE_MEMBERS];
export const CALLERS = [
  ...USERS.map(({ id }) => id),
  'no-user-document',
  'signed-out',
];

/** Resolves to whether the rules allow `request`. Any other error rejects. */
async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

function createClient(firestore) {
  return {
    canGet: (collection, id) =>
      isAllowed(firestore.collection(collection).doc(id).get()),
    canQuery: (collection, expectedFields) =>
      isAllowed(
        Object.entries(expectedFields)
          .reduce(
            (query, [field, value]) => query.where(field, '==', value),
            firestore.collection(collection)
          )
          .get()
      ),
    /** Merges `fields`, as the phone does. */
    canWrite: (collection, fields, id = fields.id) =>
      isAllowed(
        firestore.collection(collection).doc(id).set(fields, { merge: true })
      ),
    canOverwrite: (collection, document) =>
      isAllowed(
        firestore.collection(collection).doc(document.id).set(document)
      ),
    canDelete: (collection, id) =>
      isAllowed(firestore.collection(collection).doc(id).delete()),
  };
}

/**
 * Loads firestore.rules into a project of this test file's own, in which no
 * trigger runs. Each test starts with only the callers' `users` documents.
 */
export function setUpRules() {
  const clients = new Map();
  let environment;

  function createContext(callerId) {
    if (callerId === 'signed-out') return environment.unauthenticatedContext();
    const { role, company_id } = USERS.find(({ id }) => id === callerId) ?? {};
    return environment.authenticatedContext(
      callerId,
      CLAIM_OVERRIDES[callerId] ?? { role, company_id }
    );
  }

  function getClient(callerId = 'driver-1') {
    if (!clients.has(callerId)) {
      clients.set(callerId, createClient(createContext(callerId).firestore()));
    }
    return clients.get(callerId);
  }

  function storeDocuments(collection, documents) {
    return environment.withSecurityRulesDisabled((context) => {
      const firestore = context.firestore();
      const batch = firestore.batch();
      for (const document of documents) {
        batch.set(firestore.collection(collection).doc(document.id), document);
      }
      return batch.commit();
    });
  }

  /** Runs `sendRequest` as every caller and returns those who were allowed. */
  async function listAllowedCallers(sendRequest) {
    const allowedCallers = [];
    for (const callerId of CALLERS) {
      if (await sendRequest(getClient(callerId), callerId)) {
        allowedCallers.push(callerId);
      }
    }
    return allowedCallers;
  }

  beforeAll(async () => {
    // The client logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID()}`,
      firestore: {
        rules: readFileSync(
          path.join(ROOT_DIRECTORY, 'firestore.rules'),
          'utf8'
        ),
      },
    });
  });
  beforeEach(() => storeDocuments('users', USERS));
  afterEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return { getClient, storeDocuments, listAllowedCallers };
}
