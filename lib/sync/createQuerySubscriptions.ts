import type { CollectionName } from '@/domain/database/collections';
import type { Query } from '@/domain/database/query';
import type { CompanyDocument } from '@/domain/database/types';
import type { Clock } from '@/domain/services/clock';
import type { Backend } from '@/lib/services/backend';
import type { Unsubscribe } from '@/lib/services/types';

import { subscribeWithRetry } from './subscribeWithRetry';

export interface QueryResult {
  query: Query;
  /** Null until the server has answered. */
  documents: CompanyDocument[] | null;
}

/** A changing set of live queries and their latest results. */
export interface QuerySubscriptions {
  /** Subscribes to new queries and unsubscribes from those no longer listed. */
  setQueries(queries: readonly Query[]): void;
  getResults(): QueryResult[];
  hasAllResults(): boolean;
}

export function createQuerySubscriptions(
  services: { backend: Backend; clock: Clock },
  onChange: (collection: CollectionName) => void
): QuerySubscriptions {
  const subscriptions = new Map<
    string,
    { result: QueryResult; unsubscribe: Unsubscribe }
  >();

  function addSubscription(key: string, query: Query): void {
    const result: QueryResult = { query, documents: null };
    const unsubscribe = subscribeWithRetry(services, (onError) =>
      services.backend.subscribeToQuery(
        query,
        (documents) => {
          result.documents = documents;
          onChange(query.collection);
        },
        onError
      )
    );
    subscriptions.set(key, { result, unsubscribe });
  }

  function getResults(): QueryResult[] {
    return [...subscriptions.values()].map(({ result }) => result);
  }

  return {
    getResults,
    hasAllResults: () =>
      getResults().every(({ documents }) => documents !== null),
    setQueries(queries) {
      const queriesByKey = new Map(
        queries.map((query) => [JSON.stringify(query), query])
      );
      for (const [key, { result, unsubscribe }] of subscriptions) {
        if (queriesByKey.has(key)) continue;
        unsubscribe();
        subscriptions.delete(key);
        onChange(result.query.collection);
      }
      for (const [key, query] of queriesByKey) {
        if (!subscriptions.has(key)) addSubscription(key, query);
      }
    },
  };
}
