import type { Steps } from '../../model/steps';
import type { TextPiece } from '../text';
import { readXml } from '../xml/read-xml';

/** What a cell's look says about its meaning. */
export interface CellStyle {
  format: 'date' | 'percent' | 'plain';
  indent: number;
}

/** Those from 27 up are the East Asian and Thai ones. Times of day are left out: they are no days. */
const BUILT_IN_DATES = /^(1[4-7]|22|2[7-9]|3[0146]|5[0-47-8]|7[1-47]|81)$/;
const BUILT_IN_PERCENTS = /^(9|10)$/;

function formatOf(id: string, code: string | undefined): CellStyle['format'] {
  if (code === undefined) return BUILT_IN_DATES.test(id) ? 'date' : BUILT_IN_PERCENTS.test(id) ? 'percent' : 'plain';
  // Quoted text, escaped characters, colours and locales are no part of the pattern.
  const pattern = code.slice(0, 255).replace(/"[^"]*"|[\\_*].|\[[^\]]*\]|general/gi, '');
  return /[dy]|mmm/i.test(pattern) ? 'date' : pattern.includes('%') ? 'percent' : 'plain';
}

/** By the number that a cell gives as its style. */
export function* readStyles(pieces: Iterable<TextPiece>): Steps<CellStyle[]> {
  const codes = new Map<string, string>();
  const styles: CellStyle[] = [];
  let section = '';
  yield* readXml(pieces, {
    open(name, attribute, depth) {
      if (depth === 1) section = name;
      else if (section === 'numFmts') codes.set(attribute('numFmtId'), attribute('formatCode'));
      else if (section === 'cellXfs' && name === 'xf') {
        const id = attribute('numFmtId');
        styles.push({ format: formatOf(id, codes.get(id)), indent: 0 });
      } else if (section === 'cellXfs' && name === 'alignment' && styles.length > 0) {
        styles.at(-1)!.indent = Math.min(255, Math.max(0, Number(attribute('indent')) || 0));
      }
    },
  });
  return styles;
}
