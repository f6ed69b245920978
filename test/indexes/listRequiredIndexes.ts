import { readdirSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/dev/cli/paths';

import { getRequiredIndex } from './getRequiredIndex';

const QUERY_DIRECTORY = path.join(ROOT_DIRECTORY, 'domain/queries');

/** Returns the distinct composite indexes that the functions in domain/queries need. */
export function listRequiredIndexes() {
  const indexes = readdirSync(QUERY_DIRECTORY)
    .filter((fileName) => !fileName.endsWith('.test.ts'))
    .flatMap((fileName) =>
      Object.values(require(path.join(QUERY_DIRECTORY, fileName)))
    )
    .filter((value) => typeof value === 'function')
    // An index depends on a query's fields and operators, not on its values.
    .map((createQuery) =>
      createQuery(...Array(createQuery.length).fill('value'))
    )
    .flatMap((query) => getRequiredIndex(query) ?? []);
  return [
    ...new Map(indexes.map((index) => [JSON.stringify(index), index])).values(),
  ];
}
