import { getCalendars, getLocales } from 'expo-localization';
import { weekStartOf } from '@team-gantt/core/rules/week-start';
import type { DeviceLocale } from './locale.types';

export const deviceRegion: DeviceLocale['deviceRegion'] = () => getLocales()[0].regionCode || null;

export const deviceWeekStart: DeviceLocale['deviceWeekStart'] = () => {
  // Both systems count Sunday as 1.
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday ? firstWeekday - 1 : weekStartOf(deviceRegion());
};
