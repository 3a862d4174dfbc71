/** Lingui decodes `\uXXXX` and `\xXX` in what it has filled in, so a user's backslashes must go in as such an escape. */
export const literal = (text: string): string => text.replaceAll('\\', '\\u005c');
