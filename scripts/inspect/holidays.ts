import { bundledHolidays } from '../holidays/bundled';
import { Failure } from '../lib/run.js';
import type { Command } from './command';

export const holidays: Command = {
  args: ['REGION', 'YEAR'],
  summary: 'The bundled holidays of a region, such as JP or GB-SCT',
  run(region, year) {
    if (!/^\d{4}$/.test(year)) throw new Failure(`YEAR must have four digits, such as 2027, not "${year}".`);
    return bundledHolidays(region.toUpperCase(), Number(year));
  },
};
