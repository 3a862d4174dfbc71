import type { Steps } from '../../model/steps';
import type { TextPiece } from '../text';
import { characterOf, readXml } from '../xml/read-xml';

/** Excel writes a character that XML cannot hold as `_x000D_`. */
export function cellText(written: string): string {
  if (!written.includes('_x')) return written;
  const text = written.replace(/_x([\dA-F]{4})_/gi, (_, hex: string) => characterOf(Number.parseInt(hex, 16)) ?? '');
  return text.replace(/\r\n?/g, '\n');
}

/** Puts a string together from its runs of differently styled text. */
export class RichText {
  private text = '';
  private inReading = false;

  open(name: string): void {
    // Japanese Excel keeps how each word was typed beside it.
    if (name === 'rPh') this.inReading = true;
  }

  close(name: string, text: string): void {
    if (name === 'rPh') this.inReading = false;
    else if (name === 't' && !this.inReading) this.text += text;
  }

  take(): string {
    const { text } = this;
    this.text = '';
    return cellText(text);
  }
}

/** The strings that cells refer to by number. */
export function* readStrings(pieces: Iterable<TextPiece>): Steps<string[]> {
  const strings: string[] = [];
  const rich = new RichText();
  yield* readXml(pieces, {
    open: (name) => rich.open(name),
    close: (name, text) => (name === 'si' ? strings.push(rich.take()) : rich.close(name, text)),
  });
  return strings;
}
