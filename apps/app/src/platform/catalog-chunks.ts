/** The language whose catalog a script of the web build holds, if it holds one. Metro names it after the .po file. */
export const languageOfChunk = (path: string): string | undefined =>
  /\/([a-z]{2}(?:-[A-Z][a-z]{3})?)-[\da-f]{32}\.js$/.exec(path)?.[1];
