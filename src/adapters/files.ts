export interface TextFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

export interface PickedFile {
  name: string;
  /** Known before the content is read, so that a caller can refuse a file over its limit. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Opens the system document picker. Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system "save as" dialog. */
  saveFile(file: TextFile): Promise<'saved' | 'cancelled'>;
  /** Opens the system share sheet. "shared" means that a target was selected, not that it stored the file. */
  shareFile(file: TextFile): Promise<'shared' | 'cancelled'>;
  /** Deletes the copies that the three methods above leave in the cache directory. */
  clearCache(): Promise<void>;
}
