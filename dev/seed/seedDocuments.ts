import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { TEST_PASSWORD } from '@/dev/logins';
import {
  COLLECTION_NAMES,
  type DocumentLists,
} from '@/domain/database/collections';
import type { User } from '@/domain/users/types';

import { getAdminApp } from './getAdminApp';

async function createAccount({
  id,
  email,
  role,
  company_id,
}: User): Promise<void> {
  const auth = getAuth(getAdminApp());
  await auth.createUser({ uid: id, email, password: TEST_PASSWORD });
  // The trigger on `users` sets the same claims, but only after its cold start.
  await auth.setCustomUserClaims(id, { role, company_id });
}

/** Writes `documents` to the emulators, with an account for each user. */
export async function seedDocuments(documents: DocumentLists): Promise<void> {
  await Promise.all((documents.users ?? []).map(createAccount));

  const firestore = getFirestore(getAdminApp());
  const batch = firestore.batch();
  for (const collection of COLLECTION_NAMES) {
    for (const document of documents[collection] ?? []) {
      batch.set(firestore.collection(collection).doc(document.id), document);
    }
  }
  await batch.commit();
}
