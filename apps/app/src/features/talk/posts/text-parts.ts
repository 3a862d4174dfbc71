import { find } from 'linkifyjs';

export interface TextPart {
  text: string;
  href?: string;
}

/** Splits text at its web and mail addresses. No other scheme becomes a link, since some run code. */
export function textParts(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let at = 0;
  for (const { href, start, end } of find(text, { defaultProtocol: 'https' })) {
    if (!/^(https?:\/\/|mailto:)/i.test(href)) continue;
    parts.push({ text: text.slice(at, start) }, { text: text.slice(start, end), href });
    at = end;
  }
  return [...parts, { text: text.slice(at) }].filter((part) => part.text !== '');
}
