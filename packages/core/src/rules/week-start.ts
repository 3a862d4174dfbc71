import type { Weekday } from '../model/day';

// From Unicode CLDR 48. Hermes and some browsers have no `Intl.Locale` week data to ask.
const EXCEPTIONS: [Weekday, string][] = [
  [0, 'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA'],
  [0, 'PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'],
  [5, 'MV'],
  [6, 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'],
];

const MONDAY = 1;

/** The day on which a country's calendars begin the week. */
export const weekStartOf = (region: string | null): Weekday =>
  EXCEPTIONS.find(([, regions]) => region !== null && regions.split(' ').includes(region))?.[0] ?? MONDAY;
