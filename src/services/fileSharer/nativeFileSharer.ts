import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { runWithLockSuspended } from '../app-lock/lockSuspension';
import type { FileSharer } from './fileSharer';

export const nativeFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, contents }) {
    // On Android the receiving app can read the file after shareAsync resolves, so each file is
    // deleted by the next share.
    const directory = new Directory(Paths.cache, 'shared-files');
    if (directory.exists) directory.delete();
    directory.create();

    const file = new File(directory, fileName);
    file.create();
    file.write(contents);
    await runWithLockSuspended(() => shareAsync(file.uri, { mimeType }));
  },
};
