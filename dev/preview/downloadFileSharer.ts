import type { FileSharer } from '@/services/fileSharer/fileSharer';

/** Downloads the file that the phone would pass to its share sheet. */
export const downloadFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, contents }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([contents.slice()], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
