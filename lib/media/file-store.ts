/** Every `path` is relative to the document directory, whose absolute location can change. */
export type MediaFileStore = {
  /** Returns the path of each file in MEDIA_DIRECTORY. */
  listPaths(): Promise<string[]>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getSize(path: string): Promise<number | null>;
  /** Returns the lowercase hex digest of an existing file. */
  computeSha256(path: string): Promise<string>;
  /** Returns an absolute URI for a video player. It is valid until the app exits. */
  getUri(path: string): Promise<string>;
  /** Returns null if the free space is unknown. */
  getAvailableBytes(): Promise<number | null>;
  /** Creates the file if it does not exist. Rejects if the disk is full. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces any file at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
};
