// Writes the app's holiday files from the date-holidays package and corrections.json.
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import type { HolidayRegion } from '@team-gantt/core/formats/holidays';
import Holidays from 'date-holidays';
import { HOLIDAYS_FOLDER } from './bundled';
import { countryFile } from './country-file';
import { countryNames } from './country-names';

const GENERATED = new URL('../../apps/app/src/platform/holiday-index/', import.meta.url);
const HEADER = '// Written by `npm run holidays`.\n';

/** A line to each holiday or region, so that a change of the data makes a small diff. */
const writeData = (name: string, value: unknown) =>
  writeFileSync(new URL(name, HOLIDAYS_FOLDER), `${JSON.stringify(value).replace(/\["|\{"code"/g, '\n$&')}\n`);

for (const name of readdirSync(HOLIDAYS_FOLDER)) if (name.endsWith('.json')) rmSync(new URL(name, HOLIDAYS_FOLDER));

const source = new Holidays();
const countries = source.getCountries('en');
const regions: HolidayRegion[] = [];
for (const [country, countryName] of Object.entries(countries)) {
  const subdivisions = source.getStates(country, 'en') ?? {};
  writeData(`${country}.json`, countryFile(country, Object.keys(subdivisions)));
  regions.push({ code: country, name: countryName });
  for (const [code, name] of Object.entries(subdivisions))
    regions.push({ code: `${country}-${code}`, name: `${countryName} · ${name}` });
}
regions.sort((a, b) => a.name.localeCompare(b.name, 'en'));
writeData('regions.json', regions);

const codes = Object.keys(countries);
writeData('country-names.json', countryNames(codes));
writeFileSync(
  new URL('countries.ts', GENERATED),
  `${HEADER}export const HOLIDAY_COUNTRIES: readonly string[] = '${codes.join(' ')}'.split(' ');\n`,
);
const path = (name: string) => `'../../../public/holidays/${name}.json'`;
writeFileSync(
  new URL('bundle.ts', GENERATED),
  `${HEADER}import type { CountryNames, HolidayFile, HolidayRegion } from '@team-gantt/core/formats/holidays';

export const bundledRegions = (): HolidayRegion[] => require(${path('regions')});

export const bundledCountryNames = (): CountryNames => require(${path('country-names')});

export const BUNDLED_COUNTRIES: Record<string, () => HolidayFile> = {
${codes.map((code) => `  ${code}: () => require(${path(code)}),`).join('\n')}
};
`,
);
console.log(`Wrote the holidays of ${codes.length} countries and ${regions.length - codes.length} subdivisions.`);
