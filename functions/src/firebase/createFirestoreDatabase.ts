import type {
  Firestore,
  Query as FirestoreQuery,
  Transaction as FirestoreTransaction,
} from 'firebase-admin/firestore';

import type { CollectionName, Documents } from '@/domain/database/collections';
import type { Query } from '@/domain/database/query';
import type { Database, DatabaseReader } from '@/domain/services/database';

/** The SDK's default of 5 is too few when a whole crew contends for one stop. */
const MAX_TRANSACTION_ATTEMPTS = 10;

function toFirestoreQuery(
  firestore: Firestore,
  { collection, filters, orderBy, limit }: Query
): FirestoreQuery {
  let query: FirestoreQuery = firestore.collection(collection);
  for (const [field, operator, value] of filters) {
    query = query.where(field, operator, value);
  }
  if (orderBy) query = query.orderBy(...orderBy);
  return limit === undefined ? query : query.limit(limit);
}

function createReader(
  firestore: Firestore,
  transaction?: FirestoreTransaction
): DatabaseReader {
  return {
    async get<C extends CollectionName>(collection: C, id: string) {
      const reference = firestore.collection(collection).doc(id);
      const snapshot = await (transaction?.get(reference) ?? reference.get());
      return snapshot.exists ? (snapshot.data() as Documents[C]) : null;
    },
    async query<C extends CollectionName>(query: Query<C>) {
      const request = toFirestoreQuery(firestore, query);
      const { docs } = await (transaction?.get(request) ?? request.get());
      return docs.map((snapshot) => snapshot.data() as Documents[C]);
    },
  };
}

export function createFirestoreDatabase(firestore: Firestore): Database {
  return {
    ...createReader(firestore),
    runTransaction: (callback) =>
      firestore.runTransaction(
        async (transaction) => {
          // Firestore rejects a read that follows a write.
          const bufferedWrites: (() => void)[] = [];
          const result = await callback({
            ...createReader(firestore, transaction),
            set(collection, document) {
              const reference = firestore
                .collection(collection)
                .doc(document.id);
              bufferedWrites.push(() => transaction.set(reference, document));
            },
            update(collection, id, fields) {
              const reference = firestore.collection(collection).doc(id);
              // Firestore rejects an update without fields; `id` never changes.
              bufferedWrites.push(() =>
                transaction.update(reference, { ...fields, id })
              );
            },
          });
          bufferedWrites.forEach((applyWrite) => applyWrite());
          return result;
        },
        { maxAttempts: MAX_TRANSACTION_ATTEMPTS }
      ),
  };
}
