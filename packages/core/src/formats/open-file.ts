/** The first stage of an import. A file is told by what it holds, since names mislead: many an .xls is text. */
import { between, type Steps } from '../model/steps';
import { csvRows } from './csv';
import { isUnicode, type DetectEncoding, type Encoding } from './encodings';
import { readGan } from './gan/read-gan';
import { readProjectXml } from './mspdi/read-project';
import { officeFileKind } from './office-file';
import type { Plan } from './plan/plan';
import { attempt, refuse, type Reading } from './plan/refusal';
import { WarningLog } from './plan/warnings';
import { toTable, type Table } from './table/table';
import { decode, type TextPiece } from './text';
import { isZip } from './xlsx/archive';
import { readXlsx } from './xlsx/read-xlsx';
import { readXml } from './xml/read-xml';

interface InputFile {
  name: string;
  bytes: Uint8Array;
  detectEncoding: DetectEncoding;
}

/** A file, or rows from the clipboard. */
export type Input = InputFile | { pasted: string };

/** The user's choices, in place of what would be picked for them. */
export interface OpenOptions {
  encoding?: Encoding;
  sheet?: string;
}

/** A table, whose columns have yet to be given their meaning, or a whole plan. */
export type Source = ({ table: Table; plan?: undefined } | { plan: Plan; table?: undefined }) &
  OpenOptions & { sheets?: string[] };

const XML_START = /^\s*<([?!]|[\w:]*project[\s/>]|html|table)/i;

/** MS Project's root is `Project`, and GanttProject's `project`. */
function* readXmlPlan(pieces: () => Iterable<TextPiece>, warnings: WarningLog): Steps<Plan> {
  let root = '';
  const open = (name: string) => {
    root ||= name;
    if (root.toLowerCase() !== 'project') refuse({ code: 'other_xml' });
  };
  const finding = readXml(pieces(), { open }, () => root !== '');
  yield* between(0, 0, finding);
  return yield* (root === 'Project' ? readProjectXml : readGan)(pieces(), warnings);
}

function* openText({ bytes, detectEncoding }: InputFile, chosen: Encoding | undefined): Steps<Source> {
  const encoding = chosen ?? detectEncoding(bytes);
  const warnings = new WarningLog();
  if (!chosen && !isUnicode(encoding)) warnings.add('encoding_guessed', 0, encoding);
  const pieces = () => decode([bytes], bytes.length, encoding);
  const [first] = pieces();
  if (XML_START.test(first!.text)) return { plan: yield* readXmlPlan(pieces, warnings), encoding };

  let text = '';
  for (const piece of pieces()) {
    text += piece.text;
    yield piece.share * 0.1;
  }
  return { table: toTable(yield* between(0.1, 1, csvRows(text)), { warnings: warnings.list() }), encoding };
}

function* sourceOf(input: Input, { encoding, sheet }: OpenOptions): Steps<Source> {
  if ('pasted' in input) {
    // As a decoder would mark half a character.
    const text = input.pasted.replace(/\p{Surrogate}/gu, '\uFFFD');
    return { table: toTable(yield* csvRows(text, true), { pasted: true }) };
  }
  const { name, bytes } = input;
  const kind = officeFileKind(bytes, name);
  if (kind) refuse({ code: kind });
  return yield* isZip(bytes) ? readXlsx(bytes, sheet) : openText(input, encoding);
}

export const openInput = (input: Input, options: OpenOptions = {}): Steps<Reading<Source>> =>
  attempt(sourceOf(input, options));
