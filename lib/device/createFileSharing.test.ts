import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFileSharing } from './createFileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((parentUri, name) => ({
    uri: `${parentUri}/${name}`,
    exists: true,
    delete: jest.fn(),
  })),
  File: jest.fn((directory, name) => ({
    uri: `${directory.uri}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

it('replaces the file in the cache and shares it as CSV', async () => {
  await createFileSharing().shareCsv('week.csv', 'a,b');

  const file = File.mock.results[0].value;
  expect(file.create).toHaveBeenCalledWith({
    intermediates: true,
    overwrite: true,
  });
  expect(file.write).toHaveBeenCalledWith('a,b');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/exports/week.csv',
    expect.objectContaining({ mimeType: 'text/csv' })
  );
});

it('deletes the directory of shared files', async () => {
  await createFileSharing().deleteSharedFiles();

  expect(Directory.mock.results.at(-1).value.delete).toHaveBeenCalled();
});
