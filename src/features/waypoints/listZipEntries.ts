import { strFromU8 } from "fflate";

// The offsets in this file are those of the ZIP specification (PKWARE APPNOTE, sections 4.3 and 4.5.3).
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTE_COUNT = 22;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_FIELD_ID = 1;
/** Replaces a value that is in the ZIP64 extra field. */
const ZIP64_PLACEHOLDER = 0xffffffff;

export type ZipEntry = {
  path: string;
  data: Uint8Array;
  isCompressed: boolean;
  unzippedByteCount: number;
  checksum: number;
};

function findDirectory(view: DataView): { offset: number; entryCount: number } {
  const maxOffset = view.byteLength - END_RECORD_BYTE_COUNT;
  let endOffset = maxOffset;
  while (view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) {
    endOffset -= 1;
    if (endOffset < maxOffset - MAX_COMMENT_BYTE_COUNT)
      throw new Error("archive has no end of central directory record");
  }
  if (view.getUint32(endOffset - 20, true) !== ZIP64_LOCATOR_SIGNATURE) {
    return { offset: view.getUint32(endOffset + 16, true), entryCount: view.getUint16(endOffset + 10, true) };
  }
  const zip64EndOffset = view.getUint32(endOffset - 12, true);
  return { offset: view.getUint32(zip64EndOffset + 48, true), entryCount: view.getUint32(zip64EndOffset + 32, true) };
}

/** Replaces each placeholder in `values` with the next value of the ZIP64 field among the fields at `extraOffset`. */
function resolveZip64Values(view: DataView, extraOffset: number, values: number[]): number[] {
  if (!values.includes(ZIP64_PLACEHOLDER)) return values;
  let fieldOffset = extraOffset;
  while (view.getUint16(fieldOffset, true) !== ZIP64_FIELD_ID) fieldOffset += 4 + view.getUint16(fieldOffset + 2, true);
  let valueOffset = fieldOffset + 4;
  return values.map((value) => {
    if (value !== ZIP64_PLACEHOLDER) return value;
    const zip64Value = view.getUint32(valueOffset, true) + view.getUint32(valueOffset + 4, true) * 2 ** 32;
    valueOffset += 8;
    return zip64Value;
  });
}

/**
 * Reads the central directory of `archive`, and throws if it is missing or truncated. fflate cannot do this: it exposes
 * no checksums, `unzipSync` cannot be cancelled, and `Unzip` ends an entry at any bytes that resemble a signature.
 */
export function listZipEntries(archive: Uint8Array): ZipEntry[] {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  const directory = findDirectory(view);
  const entries: ZipEntry[] = [];
  let { offset } = directory;
  while (entries.length < directory.entryCount) {
    const pathOffset = offset + 46;
    const extraOffset = pathOffset + view.getUint16(offset + 28, true);
    const values = [offset + 24, offset + 20, offset + 42].map((valueOffset) => view.getUint32(valueOffset, true));
    const [unzippedByteCount = 0, dataByteCount = 0, headerOffset = 0] = resolveZip64Values(view, extraOffset, values);
    const dataOffset =
      headerOffset + 30 + view.getUint16(headerOffset + 26, true) + view.getUint16(headerOffset + 28, true);
    entries.push({
      // Decoded as Latin-1, because only the ASCII characters of a path are used.
      path: strFromU8(archive.subarray(pathOffset, extraOffset), true),
      data: archive.subarray(dataOffset, dataOffset + dataByteCount),
      isCompressed: view.getUint16(offset + 10, true) !== 0,
      unzippedByteCount,
      checksum: view.getInt32(offset + 16, true),
    });
    offset = extraOffset + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}
