export interface SharedFile {
  /** A file name without path separators. */
  fileName: string;
  mimeType: string;
  contents: string | Uint8Array;
}

export interface FileSharer {
  /** Opens the system share sheet for `file`. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copy of the last shared file, in a sharer that keeps one. */
  deleteCachedFiles?(): void;
}
