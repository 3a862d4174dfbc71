import { between, type Steps } from '../../model/steps';
import { refuse } from '../plan/refusal';
import { WarningLog } from '../plan/warnings';
import { isDate } from '../table/date-text';
import { headerScore } from '../table/header-words';
import { HEADER_SEARCH_ROWS, MAX_ROWS, toTable, type Row, type Table } from '../table/table';
import { readXml } from '../xml/read-xml';
import { Archive } from './archive';
import { readStrings } from './strings';
import { readStyles } from './styles';
import { readWorkbook } from './workbook';
import { Worksheet } from './worksheet';

export interface WorkbookTable {
  table: Table;
  /** The sheet that it is from, among those that have anything in them. */
  sheet: string;
  sheets: string[];
}

const MAX_SHEETS = 100;

/** How much a sheet's first rows look like a plan. Past a title and two dates, more headers do not make it likelier. */
function likeness(rows: Row[]): number {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const headers = Math.min(3, Math.max(...top.map(({ cells }) => headerScore(cells))));
  return headers * 2 + Number(top.some(({ cells }) => cells.some(isDate)));
}

/** Reads the sheet named `wanted`, or else the first of those that look most like a plan. */
export function* readXlsx(bytes: Uint8Array, wanted?: string): Steps<WorkbookTable> {
  const archive = new Archive(bytes);
  const { sheets, stringsPart, stylesPart, from1904 } = yield* between(0, 0, readWorkbook(archive));
  const styles = stylesPart ? yield* between(0, 0.02, readStyles(archive.text(stylesPart))) : [];
  const strings = stringsPart ? yield* between(0.02, 0.15, readStrings(archive.text(stringsPart))) : [];

  function* rowsOf(part: string, limit: number, warnings = new WarningLog()): Steps<Row[]> {
    const sheet = new Worksheet({ strings, styles, from1904 }, warnings);
    yield* readXml(archive.text(part), sheet, () => sheet.rows.length > limit);
    return sheet.rows;
  }

  const filled: { name: string; part: string; score: number }[] = [];
  for (const { name, part } of sheets.slice(0, MAX_SHEETS)) {
    const rows = yield* between(0.15, 0.15, rowsOf(part, HEADER_SEARCH_ROWS));
    if (rows.length > 0) filled.push({ name, part, score: likeness(rows) });
  }
  const best = Math.max(...filled.map(({ score }) => score));
  const chosen =
    filled.find(({ name }) => name === wanted) ??
    filled.find(({ score }) => score === best) ??
    refuse({ code: 'empty' });

  const warnings = new WarningLog();
  for (const other of filled) if (other !== chosen) warnings.add('other_sheets', 0, other.name);
  const rows = yield* between(0.15, 1, rowsOf(chosen.part, MAX_ROWS, warnings));
  const table = toTable(rows, { warnings: warnings.list(), from1904 });
  return { table, sheet: chosen.name, sheets: filled.map(({ name }) => name) };
}
