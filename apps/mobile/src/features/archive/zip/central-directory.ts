// Record layouts follow PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3. fflate's streaming Unzip is
// not used, because it ignores the central directory and can truncate a stored entry.
import { strFromU8 } from 'fflate';

import { ServiceError, type FileStorage } from '@polyrow/contracts';

import { ArchiveError, createDamagedArchiveError } from '../archive-error';

export const STORED_METHOD = 0;
export const DEFLATED_METHOD = 8;

export interface ZipEntry {
  /** Separated by "/". */
  name: string;
  compressionMethod: number;
  isEncrypted: boolean;
  crc: number;
  compressedByteCount: number;
  byteCount: number;
  localHeaderOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  byteCount: number;
  offset: number;
}

const END_RECORD = { signature: 0x06054b50, byteCount: 22, maxCommentByteCount: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, byteCount: 56 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const MAX_BYTES_PER_DIRECTORY_ENTRY = 4096;

const CODE_PAGE_437_UPPER_HALF =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00A0';

async function readView(fileStorage: FileStorage, path: string, offset: number, byteCount: number) {
  const bytes = await fileStorage.readBytes(path, offset, byteCount);
  if (bytes.length < byteCount) throw createDamagedArchiveError('it ends too early');
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function createDirectoryError(options?: ErrorOptions): ArchiveError {
  return createDamagedArchiveError('its list of contents cannot be read', options);
}

function findEndRecord(tail: DataView): number {
  for (let offset = tail.byteLength - END_RECORD.byteCount; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) return offset;
  }
  throw new ArchiveError('This is not a .trackproj file, or it was only partly copied.');
}

async function locateDirectory(
  fileStorage: FileStorage,
  path: string,
  fileByteCount: number,
): Promise<DirectoryLocation> {
  const tailOffset = Math.max(
    0,
    fileByteCount - END_RECORD.maxCommentByteCount - END_RECORD.byteCount,
  );
  const tail = await readView(fileStorage, path, tailOffset, fileByteCount - tailOffset);
  const endOffset = findEndRecord(tail);
  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR.signature) {
    return {
      entryCount: tail.getUint16(endOffset + 10, true),
      byteCount: tail.getUint32(endOffset + 12, true),
      offset: tail.getUint32(endOffset + 16, true),
    };
  }

  const recordOffset = readUint64(tail, locatorOffset + 8);
  if (recordOffset > fileByteCount) throw createDirectoryError();
  const record = await readView(fileStorage, path, recordOffset, ZIP64_END_RECORD.byteCount);
  if (record.getUint32(0, true) !== ZIP64_END_RECORD.signature) throw createDirectoryError();
  return {
    entryCount: readUint64(record, 32),
    byteCount: readUint64(record, 40),
    offset: readUint64(record, 48),
  };
}

/** Finder writes UTF-8 without the flag for it; Explorer writes the format's default, CP437. */
function decodeEntryName(bytes: Uint8Array): string {
  const utf8Name = strFromU8(bytes);
  if (!utf8Name.includes('\uFFFD')) return utf8Name;
  return Array.from(bytes, (byte) =>
    byte < 0x80 ? String.fromCharCode(byte) : CODE_PAGE_437_UPPER_HALF[byte - 0x80],
  ).join('');
}

/** ZIP64 moves each field that holds the marker into an extra field, in this order. */
function applyZip64Fields(entry: ZipEntry, view: DataView, startOffset: number, endOffset: number) {
  let offset = startOffset;
  while (offset + 4 <= endOffset && view.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  if (offset + 4 > endOffset) return;
  const fields = ['byteCount', 'compressedByteCount', 'localHeaderOffset'] as const;
  fields
    .filter((field) => entry[field] === ZIP64_MARKER)
    .forEach((field, index) => {
      entry[field] = readUint64(view, offset + 4 + index * 8);
    });
}

/** Throws RangeError when a record runs past the end of view. */
function parseEntries(view: DataView, entryCount: number): ZipEntry[] {
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    if (view.getUint32(offset, true) !== DIRECTORY_HEADER.signature) throw createDirectoryError();
    const nameOffset = offset + DIRECTORY_HEADER.byteCount;
    const extraOffset = nameOffset + view.getUint16(offset + 28, true);
    const commentOffset = extraOffset + view.getUint16(offset + 30, true);
    const entry = {
      name: decodeEntryName(bytes.subarray(nameOffset, extraOffset)).replace(/\\/g, '/'),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
      compressionMethod: view.getUint16(offset + 10, true),
      crc: view.getInt32(offset + 16, true),
      compressedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      localHeaderOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Fields(entry, view, extraOffset, commentOffset);
    entries.push(entry);
    offset = commentOffset + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** Lists a zip file's entries without reading their data. */
export async function readCentralDirectory(
  fileStorage: FileStorage,
  path: string,
  maxEntryCount: number,
): Promise<ZipEntry[]> {
  const file = await fileStorage.getEntry(path);
  if (file === null) throw new ServiceError('fileNotFound');
  const { entryCount, byteCount, offset } = await locateDirectory(
    fileStorage,
    path,
    file.byteCount,
  );
  if (entryCount > maxEntryCount) {
    throw new ArchiveError(`The file holds ${entryCount} items. The limit is ${maxEntryCount}.`);
  }
  if (offset + byteCount > file.byteCount) throw createDirectoryError();
  if (byteCount > maxEntryCount * MAX_BYTES_PER_DIRECTORY_ENTRY) throw createDirectoryError();

  const view = await readView(fileStorage, path, offset, byteCount);
  let entries: ZipEntry[];
  try {
    entries = parseEntries(view, entryCount);
  } catch (error) {
    throw createDirectoryError({ cause: error });
  }
  if (entries.some((entry) => entry.localHeaderOffset + entry.compressedByteCount > offset)) {
    throw createDirectoryError();
  }
  return entries;
}

/** The local header's name and extra field can differ in length from the directory's. */
export async function findEntryDataOffset(
  fileStorage: FileStorage,
  path: string,
  entry: ZipEntry,
): Promise<number> {
  const header = await readView(fileStorage, path, entry.localHeaderOffset, LOCAL_HEADER.byteCount);
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature) {
    throw createDamagedArchiveError(`"${entry.name}" is not where the list of contents says`);
  }
  const variableByteCount = header.getUint16(26, true) + header.getUint16(28, true);
  return entry.localHeaderOffset + LOCAL_HEADER.byteCount + variableByteCount;
}
