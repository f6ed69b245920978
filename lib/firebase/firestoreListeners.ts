import {
  type Firestore,
  type Query as FirestoreQuery,
  collection,
  query as createQuery,
  doc,
  limit,
  onSnapshot,
  orderBy,
  where,
} from 'firebase/firestore';

import type { CollectionName, Documents } from '@/domain/database/collections';
import type { Query } from '@/domain/database/query';
import type { Unsubscribe } from '@/lib/services/types';

// Offline, the SDK reports an empty result with `fromCache`. Without this option
// it reports nothing more when the server then confirms the same result.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function toFirestoreQuery(firestore: Firestore, query: Query): FirestoreQuery {
  return createQuery(
    collection(firestore, query.collection),
    ...query.filters.map(([field, operator, value]) =>
      where(field, operator, value)
    ),
    ...(query.orderBy ? [orderBy(...query.orderBy)] : []),
    ...(query.limit === undefined ? [] : [limit(query.limit)])
  );
}

/** Reports each distinct result of `query` that the server has confirmed. */
export function listenToQuery<C extends CollectionName>(
  firestore: Firestore,
  query: Query<C>,
  onDocuments: (documents: Documents[C][]) => void,
  onError: (error: unknown) => void
): Unsubscribe {
  const documents: Documents[C][] = [];
  let isReported = false;

  return onSnapshot(
    toFirestoreQuery(firestore, query),
    LISTEN_OPTIONS,
    (snapshot) => {
      // `data()` creates an object, so only changed documents are read again.
      for (const change of snapshot.docChanges()) {
        if (change.type !== 'added') documents.splice(change.oldIndex, 1);
        if (change.type !== 'removed') {
          documents.splice(
            change.newIndex,
            0,
            change.doc.data() as Documents[C]
          );
        }
        isReported = false;
      }
      if (snapshot.metadata.fromCache || isReported) return;
      isReported = true;
      onDocuments([...documents]);
    },
    onError
  );
}

/** Reports each state of a document that the server has confirmed. */
export function listenToDocument<C extends CollectionName>(
  firestore: Firestore,
  path: { collection: C; id: string },
  onDocument: (document: Documents[C] | null) => void,
  onError: (error: unknown) => void
): Unsubscribe {
  return onSnapshot(
    doc(firestore, path.collection, path.id),
    LISTEN_OPTIONS,
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      onDocument(snapshot.exists() ? (snapshot.data() as Documents[C]) : null);
    },
    onError
  );
}
