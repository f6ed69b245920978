import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '@/lib/services/fileSharing';

export function createFileSharing(): FileSharing {
  const directory = new Directory(Paths.cache, 'exports');

  return {
    async shareCsv(fileName, content) {
      // The file stays in the cache, because on Android the receiving app can
      // read it after the share sheet has closed.
      const file = new File(directory, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      await shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      });
    },
    async deleteSharedFiles() {
      if (directory.exists) directory.delete();
    },
  };
}
