import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { runWithLockSuspended } from '../app-lock/lockSuspension';
import { readFilesInOrder, type FilePicker } from './filePicker';

export const nativeFilePicker: FilePicker = {
  async pickFiles({ allowsMultiple }, readFile) {
    // Neither platform has a file type for OFX, QFX or QBO, so a filter would hide those files.
    const { assets } = await runWithLockSuspended(() =>
      getDocumentAsync({ type: '*/*', multiple: allowsMultiple, copyToCacheDirectory: true }),
    );
    const cachedCopies = (assets ?? []).map(({ name, uri }) => ({ name, file: new File(uri) }));
    try {
      const pickedFiles = cachedCopies.map(({ name, file }) => ({
        name,
        sizeBytes: file.size,
        readBytes: () => file.bytes(),
      }));
      return await readFilesInOrder(pickedFiles, readFile);
    } finally {
      for (const { file } of cachedCopies) if (file.exists) file.delete();
    }
  },
};
