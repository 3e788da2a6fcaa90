import type { Files, PickedFile, TextFile } from '../../src/adapters/files';

function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise(resolve => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files![0]!;
      resolve({
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    };
    input.click();
  });
}

/** Saving and sharing both download the file. Its object URL stands for the cached copy. */
export function createPreviewFiles(): Files {
  const objectUrls: string[] = [];

  async function downloadFile({ name, mimeType, text }: TextFile): Promise<void> {
    const href = URL.createObjectURL(new File([text], name, { type: mimeType }));
    objectUrls.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  }

  return {
    pickFile,
    saveFile: file => downloadFile(file).then(() => 'saved'),
    shareFile: file => downloadFile(file).then(() => 'shared'),
    clearCache: async () => objectUrls.splice(0).forEach(URL.revokeObjectURL),
  };
}
