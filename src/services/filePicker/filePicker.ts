export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /**
   * Opens the system picker for files of any type, then calls `readFile` on each chosen file in
   * turn. A file is readable only until the returned promise settles.
   *
   * @returns The results of `readFile`; empty when the user cancels.
   */
  pickFiles<Result>(
    options: { allowsMultiple: boolean },
    readFile: (file: PickedFile) => Promise<Result>,
  ): Promise<Result[]>;
}

/** Reads one file at a time, so that the bytes of only one are in memory. */
export async function readFilesInOrder<Result>(
  files: readonly PickedFile[],
  readFile: (file: PickedFile) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const file of files) results.push(await readFile(file));
  return results;
}
