// Offsets are from PKWARE's APPNOTE, sections 4.3.12 and 4.3.16. JSZip does not expose entry sizes.
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_LENGTH = 46;
const END_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const MAXIMUM_COMMENT_LENGTH = 0xffff;

export function hasZipSignature(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';
}

function findDirectoryOffset(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD_LENGTH;
  const firstOffset = Math.max(0, lastOffset - MAXIMUM_COMMENT_LENGTH);
  for (let offset = lastOffset; offset >= firstOffset; offset--) {
    if (view.getUint32(offset, true) === END_SIGNATURE) return view.getUint32(offset + 16, true);
  }
  throw new Error('bytes has no end of central directory record');
}

/**
 * Totals the unpacked sizes in a ZIP file's central directory, without unpacking anything.
 * Throws when the directory is missing or truncated.
 */
export function measureUnpackedBytes(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = findDirectoryOffset(view);
  if (view.getUint32(offset, true) !== ENTRY_SIGNATURE) {
    throw new Error(`bytes has no central directory at offset ${offset}`);
  }
  let totalBytes = 0;
  while (view.getUint32(offset, true) === ENTRY_SIGNATURE) {
    totalBytes += view.getUint32(offset + 24, true);
    const nameLength = view.getUint16(offset + 28, true);
    const extraFieldLength = view.getUint16(offset + 30, true);
    const commentLength = view.getUint16(offset + 32, true);
    offset += ENTRY_HEADER_LENGTH + nameLength + extraFieldLength + commentLength;
  }
  return totalBytes;
}
