import { useSession } from '@/contexts/sessionContext';
import type { CollectionName, Documents } from '@/domain/database/collections';
import { createIdQuery } from '@/domain/database/query';

import type { LoadState } from './useLoadState';
import { useMergedDocuments } from './useMergedDocuments';

export interface DocumentResult<C extends CollectionName> extends LoadState {
  document: Documents[C] | undefined;
}

/** `useMergedDocuments` for one document. An undefined `id` is `ready` with none. */
export function useMergedDocument<C extends CollectionName>(
  collection: C,
  id: string | undefined
): DocumentResult<C> {
  const { companyId } = useSession();
  const { documents, ...loadState } = useMergedDocuments(
    id === undefined ? null : createIdQuery(collection, companyId, id)
  );
  return { ...loadState, document: documents[0] };
}
