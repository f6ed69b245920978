import { useState } from 'react';

import type { CollectionName } from '@/domain/database/collections';
import type { Query } from '@/domain/database/query';

import { type DocumentsResult, useDocuments } from './useDocuments';

const DEFAULT_PAGE_SIZE = 50;

export interface PagedDocumentsResult<
  C extends CollectionName,
> extends DocumentsResult<C> {
  hasNextPage: boolean;
  loadNextPage: () => void;
}

/** Like `useDocuments`, for an ordered query whose loaded pages all stay live. */
export function usePagedDocuments<C extends CollectionName>(
  query: Query<C> | null,
  pageSize: number = DEFAULT_PAGE_SIZE
): PagedDocumentsResult<C> {
  const queryKey = JSON.stringify(query);
  const [paging, setPaging] = useState({ queryKey, limit: pageSize });
  const limit = paging.queryKey === queryKey ? paging.limit : pageSize;
  const result = useDocuments(query && { ...query, limit });
  const hasNextPage =
    result.status === 'ready' && result.documents.length === limit;

  return {
    ...result,
    hasNextPage,
    loadNextPage() {
      if (hasNextPage) setPaging({ queryKey, limit: limit + pageSize });
    },
  };
}
