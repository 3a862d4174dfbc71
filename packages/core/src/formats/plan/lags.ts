/** How many days a working week has. */
export const daysPerWeek = (workDays: number): number => workDays.toString(2).replaceAll('0', '').length;
