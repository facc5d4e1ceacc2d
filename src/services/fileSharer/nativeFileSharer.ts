import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { runWithLockSuspended } from '../app-lock/lockSuspension';
import type { FileSharer } from './fileSharer';

const directory = new Directory(Paths.cache, 'shared-files');

function deleteCachedFiles(): void {
  if (directory.exists) directory.delete();
}

export const nativeFileSharer: FileSharer = {
  deleteCachedFiles,

  async shareFile({ fileName, mimeType, contents }) {
    // On Android the receiving app can read the file after shareAsync resolves, so each file is
    // deleted by the next share.
    deleteCachedFiles();
    directory.create();

    const file = new File(directory, fileName);
    file.create();
    file.write(contents);
    await runWithLockSuspended(() => shareAsync(file.uri, { mimeType }));
  },
};
