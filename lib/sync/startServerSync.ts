import { type StoreApi, createStore } from 'zustand/vanilla';

import type {
  CollectionName,
  DocumentMaps,
} from '@/domain/database/collections';
import { evaluateQuery } from '@/domain/database/evaluateQuery';
import { indexById, mergeDocuments } from '@/domain/database/mergeDocuments';
import type { Query } from '@/domain/database/query';
import type { CompanyDocument } from '@/domain/database/types';
import type { CancelTimer, Clock } from '@/domain/services/clock';
import type { CalendarDate } from '@/domain/time/types';
import type { Backend } from '@/lib/services/backend';
import type { Profile } from '@/lib/session/profile';
import type { ServerSnapshot } from '@/lib/storage/createDocumentCache';

import {
  type QueryResult,
  createQuerySubscriptions,
} from './createQuerySubscriptions';
import { getRangeQueries, getReferenceQueries } from './getSyncQueries';
import { subscribeWithRetry } from './subscribeWithRetry';

export interface ServerSync {
  /** Server data without the outbox. */
  store: StoreApi<ServerSnapshot>;
  /** Moves the synced range. */
  setRange(profile: Profile, today: CalendarDate): void;
  /** Returns when the data in `store` arrived, or null until every query is answered. */
  getReceivedTime(): Date | null;
  close(): void;
}

/** Rebuilds `collections` from `results`. An unanswered query keeps its cached documents. */
function rebuildCollections(
  cachedDocuments: DocumentMaps,
  collections: Iterable<CollectionName>,
  results: QueryResult[]
): DocumentMaps {
  const rebuiltEntries = [...collections].map((collection) => {
    const documents = results
      .filter(({ query }) => query.collection === collection)
      .flatMap(
        (result) =>
          result.documents ??
          evaluateQuery<CompanyDocument>(
            Object.values(cachedDocuments[collection]),
            result.query
          )
      );
    return [collection, indexById(documents)];
  });
  return { ...cachedDocuments, ...Object.fromEntries(rebuiltEntries) };
}

/** Prefers the cache, whose failed writes are retried, unless the account's access changed. */
function addProfile(
  documents: DocumentMaps,
  { user, company }: Profile
): DocumentMaps {
  const cachedUser = documents.users[user.id];
  const isCacheCurrent =
    cachedUser?.active &&
    cachedUser.role === user.role &&
    company.id in documents.companies;
  return isCacheCurrent
    ? documents
    : mergeDocuments(documents, { users: [user], companies: [company] });
}

/** Keeps `cachedSnapshot` up to date with the server for the user in `profile`. */
export function startServerSync(
  services: { backend: Backend; clock: Clock },
  { user, company }: Profile,
  cachedSnapshot: ServerSnapshot
): ServerSync {
  const store = createStore<ServerSnapshot>(() => ({
    ...cachedSnapshot,
    documents: addProfile(cachedSnapshot.documents, { user, company }),
  }));
  const rangeSubscriptions = createQuerySubscriptions(
    services,
    schedulePublish
  );
  const referenceSubscriptions = createQuerySubscriptions(
    services,
    schedulePublish
  );
  const changedCollections = new Set<CollectionName>();
  let range: { date: CalendarDate; queries: Query[] } | null = null;
  let cancelPublish: CancelTimer | null = null;
  let receivedAt: Date | null = null;

  // One server transaction reaches each listener in a separate task. The timer
  // runs after all of them, so a document that moves between two queries is
  // never absent.
  function schedulePublish(collection: CollectionName): void {
    changedCollections.add(collection);
    receivedAt = services.clock.getNow();
    cancelPublish ??= services.clock.setTimer(publishResults, 0);
  }

  function publishResults(): void {
    cancelPublish = null;
    // Partial results could pair new stops with missing bookings.
    if (!range || !rangeSubscriptions.hasAllResults()) return;

    const { documents: cachedDocuments, syncedDate } = store.getState();
    const rangeResults = rangeSubscriptions.getResults();
    const rangeDocuments = rebuildCollections(
      cachedDocuments,
      changedCollections,
      rangeResults
    );
    referenceSubscriptions.setQueries(
      getReferenceQueries(company.id, rangeDocuments, range.queries)
    );

    const documents = rebuildCollections(cachedDocuments, changedCollections, [
      ...rangeResults,
      ...referenceSubscriptions.getResults(),
    ]);
    changedCollections.clear();
    store.setState({
      documents,
      syncedDate: referenceSubscriptions.hasAllResults()
        ? range.date
        : syncedDate,
    });
  }

  // Unlike the queries, this listener keeps working after a deactivation.
  const unsubscribeUser = subscribeWithRetry(services, (onError) =>
    services.backend.subscribeToDocument(
      'users',
      user.id,
      (currentUser) =>
        store.setState(({ documents }) => ({
          documents: mergeDocuments(documents, {
            users: [currentUser ?? { ...user, active: false }],
          }),
        })),
      onError
    )
  );

  return {
    store,
    getReceivedTime: () =>
      rangeSubscriptions.hasAllResults() && changedCollections.size === 0
        ? receivedAt
        : null,
    setRange(profile, today) {
      range = { date: today, queries: getRangeQueries(profile, today) };
      rangeSubscriptions.setQueries(range.queries);
    },
    close() {
      unsubscribeUser();
      rangeSubscriptions.setQueries([]);
      referenceSubscriptions.setQueries([]);
      cancelPublish?.();
    },
  };
}
