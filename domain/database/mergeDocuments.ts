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

/** Returns `documentsById` with `documents` added. It is copied only when there are some. */
export function addDocuments<T extends CompanyDocument>(
  documentsById: Record<string, T>,
  documents: readonly T[]
): Record<string, T> {
  return documents.length > 0
    ? { ...documentsById, ...indexById(documents) }
    : documentsById;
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
