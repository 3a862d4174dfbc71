import { literal } from '@team-gantt/core/rules/message-values';

/** On one line, so that it cannot start a line of its own and pass for our words, and cut to so many characters. */
export function excerpt(text: string, length: number): string {
  const line = text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ').trim();
  const characters = Array.from(line.slice(0, 2 * length + 2));
  return characters.length > length ? `${characters.slice(0, length - 1).join('')}…` : line;
}

/** An excerpt as a value of a message. */
export const quoted = (text: string, length = 100): string => literal(excerpt(text, length));
