/** For comparing words: no case, no accents, and full-width forms as plain ones. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .trim();

/** Empty, or what people and tools write for "nothing here". */
export const isBlank = (text: string): boolean =>
  text === '' || /^([-–—?]+|#?n\/?a|nan|nat|null|none|tb[acd]|nv|nd|nc|未定|待定|미정)$/i.test(text);

/** A number with a decimal point or comma, or null. */
export const decimal = (text: string): number | null =>
  /^\+?(\d+([.,]\d*)?|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : null;

/** Spreadsheets, and exports meant for them, put an apostrophe before text that would run as a formula. */
export const unguarded = (text: string): string => (/^'+[=+\-@]/.test(text) ? text.slice(1) : text);

/** A title as one line. */
export const titleText = (cell: string): string => {
  const text = unguarded(cell.trim());
  return text.includes('\n')
    ? text
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean)
        .join(' ')
    : text;
};
