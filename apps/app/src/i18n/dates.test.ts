import { i18n } from '@lingui/core';
import { afterEach, expect, test, vi } from 'vitest';
import { formatDateTime } from './dates';

afterEach(() => vi.unstubAllEnvs());

test('an instant reads in the zone that the device is in now', () => {
  i18n.loadAndActivate({ locale: 'en', locales: ['en-GB'], messages: {} });
  const instant = Date.UTC(2027, 5, 3, 22, 41);
  vi.stubEnv('TZ', 'Europe/London');
  expect(formatDateTime(instant)).toBe('3 Jun 2027 23:41');
  vi.stubEnv('TZ', 'Australia/Sydney');
  expect(formatDateTime(instant)).toMatch(/^4 Jun 2027 0?8:41$/);
});
