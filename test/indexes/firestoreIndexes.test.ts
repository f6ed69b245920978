import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/dev/cli/paths';
import { indexes } from '@/firestore.indexes.json';

import { listRequiredIndexes } from './listRequiredIndexes';

// The emulator serves any query without an index, whereas Firestore refuses it.

const SOURCE_DIRECTORIES = [
  'app',
  'components',
  'domain',
  'functions/src',
  'hooks',
  'lib',
];
const ORDER_OR_RANGE_PATTERN = /orderBy: \[|\[\s*'\w+',\s*'[<>]=?',/;

/** Returns the JSON of the entries of `left` that `right` lacks. */
function formatDifference(left, right) {
  const rightEntries = right.map((index) => JSON.stringify(index));
  return left
    .map((index) => JSON.stringify(index))
    .filter((entry) => !rightEntries.includes(entry))
    .join(',\n');
}

it('declares every composite index that a query needs', () => {
  const missingJson = formatDifference(listRequiredIndexes(), indexes);

  if (missingJson) {
    console.log(`Add to firestore.indexes.json:\n${missingJson}`);
  }
  expect(missingJson).toBe('');
});

it('declares no unused composite index', () => {
  expect(formatDifference(indexes, listRequiredIndexes())).toBe('');
});

it('finds no ordered or range query outside domain/queries', () => {
  const filePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true }).map(
      (fileName) => path.join(ROOT_DIRECTORY, directory, fileName)
    )
  )
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .filter((filePath) => !filePath.includes('domain/queries/'))
    .filter((filePath) =>
      ORDER_OR_RANGE_PATTERN.test(readFileSync(filePath, 'utf8'))
    );

  expect(filePaths).toEqual([]);
});
