import {
  COLLECTION_NAMES,
  type DocumentLists,
  type DocumentMaps,
} from './collections';
import type { CompanyDocument } from './types';

export function indexById<T extends CompanyDocument>(
  documents: readonly T[]
): Record<string, T> {
  return Object.fromEntries(
    documents.map((document) => [document.id, document])
  );
}

/** Returns `maps` with `changes` added. Unchanged collections keep their identity. */
export function mergeDocuments(
  maps: DocumentMaps,
  changes: DocumentLists
): DocumentMaps {
  return COLLECTION_NAMES.reduce((merged, collection) => {
    const documents: CompanyDocument[] = changes[collection] ?? [];
    if (documents.length === 0) return merged;
    return {
      ...merged,
      [collection]: { ...merged[collection], ...indexById(documents) },
    };
  }, maps);
}
