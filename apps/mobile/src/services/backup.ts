export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface BackupFiles {
  /** Offers `json` as a file in the share sheet. The phone does not report whether it was saved. */
  shareFile(fileName: string, json: string): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface BackupServices {
  backupFiles: BackupFiles;
}
