import { readFileSync } from 'node:fs';

export const LANGUAGE = process.env.WALK_LANGUAGE ?? 'en';

const entries = [
  ...readFileSync(`apps/app/src/i18n/catalogs/${LANGUAGE}.po`, 'utf8').matchAll(/^msgid (".*")\nmsgstr (".*")$/gm),
].map(([, id, text]) => [JSON.parse(id), JSON.parse(text)]);

const patternOf = (text: string) =>
  text
    .split(/\{\w+\}/)
    .map((part) => part.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'))
    .join('.+');

/** Matches a name that begins with this message, in the walk's language. A placeholder matches anything. */
export function words(message: string): RegExp {
  const texts = [message, ...entries.filter(([id, text]) => id === message && text).map(([, text]) => text)];
  return new RegExp(`^\\u200f?(${texts.map(patternOf).join('|')})($|[\\s,،、.])`);
}
