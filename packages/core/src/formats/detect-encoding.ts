import { chardet } from 'jschardet';
import type { DetectEncoding, Encoding } from './encodings';

/** The detector's names for the encodings. It is offered no others. */
const NAMES: Record<string, Encoding> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16le',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  cp1252: 'windows-1252',
  cp1250: 'windows-1250',
  cp1251: 'windows-1251',
  cp1253: 'windows-1253',
  cp1254: 'windows-1254',
  cp1255: 'windows-1255',
  cp1256: 'windows-1256',
  cp874: 'windows-874',
  cp932: 'shift_jis',
  cp949: 'euc-kr',
  gb18030: 'gb18030',
  big5hkscs: 'big5',
};

/** The detector is large, so the app loads this file apart and hands the function in. */
export const detectEncoding: DetectEncoding = (bytes) => {
  const options = { includeEncodings: Object.keys(NAMES), noMatchEncoding: 'utf-8', compatNames: false };
  return NAMES[chardet.detect(bytes, options).encoding ?? ''] ?? 'utf-8';
};
