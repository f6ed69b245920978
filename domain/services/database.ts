import type { CollectionName, Documents } from '@/domain/database/collections';
import type { Query } from '@/domain/database/query';

export interface DatabaseReader {
  get<C extends CollectionName>(
    collection: C,
    id: string
  ): Promise<Documents[C] | null>;
  query<C extends CollectionName>(query: Query<C>): Promise<Documents[C][]>;
}

/**
 * Writes are buffered and committed in order when the callback resolves, so a
 * read may follow a write and does not see it.
 */
export interface Transaction extends DatabaseReader {
  set<C extends CollectionName>(collection: C, document: Documents[C]): void;
  /** Fails the transaction when the document does not exist. */
  update<C extends CollectionName>(
    collection: C,
    id: string,
    fields: Partial<Documents[C]>
  ): void;
}

export interface Database extends DatabaseReader {
  /** `callback` can run more than once, so it must have no other effects. */
  runTransaction<T>(
    callback: (transaction: Transaction) => Promise<T>
  ): Promise<T>;
}
