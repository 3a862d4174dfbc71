/** A letter or digit with its accents, or else any one character. */
const initialOf = (word = '') => (/[\p{L}\p{N}]\p{M}*/u.exec(word) ?? /./u.exec(word))?.[0] ?? '';

/** Of the first and the last word. An e-mail address counts as the name before its @. */
export function initialsOf(name: string): string {
  const words = name
    .replace(/(\S)@\S+/, '$1')
    .split(/[\s._]+/)
    .filter(Boolean);
  return (initialOf(words[0]) + (words.length > 1 ? initialOf(words.at(-1)) : '')).toUpperCase();
}
