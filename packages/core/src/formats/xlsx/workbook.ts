import type { Steps } from '../../model/steps';
import { refuse } from '../plan/refusal';
import { readXml } from '../xml/read-xml';
import type { Archive } from './archive';

export interface Workbook {
  /** The worksheets that are not hidden, in the order of their tabs. */
  sheets: { name: string; part: string }[];
  stringsPart: string | undefined;
  stylesPart: string | undefined;
  /** Day numbers count from 1904, as in old Excel for the Mac. */
  from1904: boolean;
}

interface Relationship {
  id: string;
  /** The last word of its type. */
  kind: string;
  part: string;
}

/** The parts that a part refers to. The package itself is ''. */
function* relationships(archive: Archive, source: string): Steps<Relationship[]> {
  const folder = source.slice(0, source.lastIndexOf('/') + 1);
  const list = `${folder}_rels/${source.slice(folder.length)}.rels`;
  const found: Relationship[] = [];
  if (!archive.has(list)) return found;
  yield* readXml(archive.text(list), {
    open(name, attribute) {
      if (name !== 'Relationship') return;
      const target = attribute('Target').replace(/^\.\//, '');
      const kind = attribute('Type').split('/').at(-1)!;
      found.push({ id: attribute('Id'), kind, part: target.startsWith('/') ? target : folder + target });
    },
  });
  return found;
}

const partOf = (parts: Relationship[], kind: string) => parts.find((each) => each.kind === kind)?.part;

/** Finds the parts of an .xlsx file, or says what else the archive is. */
export function* readWorkbook(archive: Archive): Steps<Workbook> {
  if (archive.has('content.xml') && archive.has('mimetype')) refuse({ code: 'ods' });
  const main = partOf(yield* relationships(archive, ''), 'officeDocument') ?? 'xl/workbook.xml';
  if (main.endsWith('.bin')) refuse({ code: 'xlsb' });
  if (!archive.has(main)) refuse({ code: 'other_zip' });

  const parts = yield* relationships(archive, main);
  const worksheets = new Map(parts.filter(({ kind }) => kind === 'worksheet').map(({ id, part }) => [id, part]));
  const sheets: Workbook['sheets'] = [];
  let from1904 = false;
  yield* readXml(archive.text(main), {
    open(name, attribute, depth) {
      if (depth === 0 && name !== 'workbook') refuse({ code: 'other_zip' });
      if (name === 'workbookPr') from1904 ||= /^(1|true)$/.test(attribute('date1904'));
      const part = name === 'sheet' && !/hidden/i.test(attribute('state')) && worksheets.get(attribute(':id'));
      if (part) sheets.push({ name: attribute('name'), part });
    },
  });
  return { sheets, stringsPart: partOf(parts, 'sharedStrings'), stylesPart: partOf(parts, 'styles'), from1904 };
}
