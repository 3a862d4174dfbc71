/** Codes that devices still send for languages that we file under another. */
const ALIASES: Record<string, string> = { no: 'nb', nn: 'nb', iw: 'he', in: 'id' };

/** The catalog names that would suit a tag: zh-TW reads zh-Hant, and pt-BR reads pt. */
function namesFor(tag: string): string[] {
  try {
    const { language, script } = new Intl.Locale(tag).maximize();
    return [`${language}-${script}`, ALIASES[language] ?? language];
  } catch {
    return [];
  }
}

/** The language of the first tag that has a catalog. Phones need the polyfill of `Intl.Locale`. */
export function matchLanguage(tags: readonly string[], hasCatalog: (name: string) => boolean): string | undefined {
  for (const tag of tags) {
    const name = namesFor(tag).find(hasCatalog);
    if (name) return name;
  }
  return undefined;
}
