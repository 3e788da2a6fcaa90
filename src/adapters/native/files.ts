import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type { Files, PickedFile, TextFile } from '../files';
import {
  deleteCachedFiles,
  getByteCount,
  moveToCache,
  readCachedFile,
  writeCachedFile,
} from './fileCache';
import { openShareSheet } from './shareSheet';

/** Resolves with the dialog's only document, or with null where the picker rejects a cancellation. */
async function awaitDocument<Document>(
  dialog: Promise<[Document, ...Document[]]>,
): Promise<Document | null> {
  try {
    return (await dialog)[0];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Returns the path of a copy of the picked document at `uri`. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy the picked file: copyError=${copy.copyError}`);
  }
  // The picker copies into a randomly named directory, which `clearCache` could not find again.
  return moveToCache(copy.localUri);
}

async function pickFile(): Promise<PickedFile | null> {
  // Providers report JSON and CSV under many MIME types, so a type filter would hide valid files.
  const response = await awaitDocument(pick());
  if (response === null) {
    return null;
  }
  const { uri, size } = response;
  const name = response.name ?? '';
  if (size === null) {
    const path = await copyToCache(uri);
    return { name, byteCount: await getByteCount(path), readBytes: () => readCachedFile(path) };
  }
  return {
    name,
    byteCount: size,
    // On Android the picker reports the copy of an empty file as an error.
    readBytes: async () => (size === 0 ? new Uint8Array() : readCachedFile(await copyToCache(uri))),
  };
}

async function saveFile(file: TextFile): Promise<'saved' | 'cancelled'> {
  const sourceUris = [await writeCachedFile(file)];
  const response = await awaitDocument(
    saveDocuments({ sourceUris, mimeType: file.mimeType, fileName: file.name, copy: true }),
  );
  if (response?.error) {
    throw new Error(`Cannot save the file: name=${file.name}, error=${response.error}`);
  }
  return response === null ? 'cancelled' : 'saved';
}

async function shareFile(file: TextFile): Promise<'shared' | 'cancelled'> {
  const isShared = await openShareSheet({ url: await writeCachedFile(file), type: file.mimeType });
  return isShared ? 'shared' : 'cancelled';
}

export function createNativeFiles(): Files {
  return { pickFile, saveFile, shareFile, clearCache: deleteCachedFiles };
}
