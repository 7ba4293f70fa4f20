/** Keeps shared files in `sharedFiles`, and answers `pickFile` with the file of `setNextPick`. */
export function createFakeFiles() {
  const sharedFiles = [];
  let nextPick = null;

  return {
    async shareText(file) {
      sharedFiles.push(file);
    },
    async sharePdf(file) {
      sharedFiles.push(file);
    },
    pickFile: async () => nextPick,
    async clearExports() {
      sharedFiles.length = 0;
    },

    sharedFiles,
    setNextPick({ text, name = 'backup.json', sizeBytes = text.length }) {
      nextPick = { name, sizeBytes, readText: async () => text };
    },
  };
}
