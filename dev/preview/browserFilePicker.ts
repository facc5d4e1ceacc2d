import { getDocumentAsync } from 'expo-document-picker';

import { readFilesInOrder, type FilePicker } from '@/services/filePicker/filePicker';

/** Opens the browser's file chooser, which Playwright drives through its `filechooser` event. */
export const browserFilePicker: FilePicker = {
  async pickFiles({ allowsMultiple }, readFile) {
    const { output } = await getDocumentAsync({ multiple: allowsMultiple, base64: false });
    const pickedFiles = Array.from(output ?? [], (file) => ({
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }));
    return readFilesInOrder(pickedFiles, readFile);
  },
};
