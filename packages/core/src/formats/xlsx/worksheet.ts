import { FIRST_DAY, LAST_DAY, toIso } from '../../model/day';
import { LIMITS } from '../../model/limits';
import { refuse } from '../plan/refusal';
import type { WarningLog } from '../plan/warnings';
import { dayZero } from '../table/date-text';
import { MAX_COLUMNS, type Row } from '../table/table';
import type { Attribute, XmlListener } from '../xml/read-xml';
import { cellText, RichText } from './strings';
import type { CellStyle } from './styles';

/** What a sheet's cells refer to. */
export interface SheetContext {
  strings: string[];
  styles: CellStyle[];
  from1904: boolean;
}

/** A computed midnight can fall this short of its day. */
const HALF_A_SECOND = 0.5 / 86_400;
/** What a cell costs beside its text, even an empty one between two others. */
const CELL_WEIGHT = 4;

/** The column of a cell such as `AB12`, from 0. */
function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) >= 65; at++) column = column * 26 + (reference.charCodeAt(at) & 31);
  return column - 1;
}

/** As many digits as Excel shows, so that 1.1 is not 1.1000000000000001. */
const shown = (value: number) => String(Number.isInteger(value) ? value : Number(value.toPrecision(15)));

/** Gathers a worksheet's rows, with each cell as the text that a CSV file would hold. */
export class Worksheet implements XmlListener {
  readonly rows: Row[] = [];
  private row: Row = { row: 0, cells: [] };
  private column = -1;
  private type = '';
  private style: CellStyle | undefined;
  private value: string | null = null;
  private formula: string | null = null;
  private weight = 0;
  private readonly rich = new RichText();
  private readonly isoDates = new Map<number, string>();

  constructor(
    private readonly context: SheetContext,
    private readonly warnings: WarningLog,
  ) {}

  open(name: string, attribute: Attribute, _depth: number, written: () => Record<string, string>): void {
    if (name === 'c') {
      const { r: reference, t: type = '', s: style = 0 } = written();
      this.column = reference ? columnOf(reference) : this.column + 1;
      this.type = type;
      this.style = this.context.styles[Number(style)];
      this.value = this.formula = null;
    } else if (name === 'row') {
      const row = Number(attribute('r')) || this.row.row + 1;
      this.row = { row, cells: [], level: Number(attribute('outlineLevel')) || 0 };
      this.column = -1;
    } else this.rich.open(name);
  }

  close(name: string, text: string): void {
    if (name === 'v') this.value = text;
    else if (name === 'c') this.closeCell();
    else if (name === 'f') this.formula = text;
    else if (name === 'is') this.value = this.rich.take();
    else if (name !== 'row') this.rich.close(name, text);
    else if (this.row.cells.length > 0) this.rows.push(this.row);
  }

  private closeCell(): void {
    const { row, cells } = this.row;
    const { column, value, formula } = this;
    // A program that writes formulas leaves them for Excel to work out.
    if (formula !== null && !value && this.type !== 'str') this.warnings.add('no_result', row, `=${formula}`);
    const text = value ? this.textOf(value) : '';
    if (text.trim() === '') return;
    if (column < 0 || column >= MAX_COLUMNS) refuse({ code: 'too_many_columns', row, limit: MAX_COLUMNS });

    // One string can stand in any number of cells, so a small file can hold a vast table.
    this.weight += text.length + CELL_WEIGHT * Math.max(1, column + 1 - cells.length);
    if (this.weight > LIMITS.importBytes)
      refuse({ code: 'unpacks_too_large', megabytes: LIMITS.importBytes / 2 ** 20 });
    while (cells.length < column) cells.push('');
    const indent = this.style?.indent;
    cells[column] = indent ? '  '.repeat(indent) + text : text;
  }

  private textOf(value: string): string {
    const { type, style } = this;
    if (type === 's') return this.context.strings[Number(value)] ?? refuse({ code: 'damaged_zip' });
    if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    if (type === 'str') return cellText(value);
    const number = type === '' || type === 'n' ? Number(value) : Number.NaN;
    if (!Number.isFinite(number)) return value;
    if (style?.format === 'date') return this.dateOf(number);
    return style?.format === 'percent' ? `${shown(number * 100)}%` : shown(number);
  }

  private dateOf(serial: number): string {
    // A formula that refers to an empty cell gives 0.
    if (serial === 0) return '';
    const day = dayZero(this.context.from1904) + Math.floor(serial + HALF_A_SECOND);
    // A duration often takes the format of the dates that it is worked out from.
    if (day < FIRST_DAY || day > LAST_DAY) return shown(serial);
    return this.isoDates.get(day) ?? this.isoDates.set(day, toIso(day)).get(day)!;
  }
}
