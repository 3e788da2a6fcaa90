import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { CachesDirectoryPath } from 'react-native-fs';
import NativeShare from 'react-native-share';
import { createNativeFiles } from './files';

jest.mock('react-native-share', () => ({ __esModule: true, default: { open: jest.fn() } }));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

// The library's calls, over a real temporary directory whose path needs percent-encoding.
jest.mock('react-native-fs', () => {
  const { existsSync, promises } = require('node:fs');
  return {
    CachesDirectoryPath: `${require('node:os').tmpdir()}/bekal cache ${process.pid}`,
    appendFile: promises.appendFile,
    exists: async path => existsSync(path),
    mkdir: path => promises.mkdir(path, { recursive: true }),
    moveFile: (source, target) => promises.rename(source.replace('file://', ''), target),
    async read(path, length, position, encoding) {
      if (require('react-native').Platform.OS === 'ios') {
        throw new Error('Objective C type NSInteger is unsupported.');
      }
      const bytes = await promises.readFile(path);
      return bytes.toString(encoding, position, position + length);
    },
    readFile: promises.readFile,
    stat: promises.stat,
    unlink: path => promises.rm(path, { recursive: true }),
  };
});

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const CSV_FILE = { name: 'bekal.csv', mimeType: 'text/csv', text: '\uFEFFKopi ☕\r\n' };
/** 1.5 MB, so that chunk boundaries fall inside characters. */
const LARGE_TEXT = 'a🍜'.repeat(300_000);

const files = createNativeFiles();

function setPickedDocument(content, size = Buffer.byteLength(content)) {
  pick.mockResolvedValue([{ uri: 'content://downloads/7', name: 'data.csv', size }]);
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    const path = `${fs.mkdtempSync(`${CachesDirectoryPath}/`)}/${fileName}`;
    fs.writeFileSync(path, content);
    return [{ status: 'success', localUri: pathToFileURL(path).href }];
  });
}

function listCachedFileNames() {
  const entries = fs.readdirSync(CachesDirectoryPath, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

const readUrl = url => fs.readFileSync(fileURLToPath(url), 'utf8');

beforeEach(() => {
  jest.clearAllMocks();
  fs.mkdirSync(CachesDirectoryPath);
  NativeShare.open.mockResolvedValue({ success: true });
  saveDocuments.mockResolvedValue([{ error: null }]);
});

afterEach(() => fs.rmSync(CachesDirectoryPath, { recursive: true }));

describe('pickFile', () => {
  test.each(['android', 'ios'])('reads every byte of a large file on %s', async platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    setPickedDocument(LARGE_TEXT);

    const file = await files.pickFile();

    expect(Buffer.from(await file.readBytes()).toString()).toBe(LARGE_TEXT);
  });

  test('reports the size without copying the file', async () => {
    setPickedDocument('video', 2_000_000_000);

    const file = await files.pickFile();

    expect(file).toMatchObject({ name: 'data.csv', byteCount: 2_000_000_000 });
    expect(listCachedFileNames()).toEqual([]);
  });

  test('measures a file whose provider reports no size', async () => {
    setPickedDocument('12345', null);

    expect(await files.pickFile()).toMatchObject({ byteCount: 5 });
  });

  test('reads an empty file, which the picker refuses to copy', async () => {
    setPickedDocument('');
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }]);

    const file = await files.pickFile();

    expect(await file.readBytes()).toHaveLength(0);
  });

  test('rejects when the copy resolves with an error', async () => {
    setPickedDocument('12345');
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    const file = await files.pickFile();

    await expect(file.readBytes()).rejects.toThrow('copyError=ENOSPC');
  });

  test('resolves with null on a cancellation', async () => {
    pick.mockRejectedValue(CANCELLATION);

    expect(await files.pickFile()).toBeNull();
  });

  test('rejects on any other picker error', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(files.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

describe('saveFile', () => {
  test('passes the name, the type and an encoded URL to the dialog', async () => {
    expect(await files.saveFile(CSV_FILE)).toBe('saved');

    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [expect.stringMatching(/^file:\/\/\S+\/bekal\.csv$/)],
      fileName: 'bekal.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  test('writes a large text as UTF-8', async () => {
    await files.saveFile({ ...CSV_FILE, text: LARGE_TEXT });

    expect(readUrl(saveDocuments.mock.lastCall[0].sourceUris[0])).toBe(LARGE_TEXT);
  });

  test('reports a cancellation', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);

    expect(await files.saveFile(CSV_FILE)).toBe('cancelled');
  });

  test('rejects when the dialog resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No output stream' }]);

    await expect(files.saveFile(CSV_FILE)).rejects.toThrow('error=No output stream');
  });
});

describe('shareFile', () => {
  test('shares a URL inside the cache directory, with its type', async () => {
    expect(await files.shareFile(CSV_FILE)).toBe('shared');

    expect(NativeShare.open).toHaveBeenCalledWith({
      url: expect.stringContaining(pathToFileURL(CachesDirectoryPath).href),
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  test('keeps two files of the same name apart', async () => {
    await files.shareFile(CSV_FILE);
    await files.shareFile({ ...CSV_FILE, text: 'Teh' });

    const texts = NativeShare.open.mock.calls.map(([{ url }]) => readUrl(url));
    expect(texts).toEqual(['\uFEFFKopi ☕\r\n', 'Teh']);
  });

  test('reports a cancellation', async () => {
    NativeShare.open.mockResolvedValue({ success: false, dismissedAction: true });

    expect(await files.shareFile(CSV_FILE)).toBe('cancelled');
  });
});

describe('clearCache', () => {
  test('deletes picked, saved and shared copies, and no other file', async () => {
    fs.writeFileSync(`${CachesDirectoryPath}/other.bin`, '');
    setPickedDocument('12345');
    await (await files.pickFile()).readBytes();
    await files.saveFile(CSV_FILE);
    await files.shareFile(CSV_FILE);

    await files.clearCache();

    expect(listCachedFileNames()).toEqual(['other.bin']);
  });

  test('resolves when nothing was cached', async () => {
    await expect(files.clearCache()).resolves.toBeUndefined();
  });
});
