export interface SharedFile {
  /** The name that the recipient sees, with its extension. */
  name: string;
  mimeType: string;
  bytes: ArrayBuffer;
}

/** The system share sheet. Dismissing it is not an error. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes what `shareFile` left in the cache directory. */
  clearSharedFiles: () => Promise<void>;
}
