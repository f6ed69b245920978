import { useEffect, useState } from 'react';

import { useSession } from '@/contexts/sessionContext';
import {
  type CollectionName,
  type Documents,
  getCollection,
} from '@/domain/database/collections';
import { evaluateQuery } from '@/domain/database/evaluateQuery';
import type { Query } from '@/domain/database/query';

import { useData } from './useData';
import { type LoadState, useLoadState } from './useLoadState';

export interface DocumentsResult<C extends CollectionName> extends LoadState {
  documents: Documents[C][];
}

interface ServerResult<C extends CollectionName> {
  queryKey: string;
  filtersKey: string;
  documents: Documents[C][];
}

/**
 * Subscribes to `query`, for data outside the synced range. Until `status` is
 * `ready`, `documents` holds the previous page when only `limit` changed, and
 * otherwise the matching documents on the phone. A null query is empty.
 */
export function useDocuments<C extends CollectionName>(
  query: Query<C> | null
): DocumentsResult<C> {
  const { backend } = useSession().services;
  const [result, setResult] = useState<ServerResult<C> | null>(null);
  const [failedQueryKey, setFailedQueryKey] = useState<string | null>(null);
  const queryKey = JSON.stringify(query);
  const hasFailed = failedQueryKey === queryKey;
  // React Compiler skips a function with two optional chains in one ternary test.
  const filtersKey = JSON.stringify(query?.filters);
  const serverDocuments =
    result && result.filtersKey === filtersKey ? result.documents : undefined;

  const localDocuments = useData<Record<string, Documents[C]> | null>(
    (state) =>
      query && !serverDocuments ? getCollection(state, query.collection) : null
  );
  const loadState = useLoadState(!query || result?.queryKey === queryKey);

  useEffect(() => {
    // Depending on the serialized query lets callers build it on each render.
    const currentQuery: Query<C> | null = JSON.parse(queryKey);
    if (!currentQuery || hasFailed) return undefined;
    return backend.subscribeToQuery(
      currentQuery,
      (documents) =>
        setResult({
          queryKey,
          filtersKey: JSON.stringify(currentQuery.filters),
          documents,
        }),
      () => setFailedQueryKey(queryKey)
    );
  }, [backend, hasFailed, queryKey]);

  return {
    documents:
      serverDocuments ??
      (query && localDocuments
        ? evaluateQuery(Object.values(localDocuments), query)
        : []),
    status: hasFailed ? 'error' : loadState.status,
    retryLoad() {
      setFailedQueryKey(null);
      loadState.retryLoad();
    },
  };
}
