import type { CollectionName, Documents } from './collections';

type FieldValue = string | number | boolean | null;

export type QueryFilter<Field extends string = string> =
  | readonly [Field, '==', FieldValue]
  | readonly [Field, '<' | '<=' | '>' | '>=', string | number]
  | readonly [Field, 'array-contains', string]
  | readonly [Field, 'in' | 'array-contains-any', readonly string[]];

export type QueryOrder<Field extends string = string> = readonly [
  Field,
  'asc' | 'desc',
];

/** A Firestore query as plain data, shared by the phone and the server. */
export interface Query<C extends CollectionName = CollectionName> {
  collection: C;
  filters: readonly QueryFilter[];
  orderBy?: QueryOrder;
  limit?: number;
}

type FieldName<C extends CollectionName> = keyof Documents[C] & string;

/** Returns a query over the documents of `collection` that `companyId` owns. */
export function createCompanyQuery<C extends CollectionName>(
  collection: C,
  companyId: string,
  filters: readonly QueryFilter<FieldName<C>>[] = [],
  options: { orderBy?: QueryOrder<FieldName<C>>; limit?: number } = {}
): Query<C> {
  return {
    collection,
    filters: [['company_id', '==', companyId], ...filters],
    ...options,
  };
}

/**
 * Returns a query for one document. Security rules deny a direct read of a
 * missing document, whereas this query returns an empty result.
 */
export function createIdQuery<C extends CollectionName>(
  collection: C,
  companyId: string,
  id: string
): Query<C> {
  return createCompanyQuery(collection, companyId, [['id', '==', id]]);
}
