// oxlint-disable-next-line typescript/triple-slash-reference
/// <reference path="./saxen.d.ts" />
import { Parser } from 'saxen';
import type { Steps } from '../../model/steps';
import { refuse } from '../plan/refusal';
import type { TextPiece } from '../text';

/** The value of the attribute with that name, or else ''. `:id` is `id` with any prefix. Good only during the call. */
export type Attribute = (name: string) => string;

/** Names come without their prefixes. The root's `depth` is 0. */
export interface XmlListener {
  /** `written` gives all attributes with their escapes left in, which is quicker where they hold only numbers and codes. */
  open?(name: string, attribute: Attribute, depth: number, written: () => Record<string, string>): void;
  /** `text` is what the element holds, or the last of it if it has children. */
  close?(name: string, text: string, depth: number): void;
}

/** No plan comes near these. Past them, the parser would spend its time rereading what it has buffered. */
const MAX_DEPTH = 256;
const MAX_BETWEEN_TAGS = 4 * 1024 * 1024;

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

/** Null for what no text can hold. */
export const characterOf = (code: number): string | null =>
  code > 0 && code <= 0x10ffff && (code < 0xd800 || code > 0xdfff) ? String.fromCodePoint(code) : null;

const withPlainLineEnds = (text: string) => (text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text);

/** The parser's own decoder cuts characters to 16 bits, which garbles emoji and rare Han. */
function unescaped(raw: string): string {
  const text = withPlainLineEnds(raw);
  if (!text.includes('&')) return text;
  return text.replace(/&(?:(amp|lt|gt|quot|apos)|#(\d+|x[\da-fA-F]+));/g, (_, name?: string, code?: string) =>
    name ? ENTITIES[name]! : (characterOf(Number(`0${code}`)) ?? ''),
  );
}

/** Streams a document past the listener, until its end or until `enough`. Nothing is ever fetched or expanded. */
export function* readXml(pieces: Iterable<TextPiece>, listener: XmlListener, enough = () => false): Steps<void> {
  const parser = new Parser();
  // Without their prefixes.
  const openNames: string[] = [];
  let text = '';
  let sinceTag = 0;
  let attributes: () => Record<string, string>;

  const attribute: Attribute = (name) => {
    const all = attributes();
    let value = all[name];
    if (name[0] === ':') for (const key in all) if (key.endsWith(name)) value = all[key];
    return value ? unescaped(value) : '';
  };
  parser.on('openTag', (name, getAttributes) => {
    if (openNames.length > MAX_DEPTH) refuse({ code: 'broken_xml' });
    attributes = getAttributes;
    text = '';
    sinceTag = 0;
    const local = name.slice(name.indexOf(':') + 1);
    listener.open?.(local, attribute, openNames.length, getAttributes);
    openNames.push(local);
  });
  parser.on('closeTag', () => {
    const name = openNames.pop()!;
    listener.close?.(name, text, openNames.length);
    text = '';
  });
  parser.on('text', (raw) => (text += unescaped(raw)));
  parser.on('cdata', (raw) => (text += withPlainLineEnds(raw)));
  parser.on('attention', (declaration) => /<!ENTITY/i.test(declaration) && refuse({ code: 'xml_entities' }));
  parser.on('error', () => refuse({ code: 'broken_xml' }));

  for (const piece of pieces) {
    sinceTag += piece.text.length;
    if (piece.text.includes('\0')) refuse({ code: 'broken_xml' });
    parser.write(piece.text);
    if (enough()) return;
    if (sinceTag > MAX_BETWEEN_TAGS) refuse({ code: 'broken_xml' });
    yield piece.share;
  }
  parser.end();
}
