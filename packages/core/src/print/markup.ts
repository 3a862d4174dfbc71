/** Text that is safe to put in a page as it is. */
export class Markup {
  constructor(readonly text: string) {}
}

type Part = Markup | string | number | false | null | undefined | readonly Part[];

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

export const rounded = (value: number): number => Math.round(value * 100) / 100;

function textOf(part: Part): string {
  if (part instanceof Markup) return part.text;
  if (typeof part === 'string') return part.replace(/[&<>"']/g, (char) => ESCAPES[char]!);
  if (typeof part === 'number') return String(rounded(part));
  return part ? part.map(textOf).join('') : '';
}

/** Every string that goes in is escaped, so users' text stays text. */
export const markup = (fixed: TemplateStringsArray, ...parts: Part[]): Markup =>
  new Markup(fixed.map((text, i) => text + textOf(parts[i])).join(''));

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const rect = ({ x, y, width, height }: Box, look: string, radius = 0): Markup =>
  markup`<rect class="${look}" x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"/>`;

/** Words are left to the print engine, which shapes any script and cuts what does not fit. */
export const label = ({ x, y, width, height }: Box, text: string, look = ''): Markup =>
  markup`<div class="label ${look}" style="inset-inline-start:${x}pt;top:${y}pt;width:${width}pt;height:${height}pt"><span dir="auto">${text}</span></div>`;
