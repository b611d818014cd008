export type PickedFile = {
  byteCount: number;
  readText(): Promise<string>;
};

export type BackupFiles = {
  /** Offers `text` as a JSON file through the share sheet. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
};
