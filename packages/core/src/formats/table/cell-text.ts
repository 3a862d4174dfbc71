/** For comparing words: no case, no accents, and full-width forms as plain ones. */
export function fold(text: string): string {
  const plain = /[^ -~]/.test(text)
    ? text
        .normalize('NFKD')
        .replace(/[\u0300-\u036F]/g, '')
        .normalize('NFC')
    : text;
  return plain.toLowerCase().trim();
}

/** Empty, or what people and tools write for "nothing here". */
export const isBlank = (text: string): boolean =>
  text === '' || /^([-–—?]+|#?n\/?a|nan|nat|null|none|tb[acd]|nv|nd|nc|未定|待定|미정)$/i.test(text);

/** A number with a decimal point or comma, or null. */
export function decimal(cell: string): number | null {
  const text = fold(cell);
  return /^\+?(\d+([.,]\d*)?|[.,]\d+)(e[+-]\d\d?)?$/.test(text) ? Number(text.replace(',', '.')) : null;
}

/** Spreadsheets, and exports meant for them, put an apostrophe before text that would run as a formula. */
export const unguarded = (text: string): string => (/^'+[=+\-@]/.test(text) ? text.slice(1) : text);

/** A title as one line, with plain spaces. */
export function titleText(cell: string): string {
  const text = unguarded(cell.trim());
  return /[\t\n\u00A0]/.test(text) ? text.replace(/\s+/g, ' ') : text;
}
