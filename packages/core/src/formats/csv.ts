import Papa from 'papaparse';
import type { Steps } from '../model/steps';
import { refuse } from './plan/refusal';
import { isDate } from './table/date-text';
import { headerScore } from './table/header-words';
import { HEADER_SEARCH_ROWS, MAX_COLUMNS, MAX_ROWS, type Row } from './table/table';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 128 * 1024;
const PIECE_LENGTH = 62_500;
const MAX_ROW_LENGTH = 2_000_000;

/** Excel's hint, as the first line. */
const DECLARED_DELIMITER = /^"?sep=([^\n"])[^\n]*/i;
/** Around text that was copied from Markdown. */
const CODE_FENCE = /^```\w*$/;
const JSON_START = /^\s*[[{]\s*["{]/;
const CALENDAR_START = /^\s*BEGIN:V/i;

/**
 * Papa's own guess counts cells per line, which title rows and decimal commas throw off.
 * The right delimiter is the one that brings out headers, or else dates.
 */
function guessDelimiter(text: string, pasted: boolean): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROWS }).data;
    const dates = rows.flat().filter(isDate).length;
    const splitRows = pasted ? 0 : rows.filter((cells) => cells.length > 1).length;
    return Math.max(0, ...rows.map(headerScore)) * 1e9 + dates * 1e3 + splitRows;
  });
  const best = Math.max(...scores);
  // Spreadsheets copy with tabs, so a pasted line is not split at its commas without a reason.
  return pasted && scores[DELIMITERS.indexOf('\t')] === best ? '\t' : DELIMITERS[scores.indexOf(best)]!;
}

/** People type `a, "b, c"`, but Papa takes a quote as opening a cell only right after the delimiter. */
function dropSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "') || !DELIMITERS.includes(delimiter)) return text;
  // The bound keeps a monstrous cell from overflowing the matcher's stack.
  return text.replace(new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*){0,20000}")`, 'g'), '$1$2');
}

interface Parsed {
  cells: string[];
  faulty: boolean;
  /** Where the next row begins. */
  end: number;
}

function parsePiece(piece: string, delimiter: string): Parsed[] {
  const rows: Parsed[] = [];
  Papa.parse<string[]>(piece, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) => void rows.push({ cells: data, faulty: errors.length > 0, end: meta.cursor }),
  });
  return rows;
}

function* parseRows(text: string, delimiter: string): Steps<Row[]> {
  const rows: Row[] = [];
  let row = 0;
  for (let at = 0, length = PIECE_LENGTH; at < text.length && rows.length <= MAX_ROWS;) {
    yield at / text.length;
    const parsed = parsePiece(text.slice(at, at + length), delimiter);
    const isLast = at + length >= text.length;
    // The piece's last row may go on, so it is read again with the next. If it is the only one, that piece is longer.
    const unfinished = isLast ? undefined : parsed.pop();
    for (const { cells, faulty } of parsed) {
      row++;
      if (faulty) refuse({ code: 'unclosed_quote', row });
      if (cells.length > MAX_COLUMNS) refuse({ code: 'too_many_columns', row, limit: MAX_COLUMNS });
      if (cells.some((cell) => cell.trim() !== '') && !CODE_FENCE.test(cells[0]!)) rows.push({ row, cells });
    }
    if (!unfinished) break;
    if (unfinished.cells.length > MAX_COLUMNS) refuse({ code: 'too_many_columns', row: row + 1, limit: MAX_COLUMNS });
    if (parsed.length === 0 && length >= MAX_ROW_LENGTH) refuse({ code: 'row_too_long', row: row + 1, limit: length });
    at += parsed.at(-1)?.end ?? 0;
    length = parsed.length > 0 ? PIECE_LENGTH : length * 2;
  }
  return rows;
}

/** The rows of comma-, semicolon-, tab- or bar-separated text. */
export function* csvRows(source: string, pasted = false): Steps<Row[]> {
  if (source.includes('\0')) refuse({ code: 'binary' });
  if (CALENDAR_START.test(source)) refuse({ code: 'calendar' });
  if (JSON_START.test(source)) refuse({ code: 'not_a_table' });
  // Files that were joined have a byte-order mark each.
  const lines = source.replace(/\r\n?/g, '\n').replace(/^\uFEFF+/gm, '');
  yield 0;
  // 0x1A is the end-of-file mark that DOS tools append.
  const text = (lines.endsWith('\u001A') ? lines.slice(0, -1) : lines).replace(DECLARED_DELIMITER, '').trimEnd();
  const delimiter = DECLARED_DELIMITER.exec(lines)?.[1] ?? guessDelimiter(text, pasted);
  yield 0;
  return yield* parseRows(dropSpacesBeforeQuotes(text, delimiter), delimiter);
}
