import { useSession } from '@/contexts/sessionContext';
import {
  type CollectionName,
  type Documents,
  getCollection,
} from '@/domain/database/collections';
import { createIdQuery } from '@/domain/database/query';

import { useData } from './useData';
import { useDocuments } from './useDocuments';
import type { LoadState } from './useLoadState';

export interface DocumentResult<C extends CollectionName> extends LoadState {
  document: Documents[C] | undefined;
}

/** `useMergedDocuments` for one document. An undefined `id` is `ready` with none. */
export function useMergedDocument<C extends CollectionName>(
  collection: C,
  id: string | undefined
): DocumentResult<C> {
  const { companyId } = useSession();
  const { documents, ...loadState } = useDocuments(
    id === undefined ? null : createIdQuery(collection, companyId, id)
  );
  const localDocument = useData((state) =>
    id === undefined ? undefined : getCollection(state, collection)[id]
  );
  return { ...loadState, document: localDocument ?? documents[0] };
}
