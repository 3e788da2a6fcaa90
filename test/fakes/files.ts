import { Buffer } from 'node:buffer';

export function createFakeFiles() {
  let pickedFile = null;

  const files = {
    savedFiles: [],
    sharedFiles: [],
    cachedFiles: [],
    /** Makes the save dialog and the share sheet report a cancellation. */
    isCancelling: false,

    /** Sets the file that the picker returns. `content` is text or bytes. */
    setPickedFile(name, content, byteCount = Buffer.byteLength(content)) {
      pickedFile = {
        name,
        byteCount,
        readBytes: async () => Uint8Array.from(Buffer.from(content)),
      };
      return pickedFile;
    },
    pickFile: async () => pickedFile,
    saveFile: async file => deliverFile(file, files.savedFiles, 'saved'),
    shareFile: async file => deliverFile(file, files.sharedFiles, 'shared'),
    async clearCache() {
      files.cachedFiles = [];
    },
  };

  function deliverFile(file, destination, outcome) {
    files.cachedFiles.push(file);
    if (files.isCancelling) {
      return 'cancelled';
    }
    destination.push(file);
    return outcome;
  }

  return files;
}
