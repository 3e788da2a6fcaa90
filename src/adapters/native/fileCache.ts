import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { Platform } from 'react-native';
import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  readFile,
  stat,
  unlink,
} from 'react-native-fs';
import { createId } from '../../utils/createId';
import type { TextFile } from '../files';

/** react-native-fs passes content as base64 text, so a large file crosses in pieces of this size. */
const CHUNK_BYTE_COUNT = 512 * 1024;

/** On Android, react-native-share can expose only files inside the cache directory. */
function getCacheDirectory(): string {
  return `${CachesDirectoryPath}/bekal-files`;
}

/** Gives each file its own directory, because a share target may still be reading a namesake. */
async function createCachePath(fileName: string): Promise<string> {
  const directory = `${getCacheDirectory()}/${createId()}`;
  await mkdir(directory);
  return `${directory}/${fileName}`;
}

/** Returns the `file://` URL of the written file. */
export async function writeCachedFile({ name, text }: TextFile): Promise<string> {
  const path = await createCachePath(name);
  const bytes = utf8fromStringLoose(text);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    await appendFile(path, toBase64(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)), 'base64');
  }
  return encodeURI(`file://${path}`);
}

/** Returns the new path of the file at the percent-encoded `fileUrl`. */
export async function moveToCache(fileUrl: string): Promise<string> {
  const path = await createCachePath('picked');
  await moveFile(decodeURIComponent(fileUrl), path);
  return path;
}

export async function getByteCount(path: string): Promise<number> {
  return (await stat(path)).size;
}

export async function readCachedFile(path: string): Promise<Uint8Array> {
  // On iOS `read` declares its numbers as `NSInteger *`, which the New Architecture rejects.
  if (Platform.OS === 'ios') {
    return fromBase64(await readFile(path, 'base64'));
  }
  // On Android `readFile` holds several copies of the file in the small Java heap.
  const bytes = new Uint8Array(await getByteCount(path));
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    bytes.set(fromBase64(await read(path, CHUNK_BYTE_COUNT, offset, 'base64')), offset);
  }
  return bytes;
}

export async function deleteCachedFiles(): Promise<void> {
  // `unlink` is recursive, and rejects a path that does not exist.
  if (await exists(getCacheDirectory())) {
    await unlink(getCacheDirectory());
  }
}
