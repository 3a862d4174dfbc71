import Papa from 'papaparse';
import { attempt, refuse, type Reading } from './plan/refusal';
import { isDate } from './table/date-text';
import { headerScore } from './table/header-words';
import { HEADER_SEARCH_ROWS, MAX_ROWS, toTable, type Row, type Table } from './table/table';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 128 * 1024;
const MAX_COLUMNS = 16_384; // As in Excel.

/** Excel's hint, as the first line. */
const DECLARED_DELIMITER = /^"?sep=([^\n"])[^\n]*/i;
/** Around text that was copied from Markdown. */
const CODE_FENCE = /^```\w*$/;
const XML_JSON_OR_CALENDAR = /^\s*(<[?!a-z]|[[{]\s*["{]|BEGIN:V)/i;

/**
 * Papa's own guess counts cells per line, which title rows and decimal commas throw off.
 * The right delimiter is the one that brings out headers, or else dates.
 */
function guessDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROWS }).data;
    const dates = rows.flat().filter(isDate).length;
    const splitRows = rows.filter((cells) => cells.length > 1).length;
    return Math.max(0, ...rows.map(headerScore)) * 1e9 + dates * 1e3 + splitRows;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))]!;
}

/** People type `a, "b, c"`, but Papa takes a quote as opening a cell only right after the delimiter. */
function dropSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "') || !DELIMITERS.includes(delimiter)) return text;
  // The bound keeps a monstrous cell from overflowing the matcher's stack.
  return text.replace(new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*){0,20000}")`, 'g'), '$1$2');
}

function parseRows(text: string, delimiter: string): Row[] {
  const rows: Row[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text first, so it could not stop at the limit.
    fastMode: false,
    step({ data: cells, errors }, parser) {
      row++;
      if (errors.length > 0) refuse({ code: 'unclosed_quote', row });
      if (cells.length > MAX_COLUMNS) refuse({ code: 'too_many_columns', row, limit: MAX_COLUMNS });
      if (cells.some((cell) => cell.trim() !== '') && !CODE_FENCE.test(cells[0]!)) rows.push({ row, cells });
      if (rows.length > MAX_ROWS) parser.abort();
    },
  });
  return rows;
}

/** The first stage of an import: comma-, semicolon-, tab- or bar-separated text to a table. */
export const readCsv = (source: string): Reading<Table> =>
  attempt(() => {
    if (source.includes('\0')) refuse({ code: 'binary' });
    if (XML_JSON_OR_CALENDAR.test(source)) refuse({ code: 'not_a_table' });
    // 0x1A is the end-of-file mark that DOS tools append.
    const lines = source.replace(/^\uFEFF+/, '').replace(/\r\n?/g, '\n');
    const text = (lines.endsWith('\u001A') ? lines.slice(0, -1) : lines).replace(DECLARED_DELIMITER, '');
    const delimiter = DECLARED_DELIMITER.exec(lines)?.[1] ?? guessDelimiter(text);
    return toTable(parseRows(dropSpacesBeforeQuotes(text, delimiter), delimiter));
  });
