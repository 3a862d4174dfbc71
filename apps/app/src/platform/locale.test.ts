import { afterEach, expect, test, vi } from 'vitest';
import { deviceRegion, deviceWeekStart } from './locale.web';

afterEach(() => vi.unstubAllGlobals());

test.each([
  [['en-DE'], 'DE', 1],
  [['en-US'], 'US', 0],
  [['de-US'], 'US', 0],
  [['ar-EG'], 'EG', 6],
  [['en', 'en-GB'], 'GB', 1],
  [['de', 'en-US', 'en'], 'DE', 1],
  [['ja'], 'JP', 0],
  [['en-US@posix'], null, 1],
])('a browser with %j is in %s, where weeks start on day %i', (languages, region, weekStart) => {
  vi.stubGlobal('navigator', { language: languages[0], languages });
  expect([deviceRegion(), deviceWeekStart()]).toEqual([region, weekStart]);
});
