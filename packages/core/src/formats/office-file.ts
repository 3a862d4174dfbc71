/** The container of Office's files before 2007, of MS Project's own, and of any workbook that has a password. */
const SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1];
/** An entry of its directory begins with a name in UTF-16, and lies at a multiple of its own length. */
const ENTRY_BYTES = 128;

/** By the name of a stream that only that kind has. A project may have a workbook embedded, so it comes first. */
const KINDS = [
  ['protected', 'EncryptedPackage\0'],
  ['mpp', 'TBkndTask\0'],
  ['xls', 'Workbook\0'],
  ['xls', 'Book\0'],
] as const;

function hasStream(bytes: Uint8Array, name: string): boolean {
  const codes = Array.from(name, (character) => character.charCodeAt(0));
  for (let at = 0; at < bytes.length; at += ENTRY_BYTES) {
    if (bytes[at] === codes[0] && codes.every((code, index) => bytes[at + index * 2] === code)) return true;
  }
  return false;
}

/** What such a file is, so that its refusal can say what to do. Null for any other file. */
export function officeFileKind(bytes: Uint8Array, fileName: string): 'protected' | 'mpp' | 'xls' | 'binary' | null {
  if (!SIGNATURE.every((byte, index) => bytes[index] === byte)) return null;
  const extension = fileName.split('.').at(-1)?.toLowerCase();
  const found = KINDS.find(([, stream]) => hasStream(bytes, stream)) ?? KINDS.find(([kind]) => kind === extension);
  return found?.[0] ?? 'binary';
}
