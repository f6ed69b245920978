import type { FileSharing } from '@/lib/services/fileSharing';

/** Downloads the file in place of the share sheet. */
export function createStandInFileSharing(): FileSharing {
  return {
    async shareCsv(fileName, content) {
      const link = document.createElement('a');
      link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(content)}`;
      link.download = fileName;
      link.click();
    },
    // A download leaves no copy in the page.
    deleteSharedFiles: async () => {},
  };
}
