import type { Query } from '@/domain/database/query';

const RANGE_OPERATORS = ['<', '<=', '>', '>='];
const ORDER_NAMES = { asc: 'ASCENDING', desc: 'DESCENDING' };

/**
 * Returns the entry of firestore.indexes.json that serves `query`, or null when
 * Firestore's single-field indexes do.
 */
export function getRequiredIndex({ collection, filters, orderBy }: Query) {
  const [orderField, direction = 'asc'] = orderBy ?? [];
  const rangeFields = filters
    .filter(([, operator]) => RANGE_OPERATORS.includes(operator))
    .map(([field]) => field)
    .sort();
  // Firestore sorts by `orderBy`, then by the range fields in alphabetical order.
  const sortFields = [...new Set([orderField, ...rangeFields])].filter(Boolean);

  const fields = [
    ...filters
      .filter(([field]) => !sortFields.includes(field))
      .map(([fieldPath, operator]) =>
        operator.startsWith('array-contains')
          ? { fieldPath, arrayConfig: 'CONTAINS' }
          : { fieldPath, order: ORDER_NAMES.asc }
      ),
    ...sortFields.map((fieldPath) => ({
      fieldPath,
      order: ORDER_NAMES[direction],
    })),
  ];
  return sortFields.length > 0 && fields.length > 1
    ? { collectionGroup: collection, queryScope: 'COLLECTION', fields }
    : null;
}
