import {
  type CollectionName,
  type Documents,
  getCollection,
} from '@/domain/database/collections';
import { evaluateQuery } from '@/domain/database/evaluateQuery';
import type { Query } from '@/domain/database/query';

import { useData } from './useData';
import { type DocumentsResult, useDocuments } from './useDocuments';

/** Like `useDocuments`, with the phone's copies, which include unsent changes, on top. */
export function useMergedDocuments<C extends CollectionName>(
  query: Query<C> | null
): DocumentsResult<C> {
  const result = useDocuments(query);
  const localDocuments = useData<Record<string, Documents[C]> | null>(
    (state) => query && getCollection(state, query.collection)
  );
  if (!query || !localDocuments) return result;

  const unsyncedDocuments = result.documents.filter(
    ({ id }) => !localDocuments[id]
  );
  return {
    ...result,
    documents: evaluateQuery(
      [...unsyncedDocuments, ...Object.values(localDocuments)],
      query
    ),
  };
}
