import type { Query, QueryFilter } from './query';
import type { CompanyDocument } from './types';

/** Returns NaN for values of different types, which no range filter matches. */
function compareValues(left: unknown, right: unknown): number {
  if (left === right) return 0;
  if (typeof left === 'string' && typeof right === 'string') {
    return left < right ? -1 : 1;
  }
  if (typeof left === 'number' && typeof right === 'number') {
    return left - right;
  }
  return NaN;
}

function matchesFilter(
  document: CompanyDocument,
  [field, operator, operand]: QueryFilter
): boolean {
  const value: unknown = Reflect.get(document, field);
  switch (operator) {
    case '==':
      return value === operand;
    case '<':
      return compareValues(value, operand) < 0;
    case '<=':
      return compareValues(value, operand) <= 0;
    case '>':
      return compareValues(value, operand) > 0;
    case '>=':
      return compareValues(value, operand) >= 0;
    case 'in':
      return operand.some((item) => item === value);
    case 'array-contains':
      return Array.isArray(value) && value.includes(operand);
    case 'array-contains-any':
      return (
        Array.isArray(value) && operand.some((item) => value.includes(item))
      );
  }
}

/** Returns whether `document` passes every filter of `query`. */
export function matchesQuery(document: CompanyDocument, query: Query): boolean {
  return query.filters.every((filter) => matchesFilter(document, filter));
}

/** Filters, orders and limits `documents` as Firestore does for `query`. */
export function evaluateQuery<T extends CompanyDocument>(
  documents: readonly T[],
  query: Query
): T[] {
  const [field, direction] = query.orderBy ?? ['id', 'asc'];
  const sign = direction === 'asc' ? 1 : -1;
  return documents
    .filter((document) => field in document && matchesQuery(document, query))
    .sort(
      (left, right) =>
        sign *
        (compareValues(Reflect.get(left, field), Reflect.get(right, field)) ||
          compareValues(left.id, right.id))
    )
    .slice(0, query.limit);
}
