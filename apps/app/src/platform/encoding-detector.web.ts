import type * as native from './encoding-detector';

export const loadEncodingDetector: typeof native.loadEncodingDetector = async () =>
  (await import('@team-gantt/core/formats/detect-encoding')).detectEncoding;
