/** The pieces that the written file is put together from. */
import { toIso, type Day } from '../../model/day';
import { MINUTES_PER_DAY } from './codes';

export const MORNING = '08:00:00';
export const EVENING = '17:00:00';

/** `content` must be XML already. */
export const element = (name: string, content: string | number): string => `<${name}>${content}</${name}>`;

/** Elements in the order given, less those that are undefined. */
export function elements(contents: Record<string, string | number | undefined>): string {
  let xml = '';
  for (const name in contents) if (contents[name] !== undefined) xml += element(name, contents[name]);
  return xml;
}

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' };

/** XML has no way to write the control characters, so they are left out. */
export const escaped = (text: string): string =>
  text.replace(/[&<>]|[^\t\n -\uFFFD]/g, (character) => ESCAPES[character] ?? '');

export const dateTime = (day: Day, time: string): string => `${toIso(day)}T${time}`;

export function duration(workingDays: number): string {
  const seconds = Math.round(workingDays * MINUTES_PER_DAY * 60);
  return `PT${Math.floor(seconds / 3600)}H${Math.floor(seconds / 60) % 60}M${seconds % 60}S`;
}
