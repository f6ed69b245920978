import {
  COLLECTION_NAMES,
  type DocumentLists,
} from '@/domain/database/collections';

/** Returns a copy in which each id, and each reference to it, is `<prefix>-<id>`. */
export function prefixDocumentIds<Lists extends DocumentLists>(
  documents: Lists,
  prefix: string
): Lists {
  const ids = new Set(
    COLLECTION_NAMES.flatMap(
      (name) => documents[name]?.map(({ id }) => id) ?? []
    )
  );
  return JSON.parse(JSON.stringify(documents), (_key, value) =>
    ids.has(value) ? `${prefix}-${value}` : value
  );
}
