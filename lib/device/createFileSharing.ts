import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '@/lib/services/fileSharing';

export function createFileSharing(): FileSharing {
  return {
    async shareCsv(fileName, content) {
      // The file stays in the cache, because on Android the receiving app can
      // read it after the share sheet has closed.
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      });
    },
  };
}
