import type { HolidayFiles } from './holiday-files.types';
import { BUNDLED_COUNTRIES, bundledCountryNames, bundledRegions } from './holiday-index/bundle';

export const holidayFiles: HolidayFiles = {
  async country(code) {
    const load = BUNDLED_COUNTRIES[code];
    if (!load) throw new Error(`No holidays are bundled for ${code}`);
    return load();
  },
  regions: async () => bundledRegions(),
  countryNames: async () => bundledCountryNames(),
};
