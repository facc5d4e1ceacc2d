import type { PhotoLibrary } from '@/services/photoLibrary/photoLibrary';

import { browserFilePicker } from './browserFilePicker';
import { downloadFileSharer } from './downloadFileSharer';

/** Picks with the browser's file chooser, and saves by downloading. */
export const browserPhotoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const [bytes] = await browserFilePicker.pickFiles({ allowsMultiple: false }, (file) =>
      file.readBytes(),
    );
    return bytes ? { status: 'picked', bytes } : { status: 'cancelled' };
  },
  async savePhoto(contents) {
    await downloadFileSharer.shareFile({ fileName: 'goal.jpg', mimeType: 'image/jpeg', contents });
    return 'saved';
  },
};
