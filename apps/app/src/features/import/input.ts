import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import type { Input } from '@team-gantt/core/formats/open-file';
import { LIMITS } from '@team-gantt/core/model/limits';
import { JobFailure } from '@/components/job/job';
import { loadEncodingDetector } from '@/platform/encoding-detector';
import type { Offer } from './offered';

const MEGABYTE = 1024 * 1024;

function fail(cause: string): never {
  throw new JobFailure(cause);
}

function checkSize(bytes: number): void {
  if (bytes <= LIMITS.importBytes) return;
  const size = i18n.number(Math.ceil(bytes / MEGABYTE));
  const limit = i18n.number(LIMITS.importBytes / MEGABYTE);
  fail(t`It is ${size} MB, and the limit is ${limit} MB.`);
}

/** The detector unpacks its tables on first use, which goes unnoticed while the user looks for a file. */
export async function warmUp(): Promise<void> {
  const detect = await loadEncodingDetector().catch(() => null);
  detect?.(Uint8Array.of(0x41));
}

/** Fetches what was offered. Throws a `JobFailure` with the cause. */
export async function inputOf(offer: Offer): Promise<Input> {
  if ('pasted' in offer) {
    checkSize(offer.pasted.length);
    return offer;
  }
  const [file, ...others] = offer.files;
  if (!file || others.length > 0) fail(t`Import one file at a time.`);
  checkSize(file.size);
  const [bytes, detectEncoding] = await Promise.all([
    file.read(0, file.size).catch(() => fail(t`It could not be opened. It may be a folder, or have been moved.`)),
    loadEncodingDetector().catch(() => fail(t`A part of the app could not be fetched. Check your connection.`)),
  ]);
  return { name: file.name, bytes, detectEncoding };
}
