import type { CountryNames, HolidayFile, HolidayRegion } from '@team-gantt/core/formats/holidays';

/** The files that `npm run holidays` writes. A file that cannot be had right now rejects. */
export interface HolidayFiles {
  country(code: string): Promise<HolidayFile>;
  regions(): Promise<HolidayRegion[]>;
  countryNames(): Promise<CountryNames>;
}
