import type { DatabaseReader } from '@/domain/services/database';

import type { CollectionName, Documents } from './collections';

/** Returns null when the document is missing or belongs to another company. */
export async function getCompanyDocument<C extends CollectionName>(
  reader: DatabaseReader,
  companyId: string,
  collection: C,
  id: string
): Promise<Documents[C] | null> {
  const document = await reader.get(collection, id);
  return document?.company_id === companyId ? document : null;
}
