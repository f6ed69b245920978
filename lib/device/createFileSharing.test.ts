import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFileSharing } from './createFileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

it('replaces the file in the cache and shares it as CSV', async () => {
  await createFileSharing().shareCsv('week.csv', 'a,b');

  const file = File.mock.results[0].value;
  expect(file.create).toHaveBeenCalledWith({ overwrite: true });
  expect(file.write).toHaveBeenCalledWith('a,b');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/week.csv',
    expect.objectContaining({ mimeType: 'text/csv' })
  );
});
