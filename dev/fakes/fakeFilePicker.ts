import {
  readFilesInOrder,
  type FilePicker,
  type PickedFile,
} from '@/services/filePicker/filePicker';

interface FakeFile {
  name: string;
  contents: string | Uint8Array;
  /** Overrides the length of `contents`, to simulate a large file. */
  sizeBytes?: number;
}

export interface FakeFilePicker extends FilePicker {
  /** What the user chooses each time that the picker opens. An empty list is a cancellation. */
  selectedFiles: FakeFile[];
}

function convertToPickedFile({ name, contents, sizeBytes }: FakeFile): PickedFile {
  const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
  return {
    name,
    sizeBytes: sizeBytes ?? bytes.length,
    readBytes: async () => Uint8Array.from(bytes),
  };
}

export function createFakeFilePicker(selectedFiles: FakeFile[] = []): FakeFilePicker {
  const picker: FakeFilePicker = {
    selectedFiles,
    pickFiles: (_options, readFile) =>
      readFilesInOrder(picker.selectedFiles.map(convertToPickedFile), readFile),
  };
  return picker;
}
