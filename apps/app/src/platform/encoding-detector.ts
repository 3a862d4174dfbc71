import { TextDecoder } from '@exodus/bytes/encoding-browser.js';
import type { DetectEncoding } from '@team-gantt/core/formats/encodings';

export async function loadEncodingDetector(): Promise<DetectEncoding> {
  // The detector tries encodings out with the global decoder, and Expo's knows only UTF-8.
  globalThis.TextDecoder = TextDecoder;
  return (await import('@team-gantt/core/formats/detect-encoding')).detectEncoding;
}
