/** What Excel and Notepad save text as, by the names of the Encoding Standard. */
export const ENCODINGS = [
  'utf-8',
  'utf-16le',
  'utf-16be',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-874',
  'shift_jis',
  'euc-kr',
  'gb18030',
  'big5',
  'macintosh',
] as const;

export type Encoding = (typeof ENCODINGS)[number];

export type DetectEncoding = (bytes: Uint8Array) => Encoding;

export const isUnicode = (encoding: Encoding): boolean => encoding.startsWith('utf');
