import { weekStartOf } from '@team-gantt/core/rules/week-start';
import type { DeviceLocale } from './locale.types';

/** Browsers tell the region only through their language tags. A bare language stands for its main country. */
export const deviceRegion: DeviceLocale['deviceRegion'] = () => {
  try {
    const first = new Intl.Locale(navigator.language);
    const locales = [first, ...navigator.languages.map((tag) => new Intl.Locale(tag))];
    const regional = locales.find(({ language, region }) => language === first.language && region);
    return (regional ?? first.maximize()).region ?? null;
  } catch {
    // Chromium on Linux can report a tag that is not well formed, such as `en-US@posix`.
    return null;
  }
};

export const deviceWeekStart: DeviceLocale['deviceWeekStart'] = () => weekStartOf(deviceRegion());
