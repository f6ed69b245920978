export function createFakeFileSharing() {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareCsv(fileName, content) {
      sharedFiles.push({ fileName, content });
    },
    async deleteSharedFiles() {
      sharedFiles.length = 0;
    },
  };
}
