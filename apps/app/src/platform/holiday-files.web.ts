import type { HolidayFiles } from './holiday-files.types';

// Static files, not script chunks: a chunk for each country would list them all in the first screen's script.
async function fetchFile<T>(name: string): Promise<T> {
  const response = await fetch(`/holidays/${name}.json`);
  if (!response.ok) throw new Error(`The holiday file ${name} answered ${response.status}`);
  return response.json();
}

export const holidayFiles: HolidayFiles = {
  country: fetchFile,
  regions: () => fetchFile('regions'),
  countryNames: () => fetchFile('country-names'),
};
